import { screen } from '@testing-library/react-native';

import { createFarmStrengthTest, waitForServerEvent } from '../../../../tests/support/eventActions';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import {
  createProfileOpener,
  pickOption,
  readStoredOperations,
  waitForServerNet,
  type NetFields,
} from '../../../../tests/support/netActions';
import { startMemoryServer } from '../../../../tests/support/servers';
import { pickDateOrTime, pressButton, typeText } from '../../../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);
const openProfile = createProfileOpener(createFarm);

async function openEditForm(fields?: NetFields) {
  const fixture = await openProfile('manager', fields);
  await pressButton('Edit');
  await screen.findByRole('heading', { name: 'Edit net' });
  return fixture;
}

async function saveForm() {
  await pressButton('Save net');
  await screen.findByRole('tab', { name: 'Details' });
}

it('sends only the field that the user changed', async () => {
  const { farm, net, phone } = await openEditForm({
    meshMm: 22.5,
    treatmentIntervalDays: null,
    initialTestAt: '2024-03-15T07:31:00.000Z',
  });
  phone.network.setOffline(true);

  await typeText('Name (optional)', 'Smolt 120');
  await saveForm();

  const operations = await readStoredOperations(phone, farm.members.manager.id);
  expect(operations.map(({ payload }) => payload)).toEqual([{ id: net.id, name: 'Smolt 120' }]);
});

it('sends nothing when nothing changed', async () => {
  const { farm, phone } = await openEditForm();
  phone.network.setOffline(true);

  await saveForm();

  expect(await readStoredOperations(phone, farm.members.manager.id)).toEqual([]);
});

it('keeps a change that arrives while the form is open', async () => {
  const { farm, net } = await openEditForm();
  await typeText('Name (optional)', 'Smolt 120');
  await farm.sendOperations('manager', [
    { op: 'net.update', payload: { id: net.id, code: 'N-100' } },
  ]);
  await screen.findByText('N-100');

  await saveForm();

  expect(screen.getByRole('heading', { name: 'N-100' })).toBeOnTheScreen();
});

it('removes a date that the user clears', async () => {
  const { farm } = await openEditForm({ initialTestAt: '2024-03-15T07:31:00.000Z' });
  await pressButton('Earlier work');

  await pressButton('Clear Last test');
  await saveForm();

  expect(await waitForServerNet(farm, 2)).not.toHaveProperty('lastTestAt');
});

it('records a changed location as a move', async () => {
  const { farm } = await openEditForm();

  await pickOption('Location', 'Store A');
  await saveForm();

  expect(await waitForServerEvent(farm, 'move')).toMatchObject({
    toLocationId: farm.locationIds.warehouse,
  });
});

it('explains why a last test cannot be dated after a logged failure', async () => {
  const { farm, net } = await openProfile('manager', { minimumStrengthKg: 60 });
  await createFarmStrengthTest(farm, net.id, 45, '2024-03-01T10:00:00Z');
  await screen.findByRole('alert', { name: /^Failed test/ });
  await pressButton('Edit');
  await pressButton('Earlier work');
  await pickDateOrTime('Last test', '2024-03-15');

  await pressButton('Save net');

  expect(
    await screen.findByText(/^Choose a day before the test that this net failed/),
  ).toBeOnTheScreen();
});

it('does not offer the status', async () => {
  await openEditForm();

  expect(screen.queryByRole('button', { name: /^Status:/ })).toBeNull();
});

it('explains why a deployed net cannot be moved', async () => {
  await openEditForm({ status: 'deployed' });

  expect(screen.getByText('Recover this net before moving it.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Location:/ })).toBeNull();
});
