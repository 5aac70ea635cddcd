import {
  createTestMember,
  createTestNet,
  createTestRecords,
  createTestTask,
  TEST_IDS,
} from '../../../tests/support/records';
import { getDayNumber } from '../dueDates';
import { filterTasks } from '../taskFilter';
import { compareTasks, describeTaskUrgency, findAssignee } from '../tasks';

const TODAY_NUMBER = getDayNumber(new Date('2026-06-10T12:00'));

it.each([
  { dueDate: '2026-06-11', expected: undefined },
  { dueDate: '2026-06-10', expected: 'Due today' },
  { dueDate: '2026-06-09', expected: '1 day overdue' },
  { dueDate: '2026-05-31', expected: '10 days overdue' },
])('gives a task due $dueDate the urgency $expected on 10 June', ({ dueDate, expected }) => {
  expect(describeTaskUrgency(createTestTask({ dueDate }), TODAY_NUMBER)).toBe(expected);
});

it('never calls a finished task overdue', () => {
  const task = createTestTask({ dueDate: '2026-06-01', status: 'done' });

  expect(describeTaskUrgency(task, TODAY_NUMBER)).toBeUndefined();
});

it('keeps a deactivated assignee on a finished task', () => {
  const diver = createTestMember({ role: 'diver', active: false });
  const { members } = createTestRecords({ members: [diver] });

  expect(findAssignee(createTestTask({ status: 'done' }), members)).toBe(diver);
});

it('sorts tasks with one due date by their creation time', () => {
  const olderTask = createTestTask({ createdAt: '2026-06-01T10:00:00Z' });
  const newerTask = createTestTask({ createdAt: '2026-06-01T10:00:00.5Z' });

  expect([newerTask, olderTask].sort(compareTasks)).toEqual([olderTask, newerTask]);
});

it("filters tasks by their net's site", () => {
  const otherNet = createTestNet({ id: 'other-net', code: 'N-002', siteId: 'other-site' });
  const records = createTestRecords({ nets: [createTestNet(), otherNet] });
  const expected = createTestTask();
  const tasks = [expected, createTestTask({ netId: otherNet.id })];

  const actual = filterTasks(tasks, { siteId: TEST_IDS.site }, records);

  expect(actual).toEqual([expected]);
});
