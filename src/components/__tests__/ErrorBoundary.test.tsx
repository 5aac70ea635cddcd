import { screen } from '@testing-library/react-native';

import { setUpFarmFactory } from '../../../tests/support/farmFixture';
import { renderAppAs } from '../../../tests/support/renderApp';
import { startMemoryServer } from '../../../tests/support/servers';
import { openFromMore, pressButton } from '../../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);

/** Settings reads `appVersion` while it renders. */
async function openScreenThatThrows(): Promise<void> {
  const phone = await renderAppAs(await createFarm(), 'diver');
  Object.defineProperty(phone, 'appVersion', {
    get: () => {
      throw new Error('simulated render failure');
    },
  });
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  await openFromMore('Settings');
}

afterEach(() => jest.mocked(console.error).mockRestore());

it('says that saved work is safe when a screen fails to render', async () => {
  await openScreenThatThrows();

  expect(await screen.findByText(/The work you have saved is safe/)).toBeOnTheScreen();
});

it('returns to Home, still signed in', async () => {
  await openScreenThatThrows();

  await pressButton('Back to start');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
