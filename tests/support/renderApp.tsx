import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { TestServer } from './servers';
import type { TestFarm } from './testFarm';
import { createTestServices } from './testServices';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { FakeDateTimePicker } from '../../dev/fakes/FakeDateTimePicker';
import { storeTokens } from '../../dev/fakes/storeTokens';
import { App } from '../../src/App';
import type { Role } from '../../src/generated/zod.gen';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** The fakes of a newly installed app, whose tag reader behaves as on the preset's platform. */
export function createPhone(server: TestServer): FakeServices {
  const phone = { ...createTestServices(server), DateTimePicker: FakeDateTimePicker };
  phone.tagReader.hasSystemSheet = Platform.OS === 'ios';
  return phone;
}

export function renderApp(phone: FakeServices): void {
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App services={phone} />
    </SafeAreaProvider>,
  );
}

/** Opens the app as the farm's member with `role`, and waits for Home. */
export async function renderAppAs(
  farm: TestFarm,
  role: Role,
  phone = createPhone(farm.server),
): Promise<FakeServices> {
  await storeTokens(phone, farm.members[role].tokens);
  renderApp(phone);
  await screen.findByRole('tab', { name: 'Home' });
  return phone;
}

/** Closes the signed-in app and opens it again on the same storage. */
export async function restartApp(phone: FakeServices): Promise<void> {
  await screen.unmountAsync();
  renderApp(phone);
  await screen.findByRole('tab', { name: 'Home' });
}
