import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { waitForServerEvent } from '../../../../tests/support/eventActions';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import {
  archiveFarmNet,
  createProfileOpener,
  openNetProfileAs,
  pickOption,
  readStoredOperations,
  waitForServerNet,
} from '../../../../tests/support/netActions';
import { startMemoryServer } from '../../../../tests/support/servers';
import { pressButton, typeText } from '../../../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);
const openProfile = createProfileOpener(createFarm);

it.each([
  ['Deploy', 'diver', 'clean', 'deployed', 'cage'],
  ['Recover', 'diver', 'deployed', 'dirty', 'washingStation'],
  ['Wash', 'workshop', 'dirty', 'clean', 'cage'],
  ['Repair', 'workshop', 'dirty', 'in_repair', 'cage'],
  ['Finish repair', 'workshop', 'in_repair', 'clean', 'cage'],
  ['Mark dirty', 'workshop', 'in_repair', 'dirty', 'cage'],
  ['Store', 'logistics', 'clean', 'storage', 'warehouse'],
  ['Take out clean', 'logistics', 'storage', 'clean', 'warehouse'],
  ['Take out dirty', 'logistics', 'storage', 'dirty', 'warehouse'],
] as const)(
  '%s takes one tap and one confirmation',
  async (label, role, status, expectedStatus, expectedLocation) => {
    const { farm } = await openProfile(role, { status });

    await pressButton(label);
    await pressButton('Confirm');

    expect(await waitForServerNet(farm, 2)).toMatchObject({
      status: expectedStatus,
      locationId: farm.locationIds[expectedLocation],
    });
  },
);

it('makes one event from a double tap on Confirm', async () => {
  const { farm, phone } = await openProfile('workshop', { status: 'dirty' });
  phone.network.setOffline(true);
  await pressButton('Wash');
  const confirmButton = await screen.findByRole('button', { name: 'Confirm' });

  // In one act(), so that both taps arrive before the render that disables the button.
  act(() => {
    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
  });

  await waitFor(() => expect(phone.haptics.playedFeedback).toEqual(['success']));
  expect(await readStoredOperations(phone, farm.members.workshop.id)).toHaveLength(1);
});

it('shows an error and no confirmation when the disk is full', async () => {
  const { phone } = await openProfile('workshop', { status: 'dirty' });
  phone.storage.isFull = true;

  await pressButton('Wash');
  await pressButton('Confirm');

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.queryByText('N-001 washed')).toBeNull();
  expect(phone.haptics.playedFeedback).toEqual([]);
});

describe('when another member changes the net under the open sheet', () => {
  it('refuses an action that the new status rules out', async () => {
    const { farm, net } = await openProfile('workshop', { status: 'dirty' });
    await pressButton('Wash');

    await farm.createEvent('manager', { netId: net.id, type: 'repair' });

    expect(await screen.findByText(/^Its status is now In repair/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  it('refuses an action on an archived net', async () => {
    const { farm, net } = await openProfile('diver');
    await pressButton('Deploy');

    await archiveFarmNet(farm, net);

    expect(await screen.findByText(/^This net is archived/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });
});

it('says so when the role has no action', async () => {
  await openProfile('logistics', { status: 'deployed' });

  expect(
    screen.getByText('Your role has no actions while this net is deployed.'),
  ).toBeOnTheScreen();
});

describe('the location picker', () => {
  it('deploys to the chosen cage', async () => {
    const { farm } = await openProfile('diver');
    await pressButton('Deploy');

    await pickOption('Cage', 'Cage 2');
    await pressButton('Confirm');

    expect(await waitForServerNet(farm, 2)).toMatchObject({
      locationId: farm.locationIds.secondCage,
    });
  });

  it('asks for a cage when none is preselected', async () => {
    const farm = await createFarm();
    await farm.createNet({ locationId: farm.locationIds.warehouse });
    await openNetProfileAs(farm, 'diver');

    await pressButton('Deploy');
    await pressButton('Confirm');

    expect(await screen.findByText('Choose a cage.')).toBeOnTheScreen();
  });

  it('records no move for a net that is recovered and left at its cage', async () => {
    const { farm } = await openProfile('diver', { status: 'deployed' });
    await pressButton('Recover');

    await pickOption('Location', 'Cage 1');
    await pressButton('Confirm');

    expect(await waitForServerEvent(farm, 'status_change')).not.toHaveProperty('toLocationId');
  });

  it('lets a manager deploy to a new cage', async () => {
    await openProfile('manager');
    await pressButton('Deploy');
    await pressButton(/^Cage:/);
    await pressButton('New location');
    await typeText('Location name', 'Cage 9');
    await pressButton('Save location');
    await screen.findByRole('button', { name: 'Cage: Cage 9' });

    await pressButton('Confirm');

    expect(await screen.findByText('Cage 9 · Frøya')).toBeOnTheScreen();
  });

  it('offers crew no new location', async () => {
    await openProfile('diver');
    await pressButton('Deploy');

    await pressButton(/^Cage:/);

    await screen.findByRole('radio', { name: /^Cage 2/ });
    expect(screen.queryByRole('button', { name: 'New location' })).toBeNull();
  });

  it('cancels without a question after a cage was chosen', async () => {
    await openProfile('diver');
    await pressButton('Deploy');
    await pickOption('Cage', 'Cage 2');

    await pressButton('Cancel');

    expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
  });
});
