import { ScrollView, StyleSheet } from 'react-native';

import { fetchDemoTokens } from './demoAccess';
import { NotificationList } from './NotificationList';
import { PhoneSwitches } from './PhoneSwitches';
import { TagControls } from './TagControls';
import { useAsyncAction } from '../../src/components/hooks/useAsyncAction';
import { Banner, Button, Card, TwoColumnGrid } from '../../src/components/ui';
import { ROLE_LABELS } from '../../src/domain/labels';
import type { Role } from '../../src/generated/zod.gen';
import { theme } from '../../src/theme/theme';
import type { FakeServices } from '../fakes/createFakeServices';
import { storeTokens } from '../fakes/storeTokens';
import { DEMO_LOGINS } from '../seed/demoLogins';

interface DevPanelProps {
  services: FakeServices;
  onRestart: () => void;
  /** Called after an action whose result shows in the app. */
  onDone: () => void;
}

export function DevPanel({ services, onRestart, onDone }: DevPanelProps) {
  const signIn = useAsyncAction(async (role: Role) => {
    await storeTokens(services, await fetchDemoTokens(services.network.apiBaseUrl, role));
    onRestart();
  });
  return (
    <ScrollView testID="dev-panel" contentContainerStyle={styles.content}>
      <Card title="Test logins">
        <TwoColumnGrid>
          {DEMO_LOGINS.map(({ role }) => (
            <Button
              key={role}
              label={ROLE_LABELS[role]}
              variant="secondary"
              onPress={() => signIn.run(role)}
            />
          ))}
        </TwoColumnGrid>
        {signIn.errorMessage !== undefined && (
          <Banner tone="danger" message={signIn.errorMessage} />
        )}
      </Card>
      <TagControls services={services} onPresented={onDone} />
      <PhoneSwitches services={services} />
      <Button label="Restart app" variant="secondary" onPress={onRestart} />
      <NotificationList pushGateway={services.pushGateway} onOpened={onDone} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: theme.space.md, padding: theme.space.md },
});
