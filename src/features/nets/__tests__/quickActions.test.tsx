import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  openNetProfileAs,
  pickOption,
  readStoredOperations,
  waitForServerEvents,
  waitForServerNet,
} from './netActions';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { startMemoryServer } from '../../../../tests/support/servers';
import { pressButton, typeText } from '../../../../tests/support/userActions';
import type { NetCreatePayload, Role } from '../../../generated/zod.gen';

const createFarm = setUpFarmFactory(startMemoryServer);

const FAILED_TEST = { minimumStrengthKg: 60, initialTestResultKg: 45 };

async function openProfile(role: Role, fields: Partial<NetCreatePayload> = {}) {
  const farm = await createFarm();
  const { cage, warehouse } = farm.locationIds;
  const net = await farm.createNet({
    locationId: fields.status === 'storage' ? warehouse : cage,
    ...fields,
  });
  return { farm, net, phone: await openNetProfileAs(farm, role) };
}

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

it('refuses an action that another member has overtaken', async () => {
  const { farm, net } = await openProfile('diver');
  await pressButton('Deploy');
  await farm.createEvent('workshop', { netId: net.id, type: 'repair' });
  await screen.findAllByText('In repair');

  await pressButton('Confirm');

  expect(await screen.findByText("The net's status does not allow this.")).toBeOnTheScreen();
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

    const [event] = await waitForServerEvents(farm);
    expect(event).not.toHaveProperty('toLocationId');
  });

  it('cancels without a question after a cage was chosen', async () => {
    await openProfile('diver');
    await pressButton('Deploy');
    await pickOption('Cage', 'Cage 2');

    await pressButton('Cancel');

    expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
  });
});

describe('Deploy', () => {
  it('warns about an occupied cage without blocking', async () => {
    const { farm } = await openProfile('diver');
    await farm.createNet({
      code: 'N-002',
      status: 'deployed',
      locationId: farm.locationIds.secondCage,
    });
    await pressButton('Deploy');

    await pickOption('Cage', 'Cage 2');

    expect(await screen.findByText(/Cage 2 already has N-002 deployed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
  });

  it('is refused for a diver after a failed test', async () => {
    await openProfile('diver', FAILED_TEST);

    await pressButton('Deploy');

    expect(await screen.findByText('N-001 cannot be deployed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
  });

  it("needs a manager's reason after a failed test", async () => {
    const { farm, phone } = await openProfile('manager', FAILED_TEST);
    phone.network.setOffline(true);
    await pressButton('Deploy');

    await typeText('Reason', '  ');
    await pressButton('Confirm');

    expect(await screen.findByText('Say why this net can be deployed.')).toBeOnTheScreen();
    expect(await readStoredOperations(phone, farm.members.manager.id)).toEqual([]);
  });

  it("records the manager's override with its reason", async () => {
    const { farm } = await openProfile('manager', FAILED_TEST);
    await pressButton('Deploy');

    await typeText('Reason', 'Used as a bird net only');
    await pressButton('Confirm');

    expect(await waitForServerEvents(farm)).toMatchObject([
      { isFailedTestOverride: true, note: 'Used as a bird net only' },
    ]);
  });

  it('asks for a reason when a failure arrives while the sheet is open', async () => {
    const { farm, net } = await openProfile('manager');
    await pressButton('Deploy');
    await farm.sendOperations('manager', [
      { op: 'net.update', payload: { id: net.id, ...FAILED_TEST } },
    ]);
    await screen.findByLabelText('Reason');

    await pressButton('Confirm');

    expect(await screen.findByText('Say why this net can be deployed.')).toBeOnTheScreen();
  });

  it('sends no note without an override', async () => {
    const { farm, phone } = await openProfile('manager');
    phone.network.setOffline(true);

    await pressButton('Deploy');
    await pressButton('Confirm');
    await screen.findByRole('button', { name: 'Recover' });

    const [operation] = await readStoredOperations(phone, farm.members.manager.id);
    expect(operation?.payload).not.toHaveProperty('note');
  });
});
