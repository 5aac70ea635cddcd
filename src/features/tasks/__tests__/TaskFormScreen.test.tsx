import { screen } from '@testing-library/react-native';

import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import {
  createFarmTask,
  expectServerTask,
  getDateInDays,
  pullTasks,
} from '../../../../tests/support/farmTasks';
import { renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import type { TestFarm } from '../../../../tests/support/testFarm';
import {
  chooseOption,
  openTab,
  pickDateOrTime,
  pressButton,
  typeText,
} from '../../../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);

let farm: TestFarm;

beforeEach(async () => {
  farm = await createFarm();
});

async function openTaskForm() {
  const phone = await renderAppAs(farm, 'manager');
  await openTab('Tasks');
  await pressButton('New task');
  return phone;
}

async function chooseNet() {
  await pressButton(/^Net:/);
  await chooseOption(/^N-001/);
  await screen.findByRole('button', { name: 'Net: N-001' });
}

async function chooseNetAndDiver() {
  await chooseNet();
  await pressButton(/^Assign to:/);
  await chooseOption(/^Dag Eriksen/);
}

it('asks for a net first on a farm that has none', async () => {
  await openTaskForm();

  expect(await screen.findByText('Add a net first')).toBeVisible();
});

describe('opened from a dirty net', () => {
  beforeEach(async () => {
    await farm.createNet({ status: 'dirty' });
    await renderAppAs(farm, 'manager');
    await openTab('Nets');
    await pressButton(/^N-001/);
    await pressButton(/^Create task/);
  });

  it('preselects the net', async () => {
    expect(await screen.findByRole('button', { name: 'Net: N-001' })).toBeVisible();
  });

  it('preselects a wash', async () => {
    expect(await screen.findByRole('radio', { name: 'Wash' })).toBeChecked();
  });
});

describe('when a dirty net is chosen', () => {
  beforeEach(async () => {
    await farm.createNet({ status: 'dirty' });
    await openTaskForm();
  });

  it('suggests a wash', async () => {
    await chooseNet();

    expect(screen.getByRole('radio', { name: 'Wash' })).toBeChecked();
  });

  it('keeps a type that the manager chose first', async () => {
    await chooseOption('Inspection');

    await chooseNet();

    expect(screen.getByRole('radio', { name: 'Inspection' })).toBeChecked();
  });
});

describe('opened from Tasks', () => {
  let netId: string;

  beforeEach(async () => {
    netId = (await farm.createNet({ status: 'deployed' })).id;
  });

  it('saves every field', async () => {
    const dueDate = getDateInDays(20);
    await openTaskForm();
    await chooseNetAndDiver();
    await pickDateOrTime('Due date', dueDate);
    await typeText('Note (optional)', ' Seal seen near the cage ');

    await pressButton('Create task');

    await expectServerTask(farm, {
      netId,
      type: 'inspection',
      assigneeId: farm.members.diver.id,
      dueDate,
      note: 'Seal seen near the cage',
    });
  });

  it('takes the due date from a quick choice', async () => {
    const dueDateAtStart = getDateInDays(7);
    await openTaskForm();
    await chooseNetAndDiver();

    await pressButton('In a week');
    await pressButton('Create task');

    await expectServerTask(farm, { netId });
    const [task] = await pullTasks(farm);
    // The two differ if midnight passes during the test.
    expect([dueDateAtStart, getDateInDays(7)]).toContain(task?.dueDate);
  });

  it('lists the new task as pending with no connection', async () => {
    const phone = await openTaskForm();
    phone.network.setOffline(true);
    await chooseNetAndDiver();

    await pressButton('Create task');

    const expectedName = /^Inspection · N-001, .*Pending$/;
    expect(await screen.findByRole('button', { name: expectedName })).toBeVisible();
  });

  it('names the missing fields', async () => {
    await openTaskForm();

    await pressButton('Create task');

    expect(await screen.findByText('Choose a net.')).toBeVisible();
    expect(screen.getByText('Choose who will do it.')).toBeVisible();
  });

  it('offers only the assignees who can log the type', async () => {
    await openTaskForm();
    await chooseOption('Wash');

    await pressButton(/^Assign to:/);

    const descriptions = await screen.findAllByText(/open tasks$/);
    const actual = descriptions.flatMap(({ children }) => children);
    expect(actual).toEqual(['Workshop staff · 0 open tasks', 'Site manager · 0 open tasks']);
  });

  it('clears an assignee who cannot log the new type', async () => {
    await openTaskForm();
    await chooseNetAndDiver();
    await screen.findByRole('button', { name: 'Assign to: Dag Eriksen' });

    await chooseOption('Wash');

    expect(await screen.findByRole('button', { name: 'Assign to: Choose a person' })).toBeVisible();
  });

  it('warns of an open task of the same type on the net', async () => {
    await createFarmTask(farm, { netId });
    await openTaskForm();

    await chooseNetAndDiver();

    expect(await screen.findByText('N-001 already has an open inspection task')).toBeVisible();
  });

  it('keeps the input after a failed save', async () => {
    const phone = await openTaskForm();
    await chooseNetAndDiver();
    await typeText('Note (optional)', 'Check the base rope');
    phone.storage.isFull = true;

    await pressButton('Create task');

    await screen.findByText(/^Not saved/);
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Check the base rope');
  });
});
