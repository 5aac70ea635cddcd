import { screen } from '@testing-library/react-native';

import { expectServerMember, submitSignIn } from '../../../../tests/support/accountActions';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { createFarmShift } from '../../../../tests/support/farmShifts';
import { createPhone, renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import { storeOutbox } from '../../../../tests/support/storeOutbox';
import type { TestFarm } from '../../../../tests/support/testFarm';
import { openFromMore, pressButton, typeText } from '../../../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);
let farm: TestFarm;

beforeEach(async () => {
  farm = await createFarm();
});

async function openSettings(phone = createPhone(farm.server)) {
  await renderAppAs(farm, 'diver', phone);
  await openFromMore('Settings');
  return phone;
}

async function submitName(name: string): Promise<void> {
  await pressButton('Edit name');
  await typeText('Your name', name);
  await pressButton('Save name');
}

async function openSettingsWithPendingName() {
  const phone = await openSettings();
  phone.network.setOffline(true);
  await submitName('Dag Åsen');
  await screen.findByText('Name saved');
  return phone;
}

it('shows the profile, the organisation, the notification toggle and the version', async () => {
  const { appVersion } = await openSettings();

  expect(await screen.findByRole('switch', { name: 'Notifications' })).toBeOnTheScreen();
  for (const text of [
    'Dag Eriksen',
    farm.members.diver.email,
    'Diver',
    'Fjord Salmon',
    appVersion,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

describe('name', () => {
  it('lets a crew member change their own', async () => {
    await openSettings();

    await submitName(' Dag Åsen ');

    await expectServerMember(farm, 'diver', { name: 'Dag Åsen' });
  });

  it('refuses a blank one', async () => {
    await openSettings();

    await submitName('  ');

    expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  });
});

describe('sync', () => {
  it('lists what is pending', async () => {
    await openSettingsWithPendingName();

    await pressButton('Pending, 1 change waiting');

    expect(await screen.findByText('Name: Dag Åsen')).toBeOnTheScreen();
  });

  it('clears the pending count after reconnecting', async () => {
    const phone = await openSettingsWithPendingName();

    phone.network.setOffline(false);

    expect(await screen.findByText('Nothing waiting')).toBeOnTheScreen();
  });

  it('confirms Sync now', async () => {
    await openSettings();

    await pressButton('Sync now');

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });

  it('says why Sync now failed', async () => {
    const phone = await openSettings();
    phone.network.setOffline(true);

    await pressButton('Sync now');

    expect(await screen.findByText(/is sent when you have signal/)).toBeOnTheScreen();
    expect(screen.queryByText('Synced')).toBeNull();
  });
});

describe('sign-out', () => {
  it('needs no confirmation when everything is sent', async () => {
    await openSettings();

    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('warns without a connection', async () => {
    const phone = await openSettings();
    phone.network.setOffline(true);
    await screen.findByText('No connection');

    await pressButton('Sign out');

    expect(await screen.findByText(/need a connection to sign in again/)).toBeOnTheScreen();
  });

  it('warns about an open shift', async () => {
    await createFarmShift(farm, 'diver', { inAt: new Date() });
    await openSettings();

    await pressButton('Sign out');

    expect(await screen.findByText('You are still clocked in')).toBeOnTheScreen();
  });

  it('warns about pending work', async () => {
    await openSettingsWithPendingName();

    await pressButton('Sign out');

    expect(await screen.findByText('1 change has not been sent')).toBeOnTheScreen();
  });

  it('warns about work under Not sent', async () => {
    const phone = createPhone(farm.server);
    await storeOutbox(phone, farm.members.diver.id, [
      { op: 'site.delete', payload: { id: farm.siteId }, errorCode: 'forbidden' },
    ]);
    await openSettings(phone);

    await pressButton('Sign out');

    expect(await screen.findByText('1 change has not been sent')).toBeOnTheScreen();
  });

  it('keeps pending work, and sends it after the next sign-in', async () => {
    const phone = await openSettingsWithPendingName();
    await pressButton('Sign out');
    await pressButton('Sign out anyway');
    await screen.findByRole('button', { name: 'Sign in' });
    phone.network.setOffline(false);

    await submitSignIn(farm.members.diver);

    await expectServerMember(farm, 'diver', { name: 'Dag Åsen' });
  });
});
