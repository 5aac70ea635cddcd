import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import type { FakeServices } from '../../dev/fakes/createFakeServices';
import type { Role } from '../../src/generated/zod.gen';
import { setUpFarmFactory } from '../support/farmFixture';
import { renderAppAs } from '../support/renderApp';
import { startGoServer } from '../support/servers';
import type { TestFarm } from '../support/testFarm';
import { openTab, pressButton } from '../support/userActions';

const TITLE = 'Net changed by another user';

const createFarm = setUpFarmFactory(startGoServer);
let farm: TestFarm;
let netId: string;

beforeEach(async () => {
  farm = await createFarm();
  netId = (await farm.createNet({ minimumStrengthKg: 60 })).id;
});

async function openNetOffline(role: Role): Promise<FakeServices> {
  const phone = await renderAppAs(farm, role);
  phone.network.setOffline(true);
  await openTab('Nets');
  await pressButton(/^N-001,/);
  return phone;
}

async function deployOffline(): Promise<FakeServices> {
  const phone = await openNetOffline('diver');
  await pressButton('Deploy');
  await pressButton('Confirm');
  await screen.findByText('N-001 deployed');
  return phone;
}

/** Resolves to the notice's title. */
async function failNetAndReconnect(phone: FakeServices) {
  await farm.createEvent('workshop', { netId, type: 'strength_test', breakingStrengthKg: 45 });
  phone.network.setOffline(false);
  return screen.findByRole('heading', { name: TITLE });
}

it("shows the net's current state", async () => {
  await failNetAndReconnect(await deployOffline());

  expect(screen.getByRole('button', { name: /^N-001, In repair,.*Failed test/ })).toBeOnTheScreen();
});

it('names the work that was not applied', async () => {
  await failNetAndReconnect(await deployOffline());

  expect(await screen.findByText('Not applied: Deployed to Cage 1')).toBeOnTheScreen();
});

it('opens the net from another screen', async () => {
  const phone = await deployOffline();
  await pressButton('Back');
  await failNetAndReconnect(phone);

  await pressButton(/^N-001, In repair,/);

  expect(await screen.findByRole('tab', { name: 'Details' })).toBeOnTheScreen();
});

it('closes on OK', async () => {
  const title = await failNetAndReconnect(await deployOffline());

  await pressButton('OK');

  expect(title).not.toBeOnTheScreen();
});

it("closes on Android's Back or VoiceOver's escape gesture, and keeps the screen below", async () => {
  const title = await failNetAndReconnect(await deployOffline());
  await screen.findByText(/^Not applied:/);

  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else fireEvent(title, 'accessibilityEscape');

  expect(title).not.toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Details' })).toBeOnTheScreen();
});

it('leads to an edit that was moved to Not sent', async () => {
  const phone = await openNetOffline('manager');
  await pressButton(/^Archive net/);
  await pressButton('Archive');
  await screen.findByText('N-001 archived');
  await farm.createEvent('diver', { netId, type: 'status_change', statusAction: 'deploy' });
  phone.network.setOffline(false);

  await pressButton('Open Not sent');

  expect(await screen.findByText('Archive net · N-001')).toBeOnTheScreen();
});

it('does not appear when the work is still valid after the other change', async () => {
  const phone = await deployOffline();
  await farm.createEvent('workshop', { netId, type: 'treatment', chemical: 'Wax' });

  phone.network.setOffline(false);

  await waitFor(async () => {
    expect((await farm.pullRecords()).nets.get(netId)?.status).toBe('deployed');
  });
  expect(screen.queryByText(TITLE)).toBeNull();
});
