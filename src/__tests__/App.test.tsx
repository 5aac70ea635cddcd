import { screen, waitFor } from '@testing-library/react-native';

import { storeTokens } from '../../dev/fakes/storeTokens';
import { setUpFarmFactory } from '../../tests/support/farmFixture';
import { createPhone, renderApp, renderAppAs, restartApp } from '../../tests/support/renderApp';
import { startMemoryServer } from '../../tests/support/servers';
import { pressButton } from '../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);

it('hides the splash screen once the first screen is ready', async () => {
  const phone = createPhone((await createFarm()).server);

  renderApp(phone);

  await waitFor(() => expect(phone.appLifecycle.isSplashScreenVisible).toBe(false));
});

it('opens from its cache with no connection', async () => {
  const phone = await renderAppAs(await createFarm(), 'diver');
  phone.network.setOffline(true);

  await restartApp(phone);

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('stays signed in after a failed storage read at start', async () => {
  const farm = await createFarm();
  const phone = createPhone(farm.server);
  await storeTokens(phone, farm.members.diver.tokens);
  phone.storage.failingReadCount = 1;
  renderApp(phone);

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
