import { screen } from '@testing-library/react-native';

import { waitForServerEvent } from '../../../../tests/support/eventActions';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import {
  createProfileOpener,
  pickOption,
  readStoredOperations,
} from '../../../../tests/support/netActions';
import { startMemoryServer } from '../../../../tests/support/servers';
import { pressButton, typeText } from '../../../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);
const openProfile = createProfileOpener(createFarm);

const FAILED_TEST = { minimumStrengthKg: 60, initialTestResultKg: 45 };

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

it("refuses a diver's Deploy after a failed test", async () => {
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

  expect(await waitForServerEvent(farm, 'status_change')).toMatchObject({
    isFailedTestOverride: true,
    note: 'Used as a bird net only',
  });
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
