/**
 * @jest-environment ./tests/support/TimeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "America/Santiago"}
 */
import { screen } from '@testing-library/react-native';

import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { createFarmTask } from '../../../../tests/support/farmTasks';
import { createTestTask } from '../../../../tests/support/records';
import { renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import { openTab, pressButton } from '../../../../tests/support/userActions';
import { getDayNumber } from '../../../domain/dueDates';
import { describeTaskUrgency } from '../../../domain/tasks';

const createFarm = setUpFarmFactory(startMemoryServer);

describe('a task due 2027-03-15, on a phone west of UTC', () => {
  beforeEach(async () => {
    const farm = await createFarm();
    await createFarmTask(farm, { netId: (await farm.createNet()).id, dueDate: '2027-03-15' });
    await renderAppAs(farm, 'manager');
    await openTab('Tasks');
  });

  it('shows 15 Mar in the list', async () => {
    expect(await screen.findByText(/^Due 15 Mar 2027/)).toBeVisible();
  });

  it('shows 15 March on its own screen', async () => {
    await pressButton(/^Inspection · N-001/);

    expect(await screen.findByText('Mon 15 March 2027')).toBeVisible();
  });
});

it('keeps a task due today until local midnight, when UTC is a day ahead', () => {
  const todayNumber = getDayNumber(new Date('2027-03-16T02:30:00Z'));

  const actual = describeTaskUrgency(createTestTask({ dueDate: '2027-03-15' }), todayNumber);

  expect(actual).toBe('Due today');
});
