import { expectRuleError, getJuneTimestamp, NOW, RuleFixture, UNUSED_ID } from './RuleFixture';
import { createTestMember, createTestTask, TEST_IDS } from '../../../../tests/support/records';
import type { Task, TaskCreatePayload, TaskUpdatePayload } from '../../../generated/zod.gen';

const TASK_ID = '00000000-0000-4000-8000-0000000000a1';
const INSPECTION = { type: 'inspection' } as const;

function createFarmWithTask(fields: Partial<Task> = {}): RuleFixture {
  return new RuleFixture({}, { tasks: [createTestTask({ id: TASK_ID, ...fields })] });
}

function getTask(farm: RuleFixture): Task | undefined {
  return farm.records.tasks.get(TASK_ID);
}

describe('task.create', () => {
  const PAYLOAD: TaskCreatePayload = {
    id: TASK_ID,
    netId: TEST_IDS.net,
    type: 'inspection',
    assigneeId: TEST_IDS.diver,
    dueDate: '2027-03-15',
    note: 'Check the cone',
  };

  function createTask(farm: RuleFixture, fields: Partial<TaskCreatePayload> = {}): void {
    farm.applyInput({ op: 'task.create', payload: { ...PAYLOAD, ...fields } });
  }

  it('stores an open task with its author and time', () => {
    const farm = new RuleFixture();

    createTask(farm);

    const expected = { ...PAYLOAD, status: 'open', createdBy: TEST_IDS.manager, createdAt: NOW };
    expect(getTask(farm)).toMatchObject(expected);
  });

  it.each([
    ['whose role cannot log the event', TEST_IDS.workshop],
    ['who is deactivated', TEST_IDS.diver],
    ['who is unknown', UNUSED_ID],
  ])('refuses an assignee %s', (_, assigneeId) => {
    const members = [createTestMember({ role: 'diver', active: false })];
    const farm = new RuleFixture({}, { members });

    expectRuleError(() => createTask(farm, { assigneeId }), 'invalid_assignee', 'assigneeId');
  });

  it('refuses an archived net', () => {
    expectRuleError(() => createTask(new RuleFixture({ archived: true })), 'net_archived');
  });

  it("refuses another task's id", () => {
    expectRuleError(() => createTask(createFarmWithTask()), 'duplicate_id', 'id');
  });
});

describe('task.update', () => {
  function updateTask(farm: RuleFixture, fields: Partial<TaskUpdatePayload>): void {
    farm.applyInput({ op: 'task.update', payload: { id: TASK_ID, ...fields } });
  }

  it.each([
    { status: 'in_progress' },
    { status: 'cancelled' },
    { assigneeId: TEST_IDS.manager },
    { dueDate: '2027-03-15' },
  ] as const)('applies %j', (fields) => {
    const farm = createFarmWithTask();

    updateTask(farm, fields);

    expect(getTask(farm)).toMatchObject(fields);
  });

  it('refuses an assignee whose role cannot log the event', () => {
    const fields = { assigneeId: TEST_IDS.logistics };

    expectRuleError(
      () => updateTask(createFarmWithTask(), fields),
      'invalid_assignee',
      'assigneeId',
    );
  });

  it.each(['done', 'cancelled'] as const)('refuses a %s task', (status) => {
    const farm = createFarmWithTask({ status });

    expectRuleError(() => updateTask(farm, { status: 'open' }), 'task_closed');
  });

  it('refuses an unknown task', () => {
    expectRuleError(() => updateTask(new RuleFixture(), {}), 'task_not_found', 'id');
  });
});

describe("a diver's inspection", () => {
  it.each(['open', 'in_progress'] as const)('completes their %s task', (status) => {
    const farm = createFarmWithTask({ status });

    const event = farm.logEvent(INSPECTION, 'diver');

    expect(getTask(farm)).toMatchObject({ status: 'done', doneEventId: event.id });
  });

  it('completes only the oldest of two tasks', () => {
    const tasks = [5, 2].map((day) => createTestTask({ createdAt: getJuneTimestamp(day) }));
    const farm = new RuleFixture({}, { tasks });

    farm.logEvent(INSPECTION, 'diver');

    expect([...farm.records.tasks.values()].map(({ status }) => status)).toEqual(['open', 'done']);
  });

  it.each([
    ['of another member', { assigneeId: TEST_IDS.manager }],
    ['on another net', { netId: UNUSED_ID }],
    ['of another type', { type: 'wash' }],
    ['that is cancelled', { status: 'cancelled' }],
  ] as const)('does not complete a task %s', (_, fields) => {
    const farm = createFarmWithTask(fields);
    const expected = getTask(farm);

    farm.logEvent(INSPECTION, 'diver');

    expect(getTask(farm)).toBe(expected);
  });

  // 10 June starts at 22:00 UTC on 9 June in the organisation's time zone, Europe/Oslo.
  it.each([
    ['2026-06-09T21:59:59.999Z', 'open'],
    ['2026-06-09T22:00:00.000Z', 'done'],
  ])('at %s leaves a task created on 10 June %s', (at, expected) => {
    const farm = createFarmWithTask({ createdAt: getJuneTimestamp(10) });

    farm.logEvent({ ...INSPECTION, at }, 'diver');

    expect(getTask(farm)?.status).toBe(expected);
  });

  it('completes nothing when it is history only', () => {
    const farm = createFarmWithTask();

    farm.logEvent({ ...INSPECTION, isHistoryOnly: true }, 'diver');

    expect(getTask(farm)?.status).toBe('open');
  });
});

describe('a wash dated before the last status change', () => {
  it('completes its task', () => {
    const task = createTestTask({ id: TASK_ID, type: 'wash', assigneeId: TEST_IDS.workshop });
    const farm = new RuleFixture({ status: 'deployed', statusChangedAt: NOW }, { tasks: [task] });

    farm.logEvent({ type: 'wash', at: getJuneTimestamp(10) }, 'workshop');

    expect(getTask(farm)?.status).toBe('done');
  });
});
