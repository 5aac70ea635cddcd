import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import { createFarmStrengthTest } from '../../../../tests/support/eventActions';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { createFarmTask } from '../../../../tests/support/farmTasks';
import { renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import { pressButton } from '../../../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);

const NEVER_DUE = { testIntervalDays: null, treatmentIntervalDays: null };

it('offers a manager Add net when there are no nets', async () => {
  await renderAppAs(await createFarm(), 'manager');

  expect(screen.getByText('No nets yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add net' })).toBeVisible();
});

it('does not offer a crew member Add net', async () => {
  await renderAppAs(await createFarm(), 'diver');

  expect(screen.queryByRole('button', { name: 'Add net' })).toBeNull();
});

it('opens the Net list filtered by a status bar', async () => {
  const farm = await createFarm();
  await farm.createNet({ code: 'N-001', status: 'dirty', ...NEVER_DUE });
  await farm.createNet({ code: 'N-002', status: 'clean', ...NEVER_DUE });
  await renderAppAs(farm, 'diver');

  await pressButton('Dirty, 1 net');

  expect(await screen.findByText('N-001')).toBeVisible();
  expect(screen.queryByText('N-002')).toBeNull();
});

it("updates its counts after another member's change, without a touch", async () => {
  const farm = await createFarm();
  const net = await farm.createNet();
  await renderAppAs(farm, 'manager');

  await farm.createEvent('diver', { netId: net.id, type: 'status_change', statusAction: 'deploy' });

  expect(await screen.findByRole('button', { name: 'Deployed, 1 net' })).toBeVisible();
});

it('says that a failed net is still at its cage', async () => {
  const farm = await createFarm();
  const net = await farm.createNet({ status: 'deployed', minimumStrengthKg: 60, ...NEVER_DUE });
  await createFarmStrengthTest(farm, net.id, 45);

  await renderAppAs(farm, 'manager');

  expect(screen.getByText('Failed test, still at Cage 1')).toBeVisible();
});

it('lists every overdue net behind See all', async () => {
  const farm = await createFarm();
  const initialTestAt = subDays(new Date(), 400).toISOString();
  for (const code of ['N-001', 'N-002', 'N-003', 'N-004'])
    await farm.createNet({ code, initialTestAt });
  await farm.createNet({ code: 'N-005', ...NEVER_DUE });
  await renderAppAs(farm, 'manager');

  await pressButton('See all: Overdue (4)');

  expect(await screen.findAllByRole('button', { name: /^N-00/ })).toHaveLength(4);
});

it('opens the profile of a net that was never tested', async () => {
  const farm = await createFarm();
  await farm.createNet();
  await renderAppAs(farm, 'workshop');

  await pressButton(/^N-001.*Due now · never tested/);

  expect(await screen.findByRole('heading', { name: 'N-001' })).toBeOnTheScreen();
});

it("lists only the member's own open tasks", async () => {
  const farm = await createFarm();
  const { id: netId } = await farm.createNet();
  await createFarmTask(farm, { netId, assigneeId: farm.members.diver.id });
  await createFarmTask(farm, { netId, assigneeId: farm.members.manager.id });

  await renderAppAs(farm, 'diver');

  expect(await screen.findByRole('heading', { name: 'My tasks (1)' })).toBeVisible();
});

it('opens the Scan tab from its Scan button', async () => {
  await renderAppAs(await createFarm(), 'diver');

  await pressButton('Scan');

  expect(await screen.findByRole('tab', { name: 'Scan', selected: true })).toBeVisible();
});

it('says when there is no connection', async () => {
  const phone = await renderAppAs(await createFarm(), 'diver');

  phone.network.setOffline(true);

  expect(await screen.findByText('No connection')).toBeVisible();
});
