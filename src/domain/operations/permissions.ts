import type { EventPayload, Member, Role, TaskUpdatePayload } from '../../generated/zod.gen';
import type { FarmRecords } from '../records/farmRecords';
import { canLogEvent, hasPermission, QUICK_ACTION_RULES } from '../transitions';
import type { OperationInput } from './types';

function canCreateEvent(role: Role, payload: EventPayload): boolean {
  if (payload.type === 'scan') return true;
  if (payload.type === 'status_change') {
    return hasPermission(role, QUICK_ACTION_RULES[payload.statusAction]);
  }
  return canLogEvent(role, payload.type);
}

function isStartOfOwnTask(records: FarmRecords, member: Member, payload: TaskUpdatePayload) {
  return (
    records.tasks.get(payload.id)?.assigneeId === member.id &&
    payload.status === 'in_progress' &&
    payload.assigneeId === undefined &&
    payload.dueDate === undefined
  );
}

export function isOperationPermitted(
  records: FarmRecords,
  member: Member,
  { op, payload }: OperationInput,
): boolean {
  const isManager = member.role === 'manager';
  switch (op) {
    case 'event.create':
      return canCreateEvent(member.role, payload);
    case 'shift.clock_in':
      return true;
    case 'shift.clock_out': {
      // A manager closes another member's shift with shift.correct, which records a reason.
      const shift = records.shifts.get(payload.id);
      return shift === undefined || shift.memberId === member.id;
    }
    case 'task.update':
      return isManager || isStartOfOwnTask(records, member, payload);
    case 'member.update':
      return (
        isManager ||
        (payload.id === member.id && payload.role === undefined && payload.active === undefined)
      );
    default:
      return isManager;
  }
}
