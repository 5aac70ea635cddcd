import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Chip } from '../../src/components/ui';
import { theme } from '../../src/theme/theme';
import type { FakeServices } from '../fakes/createFakeServices';

interface PhoneSwitch {
  label: string;
  isOn: (services: FakeServices) => boolean;
  setOn: (services: FakeServices, isOn: boolean) => void;
}

const SWITCHES: PhoneSwitch[] = [
  {
    label: 'Airplane mode',
    isOn: ({ network }) => network.isOffline,
    setOn: ({ network }, isOn) => network.setOffline(isOn),
  },
  {
    label: 'NFC off',
    isOn: ({ tagReader }) => tagReader.availability === 'disabled',
    setOn: ({ tagReader, appLifecycle }, isOn) => {
      // A user leaves the app to change this setting.
      appLifecycle.setForeground(false);
      tagReader.availability = isOn ? 'disabled' : 'available';
      setTimeout(() => appLifecycle.setForeground(true));
    },
  },
  {
    label: 'Deny location',
    isOn: ({ geolocation }) => geolocation.status === 'denied',
    setOn: ({ geolocation }, isOn) => (geolocation.status = isOn ? 'denied' : 'available'),
  },
  {
    label: 'Deny notifications',
    isOn: ({ pushGateway }) => !pushGateway.isPermissionGranted,
    setOn: ({ pushGateway }, isOn) => (pushGateway.isPermissionGranted = !isOn),
  },
  {
    label: 'Storage full',
    isOn: ({ storage }) => storage.isFull,
    setOn: ({ storage }, isOn) => (storage.isFull = isOn),
  },
];

export function PhoneSwitches({ services }: { services: FakeServices }) {
  const listOnSwitches = () => SWITCHES.filter(({ isOn }) => isOn(services));
  const [onSwitches, setOnSwitches] = useState(listOnSwitches);
  return (
    <Card title="Phone">
      <View style={styles.chips}>
        {SWITCHES.map((phoneSwitch) => (
          <Chip
            key={phoneSwitch.label}
            label={phoneSwitch.label}
            isSelected={onSwitches.includes(phoneSwitch)}
            onPress={() => {
              phoneSwitch.setOn(services, !onSwitches.includes(phoneSwitch));
              setOnSwitches(listOnSwitches());
            }}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.space.sm },
});
