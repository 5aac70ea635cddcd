import { screen } from '@testing-library/react-native';

import { expectServerMember } from '../../../../tests/support/accountActions';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { updateMember } from '../../../../tests/support/farmMembers';
import { createFarmShift } from '../../../../tests/support/farmShifts';
import { createFarmTask } from '../../../../tests/support/farmTasks';
import { renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import type { TestFarm } from '../../../../tests/support/testFarm';
import { chooseOption, openFromMore, pressButton } from '../../../../tests/support/userActions';
import type { Role } from '../../../generated/zod.gen';

const createFarm = setUpFarmFactory(startMemoryServer);
let farm: TestFarm;

beforeEach(async () => {
  farm = await createFarm();
});

async function openMember(role: Role) {
  const phone = await renderAppAs(farm, 'manager');
  await openFromMore('People');
  await pressButton(new RegExp(`^${farm.members[role].name}`));
  return phone;
}

async function assignInspectionToDiver(): Promise<void> {
  await createFarmTask(farm, { netId: (await farm.createNet()).id });
}

async function changeRoleToLogistics(): Promise<void> {
  await pressButton('Change role');
  await chooseOption(/^Logistics/);
  await pressButton('Save role');
}

it("changes a member's role", async () => {
  await openMember('diver');

  await changeRoleToLogistics();

  await expectServerMember(farm, 'diver', { role: 'logistics' });
});

it('marks a change made without a connection as pending', async () => {
  const phone = await openMember('diver');
  phone.network.setOffline(true);

  await changeRoleToLogistics();

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

it('says when a change cannot be stored', async () => {
  const phone = await openMember('diver');
  phone.storage.isFull = true;

  await changeRoleToLogistics();

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
});

it('warns of the open tasks that a new role cannot do', async () => {
  await assignInspectionToDiver();
  await openMember('diver');

  await pressButton('Change role');
  await chooseOption(/^Logistics/);

  expect(await screen.findByText('1 open task will be unassigned.')).toBeOnTheScreen();
});

it('counts the tasks to reassign after a role change', async () => {
  await assignInspectionToDiver();
  await openMember('diver');

  await changeRoleToLogistics();

  expect(await screen.findByText('Tasks to reassign')).toBeOnTheScreen();
  expect(screen.getByText('1')).toBeOnTheScreen();
});

it('says what a deactivation does before it happens', async () => {
  await assignInspectionToDiver();
  await openMember('diver');

  await pressButton('Deactivate account');

  expect(await screen.findByText(/^They are signed out/)).toBeOnTheScreen();
  expect(screen.getByText('1 open task will be unassigned.')).toBeOnTheScreen();
});

it('warns that a deactivation leaves a shift open', async () => {
  await createFarmShift(farm, 'diver', { inAt: new Date() });
  await openMember('diver');

  await pressButton('Deactivate account');

  expect(await screen.findByText('Still clocked in')).toBeOnTheScreen();
});

it('deactivates a member', async () => {
  await openMember('diver');

  await pressButton('Deactivate account');
  await pressButton('Deactivate');

  await expectServerMember(farm, 'diver', { active: false });
});

it('reactivates a member', async () => {
  await updateMember(farm, 'diver', { active: false });
  await openMember('diver');

  await pressButton('Reactivate account');
  await pressButton('Reactivate');

  await expectServerMember(farm, 'diver', { active: true });
});

it('protects the last active manager, and says why', async () => {
  await updateMember(farm, 'workshop', { role: 'manager', active: false });

  await openMember('manager');

  expect(await screen.findByText('You are the only site manager')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Change role' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Deactivate account' })).toBeDisabled();
});

it('closes People for a manager who hands over and changes their own role', async () => {
  await updateMember(farm, 'workshop', { role: 'manager' });
  await openMember('manager');

  await changeRoleToLogistics();

  expect(await screen.findByText('Maren Holm · Logistics')).toBeOnTheScreen();
});

it('signs out a manager who hands over and deactivates their own account', async () => {
  await updateMember(farm, 'workshop', { role: 'manager' });
  await openMember('manager');

  await pressButton('Deactivate account');
  await pressButton('Deactivate');

  expect(await screen.findByText(/^This account has been deactivated/)).toBeOnTheScreen();
});
