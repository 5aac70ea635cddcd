import { findRecordName, type NameSources } from './recordNames';
import type { Operation, TaskUpdatePayload } from '../../generated/zod.gen';
import { EVENT_TYPE_LABELS, QUICK_ACTION_LABELS } from '../labels';
import type { FarmRecords } from '../records/farmRecords';
import { findEvent } from '../records/queries';

/** The label of an excluded operation depends on its payload. */
type FixedLabelOp = Exclude<Operation['op'], 'event.create' | 'task.create' | 'task.update'>;

const OPERATION_LABELS: Record<FixedLabelOp, string> = {
  'site.create': 'New site',
  'site.update': 'Edit site',
  'site.delete': 'Delete site',
  'location.create': 'New location',
  'location.update': 'Edit location',
  'location.delete': 'Delete location',
  'net.create': 'New net',
  'net.update': 'Edit net',
  'net.link_tag': 'Link tag',
  'net.unlink_tag': 'Unlink tag',
  'net.archive': 'Archive net',
  'net.restore': 'Restore net',
  'event.void': 'Void entry',
  'shift.clock_in': 'Clock in',
  'shift.clock_out': 'Clock out',
  'shift.correct': 'Correct shift',
  'member.update': 'Edit member',
};

function describeTaskUpdate({ status, assigneeId }: TaskUpdatePayload): string {
  if (status === 'in_progress') return 'Start task';
  if (status === 'cancelled') return 'Cancel task';
  return assigneeId === undefined ? 'Edit task' : 'Reassign task';
}

function describeAction({ op, payload }: Operation): string {
  switch (op) {
    case 'event.create':
      return payload.type === 'status_change'
        ? QUICK_ACTION_LABELS[payload.statusAction]
        : EVENT_TYPE_LABELS[payload.type];
    case 'task.create':
      return `New ${EVENT_TYPE_LABELS[payload.type].toLowerCase()} task`;
    case 'task.update':
      return describeTaskUpdate(payload);
    default:
      return OPERATION_LABELS[op];
  }
}

/** The id of the net, site, location or member that the operation is about. */
function findSubjectId(records: FarmRecords, { op, payload }: Operation): string | undefined {
  switch (op) {
    case 'event.create':
    case 'task.create':
      return payload.netId;
    case 'event.void':
      return findEvent(records, payload.id)?.netId;
    case 'task.update':
      return records.tasks.get(payload.id)?.netId;
    case 'shift.correct':
      return records.shifts.get(payload.id)?.memberId;
    case 'shift.clock_in':
    case 'shift.clock_out':
      return undefined;
    default:
      return payload.id;
  }
}

/** What the user did, and to what, such as "Deploy · N-001". */
export function describeOperation(operation: Operation, sources: NameSources): string {
  const subjectId = findSubjectId(sources.records, operation);
  const subjectName = subjectId && findRecordName(sources, subjectId);
  return [describeAction(operation), subjectName].filter(Boolean).join(' · ');
}

/** When the work was done, which is before `createdAt` if the user picked a date. */
export function getOperationTime({ payload, createdAt }: Operation): string {
  return 'at' in payload ? payload.at : createdAt;
}
