import { createStatusChange, NOW, UNUSED_ID } from './RuleFixture';
import type { EventInput } from '../../../../dev/seed/ApiCaller';
import {
  createTestMember,
  createTestRecords,
  createTestShift,
  createTestTask,
  TEST_IDS,
} from '../../../../tests/support/records';
import { zRole, type Role } from '../../../generated/zod.gen';
import { isOperationPermitted } from '../permissions';
import type { OperationInput } from '../types';

const id = UNUSED_ID;
// Both belong to the diver.
const RECORDS = createTestRecords({
  tasks: [createTestTask({ id })],
  shifts: [createTestShift({ id })],
});
const CLOCK_PAYLOAD = { id, at: NOW, locationDenied: true };

function listPermittedRoles(input: OperationInput): Role[] {
  return zRole.options.filter((role) =>
    isOperationPermitted(RECORDS, createTestMember({ role }), input),
  );
}

it.each<[EventInput, Role[]]>([
  [createStatusChange('deploy'), ['diver']],
  [createStatusChange('recover'), ['diver']],
  [{ type: 'inspection' }, ['diver']],
  [createStatusChange('mark_dirty'), ['workshop']],
  [{ type: 'wash' }, ['workshop']],
  [{ type: 'repair' }, ['workshop']],
  [{ type: 'treatment', chemical: 'Wax coating' }, ['workshop']],
  [{ type: 'strength_test', breakingStrengthKg: 80 }, ['workshop']],
  [createStatusChange('move_to_storage'), ['logistics']],
  [createStatusChange('retrieve_clean'), ['logistics']],
  [createStatusChange('retrieve_dirty'), ['logistics']],
  [{ type: 'move', toLocationId: id }, ['logistics']],
  [{ type: 'scan' }, ['diver', 'workshop', 'logistics']],
])('permits the event %j to managers and to %j', (input, crewRoles) => {
  const payload = { ...input, id, netId: TEST_IDS.net, at: NOW };

  expect(listPermittedRoles({ op: 'event.create', payload })).toEqual(['manager', ...crewRoles]);
});

it.each<OperationInput>([
  { op: 'site.create', payload: { id, name: 'Hitra' } },
  { op: 'site.update', payload: { id } },
  { op: 'site.delete', payload: { id } },
  { op: 'location.create', payload: { id, siteId: id, name: 'Cage 3', kind: 'cage' } },
  { op: 'location.update', payload: { id } },
  { op: 'location.delete', payload: { id } },
  { op: 'net.create', payload: { id, code: 'N-002', locationId: id } },
  { op: 'net.update', payload: { id } },
  { op: 'net.link_tag', payload: { id, tagUid: '04A1B2C3' } },
  { op: 'net.unlink_tag', payload: { id } },
  { op: 'net.archive', payload: { id } },
  { op: 'net.restore', payload: { id } },
  { op: 'event.void', payload: { id, voidReason: 'Wrong net' } },
  {
    op: 'task.create',
    payload: { id, netId: id, type: 'wash', assigneeId: id, dueDate: '2027-03-15' },
  },
  { op: 'task.update', payload: { id, status: 'cancelled' } },
  { op: 'task.update', payload: { id, status: 'in_progress', dueDate: '2027-03-15' } },
  { op: 'task.update', payload: { id, status: 'in_progress', assigneeId: TEST_IDS.manager } },
  { op: 'shift.correct', payload: { id, inAt: NOW, correctionReason: 'Flat battery' } },
  { op: 'member.update', payload: { id: TEST_IDS.diver, role: 'manager' } },
  { op: 'member.update', payload: { id: TEST_IDS.diver, active: false } },
])('permits $op with $payload to managers only', (input) => {
  expect(listPermittedRoles(input)).toEqual(['manager']);
});

it('lets the assignee start a task', () => {
  const actual = listPermittedRoles({ op: 'task.update', payload: { id, status: 'in_progress' } });

  expect(actual).toEqual(['manager', 'diver']);
});

it('lets a member change their own name', () => {
  const payload = { id: TEST_IDS.diver, name: 'Dag Vik' };

  expect(listPermittedRoles({ op: 'member.update', payload })).toEqual(['manager', 'diver']);
});

it('lets every role clock in', () => {
  expect(listPermittedRoles({ op: 'shift.clock_in', payload: CLOCK_PAYLOAD })).toEqual(
    zRole.options,
  );
});

it("lets only a shift's own member clock out", () => {
  expect(listPermittedRoles({ op: 'shift.clock_out', payload: CLOCK_PAYLOAD })).toEqual(['diver']);
});
