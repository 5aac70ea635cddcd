import { screen } from '@testing-library/react-native';

import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { updateMember } from '../../../../tests/support/farmMembers';
import {
  createFarmTask,
  expectServerTask,
  getDateInDays,
} from '../../../../tests/support/farmTasks';
import { renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import type { TestFarm } from '../../../../tests/support/testFarm';
import {
  chooseOption,
  openTab,
  pickDateOrTime,
  pressButton,
} from '../../../../tests/support/userActions';
import type { Role, TaskUpdatePayload } from '../../../generated/zod.gen';

const createFarm = setUpFarmFactory(startMemoryServer);

let farm: TestFarm;
let netId: string;
let taskId: string;

beforeEach(async () => {
  farm = await createFarm();
  netId = (await farm.createNet({ status: 'deployed' })).id;
  taskId = await createFarmTask(farm, { netId, note: 'Seal seen near the cage' });
});

async function openTaskAs(role: Role, segment: 'Open' | 'Finished' = 'Open') {
  const phone = await renderAppAs(farm, role);
  await openTab('Tasks');
  await openTab(segment);
  await pressButton(/^\w+ · N-001/);
  await screen.findByRole('heading', { name: 'Task' });
  return phone;
}

function setTaskStatus(status: TaskUpdatePayload['status']) {
  return farm.sendOperations('manager', [{ op: 'task.update', payload: { id: taskId, status } }]);
}

describe('for the assignee', () => {
  it("shows the manager's note", async () => {
    await openTaskAs('diver');

    expect(screen.getByText('Seal seen near the cage')).toBeVisible();
  });

  it('starts the task', async () => {
    await openTaskAs('diver');

    await pressButton('Start task');

    await expectServerTask(farm, { status: 'in_progress' });
  });

  it('starts the task with no connection', async () => {
    const phone = await openTaskAs('diver');
    phone.network.setOffline(true);

    await pressButton('Start task');

    expect(await screen.findByText('In progress')).toBeVisible();
  });

  it('completes the task with no connection', async () => {
    const phone = await openTaskAs('diver');
    phone.network.setOffline(true);

    await pressButton('Log inspection');
    await pressButton('Save');

    expect(await screen.findByText('Done')).toBeVisible();
  });

  it('opens the event that completed the task', async () => {
    await farm.createEvent('diver', { netId, type: 'inspection', note: 'No damage found' });
    await openTaskAs('diver', 'Finished');

    await pressButton(/^View the inspection/);

    expect(await screen.findByText('No damage found')).toBeVisible();
  });

  it('explains why a deployed net cannot be washed', async () => {
    await createFarmTask(farm, { netId, type: 'wash', assigneeId: farm.members.workshop.id });

    await openTaskAs('workshop');

    expect(
      screen.getByText('A diver must recover it before the wash can be logged.'),
    ).toBeVisible();
    expect(screen.getByRole('button', { name: 'Log wash' })).toBeDisabled();
  });

  it("offers none of the manager's actions", async () => {
    await openTaskAs('diver');

    expect(screen.queryByRole('button', { name: /Reassign|Change date|Cancel task/ })).toBeNull();
  });

  it('removes the actions when the task is cancelled on another phone', async () => {
    await openTaskAs('diver');

    await setTaskStatus('cancelled');

    await screen.findByText('Cancelled');
    expect(screen.queryByRole('button', { name: /Start task|Log inspection/ })).toBeNull();
  });
});

describe('for a manager', () => {
  it('reassigns a started task as not started', async () => {
    await setTaskStatus('in_progress');
    await openTaskAs('manager');

    await pressButton('Reassign');
    await chooseOption(/^Maren Holm/);

    await expectServerTask(farm, { assigneeId: farm.members.manager.id, status: 'open' });
  });

  it('reports a reassignment that could not be saved', async () => {
    const phone = await openTaskAs('manager');
    phone.storage.isFull = true;

    await pressButton('Reassign');
    await chooseOption(/^Maren Holm/);

    expect(await screen.findByText(/^Not saved/)).toBeVisible();
  });

  it('changes the due date', async () => {
    const dueDate = getDateInDays(30);
    await openTaskAs('manager');

    await pressButton('Change date');
    await pickDateOrTime('Due date', dueDate);
    await pressButton('Save due date');

    await expectServerTask(farm, { dueDate });
  });

  it('cancels the task after a confirmation', async () => {
    await openTaskAs('manager');

    await pressButton('Cancel task');
    await pressButton('Yes, cancel it');

    await expectServerTask(farm, { status: 'cancelled' });
  });

  it('says why a task is unassigned', async () => {
    await updateMember(farm, 'diver', { active: false });

    await openTaskAs('manager');

    expect(screen.getByText('Dag Eriksen has been deactivated.')).toBeVisible();
  });
});
