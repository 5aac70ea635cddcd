import { randomUUID } from 'node:crypto';

import { createOperation } from '../../../../dev/seed/ApiCaller';
import {
  createTestEvent,
  createTestNet,
  createTestRecords,
  createTestShift,
  createTestTask,
  TEST_IDS,
} from '../../../../tests/support/records';
import type { OperationInput } from '../../operations/types';
import { describeOperation, getOperationTime } from '../describeOperation';
import { indexCreatedNames } from '../recordNames';

const event = createTestEvent();
const task = createTestTask();
const shift = createTestShift();
const records = createTestRecords({
  nets: [createTestNet()],
  events: [event],
  tasks: [task],
  shifts: [shift],
});
const id = randomUUID();
const netId = TEST_IDS.net;
const { at } = event;

it.each<[string, OperationInput]>([
  ['Wash · N-001', { op: 'event.create', payload: { id, netId, at, type: 'wash' } }],
  [
    'Deploy · N-001',
    {
      op: 'event.create',
      payload: { id, netId, at, type: 'status_change', statusAction: 'deploy' },
    },
  ],
  ['Void entry · N-001', { op: 'event.void', payload: { id: event.id, voidReason: 'Wrong net' } }],
  ['Archive net · N-001', { op: 'net.archive', payload: { id: netId } }],
  ['Delete site · Frøya', { op: 'site.delete', payload: { id: TEST_IDS.site } }],
  ['Edit location · Cage 1', { op: 'location.update', payload: { id: TEST_IDS.cage } }],
  ['Edit member · Dag Eriksen', { op: 'member.update', payload: { id: TEST_IDS.diver } }],
  [
    'New wash task · N-001',
    {
      op: 'task.create',
      payload: { id, netId, type: 'wash', assigneeId: TEST_IDS.workshop, dueDate: '2027-03-15' },
    },
  ],
  ['Start task · N-001', { op: 'task.update', payload: { id: task.id, status: 'in_progress' } }],
  ['Cancel task · N-001', { op: 'task.update', payload: { id: task.id, status: 'cancelled' } }],
  ['Reassign task · N-001', { op: 'task.update', payload: { id: task.id, assigneeId: id } }],
  ['Edit task · N-001', { op: 'task.update', payload: { id: task.id, dueDate: '2027-03-15' } }],
  ['Clock in', { op: 'shift.clock_in', payload: { id, at, locationDenied: true } }],
  [
    'Correct shift · Dag Eriksen',
    { op: 'shift.correct', payload: { id: shift.id, inAt: at, correctionReason: 'Forgot' } },
  ],
])('describes "%s"', (expected, input) => {
  const actual = describeOperation(createOperation(input), {
    records,
    rejectedNamesById: new Map(),
  });

  expect(actual).toBe(expected);
});

it('names a net whose own creation was rejected', () => {
  const payload = { id, code: 'N-900', locationId: TEST_IDS.cage };
  const rejectedNamesById = indexCreatedNames([createOperation({ op: 'net.create', payload })]);
  const operation = createOperation({ op: 'net.archive', payload: { id } });

  expect(describeOperation(operation, { records, rejectedNamesById })).toBe('Archive net · N-900');
});

it('dates backdated work by the time that the user picked', () => {
  const operation = createOperation({
    op: 'event.create',
    payload: { id, netId, at, type: 'wash' },
  });

  expect(getOperationTime(operation)).toBe(at);
});
