import { screen, waitFor } from '@testing-library/react-native';

import { demoteManager } from '../../../../tests/support/accountActions';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { updateMember } from '../../../../tests/support/farmMembers';
import { createFarmTask, getDateInDays } from '../../../../tests/support/farmTasks';
import { renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import type { TestFarm } from '../../../../tests/support/testFarm';
import { chooseOption, openTab, pressButton } from '../../../../tests/support/userActions';
import type { Role } from '../../../generated/zod.gen';

const createFarm = setUpFarmFactory(startMemoryServer);

let farm: TestFarm;
let netId: string;

beforeEach(async () => {
  farm = await createFarm();
  netId = (await farm.createNet()).id;
});

async function openTasksAs(role: Role) {
  await renderAppAs(farm, role);
  await openTab('Tasks');
}

function createWashTask(role: Role, dueDate = getDateInDays(9)) {
  return createFarmTask(farm, { netId, type: 'wash', assigneeId: farm.members[role].id, dueDate });
}

async function expectTaskTitles(expected: string[]) {
  await waitFor(() => {
    const actual = screen
      .queryAllByText(/^(Wash|Inspection) · N-/)
      .flatMap(({ children }) => children);
    expect(actual).toEqual(expected);
  });
}

describe('for the crew', () => {
  it('lists only their own tasks', async () => {
    await createFarmTask(farm, { netId });
    await createWashTask('workshop');

    await openTasksAs('diver');

    await expectTaskTitles(['Inspection · N-001']);
  });

  it('shows a task that is assigned while the list is open', async () => {
    await openTasksAs('diver');
    await screen.findByText('No open tasks');

    await createFarmTask(farm, { netId });

    await expectTaskTitles(['Inspection · N-001']);
  });

  it('tells logistics why they get no tasks', async () => {
    await openTasksAs('logistics');

    expect(await screen.findByText(/go to workshop staff and divers/)).toBeVisible();
  });

  it('offers no way to create a task', async () => {
    await openTasksAs('diver');
    await screen.findByText('No open tasks');

    expect(screen.queryByRole('button', { name: /New task|Assign a task/ })).toBeNull();
  });

  it("shows the manager's note on the card", async () => {
    await createFarmTask(farm, { netId, note: 'Seal seen near the cage' });

    await openTasksAs('diver');

    expect(await screen.findByText('Seal seen near the cage')).toBeVisible();
  });

  it('marks an overdue task', async () => {
    await createFarmTask(farm, { netId, dueDate: getDateInDays(-2) });

    await openTasksAs('diver');

    expect(await screen.findByText(/^\d days overdue$/)).toBeVisible();
  });

  it('opens Log event on the matching type in one tap', async () => {
    await createWashTask('workshop');
    await openTasksAs('workshop');

    await pressButton('Log wash: N-001');

    expect(await screen.findByRole('radio', { name: 'Wash' })).toBeChecked();
  });

  it('marks a wash whose net is still deployed', async () => {
    await createWashTask('workshop');
    await farm.createEvent('diver', { netId, type: 'status_change', statusAction: 'deploy' });

    await openTasksAs('workshop');

    expect(await screen.findByText('Net still deployed')).toBeVisible();
  });

  it('lists done and cancelled tasks under Finished, the latest first', async () => {
    const secondNet = await farm.createNet({ code: 'N-002' });
    await createFarmTask(farm, { netId });
    await farm.createEvent('diver', { netId, type: 'inspection' });
    const id = await createFarmTask(farm, { netId: secondNet.id, dueDate: getDateInDays(9) });
    await farm.sendOperations('manager', [
      { op: 'task.update', payload: { id, status: 'cancelled' } },
    ]);
    await openTasksAs('diver');

    await openTab('Finished');

    await expectTaskTitles(['Inspection · N-002', 'Inspection · N-001']);
  });
});

describe('for a manager', () => {
  beforeEach(() => createFarmTask(farm, { netId }));

  it("lists everyone's tasks, the earliest due date first", async () => {
    await createWashTask('workshop', getDateInDays(1));

    await openTasksAs('manager');

    await expectTaskTitles(['Wash · N-001', 'Inspection · N-001']);
  });

  it("offers no log action on another member's task", async () => {
    await openTasksAs('manager');
    await screen.findByText('Inspection · N-001');

    expect(screen.queryByRole('button', { name: /^Log inspection/ })).toBeNull();
  });

  it("hides the others' tasks after a demotion", async () => {
    await openTasksAs('manager');
    await expectTaskTitles(['Inspection · N-001']);

    await demoteManager(farm);

    await expectTaskTitles([]);
  });

  it('narrows the list to their own tasks', async () => {
    await createWashTask('manager');
    await openTasksAs('manager');

    await pressButton('My tasks');

    await expectTaskTitles(['Wash · N-001']);
  });

  it.each([
    { filterName: 'Person', optionName: /^Wenche Berg/ },
    { filterName: 'Type', optionName: /^Wash/ },
  ])('filters by $filterName', async ({ filterName, optionName }) => {
    await createWashTask('workshop');
    await openTasksAs('manager');

    await pressButton(new RegExp(`^${filterName}:`));
    await chooseOption(optionName);

    await expectTaskTitles(['Wash · N-001']);
  });

  it('clears a filter that matches nothing', async () => {
    await openTasksAs('manager');
    await pressButton('My tasks');

    await pressButton('Clear filters');

    await expectTaskTitles(['Inspection · N-001']);
  });

  it.each([
    { cause: 'is deactivated', changes: { active: false } },
    { cause: 'can no longer log its event', changes: { role: 'logistics' as const } },
  ])('shows a task as unassigned when its assignee $cause', async ({ changes }) => {
    await updateMember(farm, 'diver', changes);

    await openTasksAs('manager');

    expect(await screen.findByText('Unassigned')).toBeVisible();
  });

  it('filters the unassigned tasks', async () => {
    await createWashTask('workshop');
    await updateMember(farm, 'diver', { active: false });
    await openTasksAs('manager');

    await pressButton(/^Person:/);
    await chooseOption('Unassigned');

    await expectTaskTitles(['Inspection · N-001']);
  });
});
