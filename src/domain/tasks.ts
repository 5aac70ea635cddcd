import { format } from 'date-fns';

import { parseCalendarDate } from './calendarDates';
import { getDayNumber } from './dueDates';
import { formatCount, formatShortCalendarDate } from './format';
import { EVENT_TYPE_LABELS } from './labels';
import { canBeAssigned } from './operations/taskRules';
import type { FarmRecords } from './records/farmRecords';
import { isOpenTask } from './records/queries';
import { compareTimestamps } from './timestamps';
import { LOGGED_EVENT_RULES } from './transitions';
import type { Member, Net, Task, TaskStatus, TaskType } from '../generated/zod.gen';

export const TASK_STATUS_LABELS: Record<TaskStatus, string> = {
  open: 'Not started',
  in_progress: 'In progress',
  done: 'Done',
  cancelled: 'Cancelled',
};

export const TASK_LOG_LABELS: Record<TaskType, string> = {
  wash: 'Log wash',
  inspection: 'Log inspection',
};

export const UNASSIGNED_LABEL = 'Unassigned';

/**
 * Undefined for an open task whose assignee is deactivated or can no longer log its event. A
 * finished task keeps its assignee.
 */
export function findAssignee(task: Task, members: FarmRecords['members']): Member | undefined {
  const member = members.get(task.assigneeId);
  return member && (!isOpenTask(task) || canBeAssigned(member, task.type)) ? member : undefined;
}

export function isOpenTaskOf(task: Task, member: Member): boolean {
  return isOpenTask(task) && task.assigneeId === member.id && canBeAssigned(member, task.type);
}

export function suggestTaskType(net: Net | undefined): TaskType {
  return net?.status === 'dirty' ? 'wash' : 'inspection';
}

/** Whether the net's status prevents logging work of `type`. Only a deployed net's does. */
export function isBlockedByNetStatus(type: TaskType, net: Net): boolean {
  return !LOGGED_EVENT_RULES[type].fromStatuses.includes(net.status);
}

/** Negative when the task is overdue. */
function getDaysUntilDue(task: Task, todayNumber: number): number {
  return getDayNumber(parseCalendarDate(task.dueDate)) - todayNumber;
}

export function isOverdueTask(task: Task, todayNumber: number): boolean {
  return isOpenTask(task) && getDaysUntilDue(task, todayNumber) < 0;
}

export function formatTaskTitle(task: Task, net: Net): string {
  return `${EVENT_TYPE_LABELS[task.type]} · ${net.code}`;
}

export function describeDueDate(task: Task): string {
  return `Due ${formatShortCalendarDate(task.dueDate)}`;
}

/** Such as "Mon 15 March 2027". */
export function formatLongDueDate(task: Task): string {
  return format(parseCalendarDate(task.dueDate), 'EEE d MMMM yyyy');
}

/** Such as "2 days overdue". Undefined for a task that is finished or due after today. */
export function describeTaskUrgency(task: Task, todayNumber: number): string | undefined {
  const daysUntilDue = getDaysUntilDue(task, todayNumber);
  if (!isOpenTask(task) || daysUntilDue > 0) return undefined;
  return daysUntilDue === 0 ? 'Due today' : `${formatCount(-daysUntilDue, 'day')} overdue`;
}

/** Sort comparator: the earlier due date first, and on a tie the older task. */
export function compareTasks(left: Task, right: Task): number {
  if (left.dueDate !== right.dueDate) return left.dueDate < right.dueDate ? -1 : 1;
  return compareTimestamps(left.createdAt, right.createdAt);
}
