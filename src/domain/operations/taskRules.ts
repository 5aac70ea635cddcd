import type {
  Member,
  NetEvent,
  Task,
  TaskCreatePayload,
  TaskType,
  TaskUpdatePayload,
} from '../../generated/zod.gen';
import { isSameDayInTimeZone } from '../calendarDates';
import type { FarmRecords, RecordChanges } from '../records/farmRecords';
import { isOpenTask, listNetTasks } from '../records/queries';
import { compareTimestamps, isEarlier } from '../timestamps';
import { canLogEvent } from '../transitions';
import { requireUnarchivedNet, requireUnusedId } from './preconditions';
import { RuleError } from './RuleError';
import type { RuleContext } from './types';
import { updateFields } from './updateFields';

export function canBeAssigned(member: Member, type: TaskType): boolean {
  return member.active && canLogEvent(member.role, type);
}

function requireAssignee(records: FarmRecords, assigneeId: string, type: TaskType): void {
  const assignee = records.members.get(assigneeId);
  if (!assignee || !canBeAssigned(assignee, type)) {
    throw new RuleError('invalid_assignee', 'assigneeId');
  }
}

export function createTask(context: RuleContext, payload: TaskCreatePayload): RecordChanges {
  const { records, member, createdAt } = context;
  requireUnusedId(records.tasks, payload.id);
  requireUnarchivedNet(records, payload.netId, 'netId');
  requireAssignee(records, payload.assigneeId, payload.type);
  const { note, ...fields } = payload;
  const task: Task = {
    ...fields,
    orgId: member.orgId,
    createdBy: member.id,
    createdAt,
    status: 'open',
  };
  return { tasks: [updateFields(task, { note })] };
}

export function updateTask({ records }: RuleContext, payload: TaskUpdatePayload): RecordChanges {
  const task = records.tasks.get(payload.id);
  if (!task) throw new RuleError('task_not_found', 'id');
  if (!isOpenTask(task)) throw new RuleError('task_closed');
  if (payload.assigneeId !== undefined) requireAssignee(records, payload.assigneeId, task.type);
  return { tasks: [updateFields(task, payload)] };
}

function isBeforeCreationDay(records: FarmRecords, event: NetEvent, task: Task): boolean {
  const timeZone = records.organisations.get(task.orgId)?.timeZone ?? 'UTC';
  return (
    isEarlier(event.at, task.createdAt) && !isSameDayInTimeZone(event.at, task.createdAt, timeZone)
  );
}

/** Returns the author's oldest matching task, marked done, or no task. */
export function completeMatchingTask(records: FarmRecords, event: NetEvent): Task[] {
  if (event.type !== 'wash' && event.type !== 'inspection') return [];
  const [oldestTask] = listNetTasks(records, event.netId)
    .filter(
      (task) =>
        isOpenTask(task) &&
        task.type === event.type &&
        task.assigneeId === event.byMemberId &&
        !isBeforeCreationDay(records, event, task),
    )
    .sort(
      (left, right) =>
        compareTimestamps(left.createdAt, right.createdAt) || (left.id < right.id ? -1 : 1),
    );
  return oldestTask ? [{ ...oldestTask, status: 'done', doneEventId: event.id }] : [];
}
