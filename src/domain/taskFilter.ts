import type { FarmRecords } from './records/farmRecords';
import { findAssignee } from './tasks';
import type { Task, TaskType } from '../generated/zod.gen';

/** The `assigneeId` that selects the tasks shown as "Unassigned". */
export const UNASSIGNED_ID = 'unassigned';

export interface TaskFilter {
  assigneeId?: string;
  type?: TaskType;
  /** Where the task's net is now. */
  siteId?: string;
}

export function filterTasks(
  tasks: readonly Task[],
  { assigneeId, type, siteId }: TaskFilter,
  { members, nets }: Pick<FarmRecords, 'members' | 'nets'>,
): Task[] {
  const getAssigneeId = (task: Task) => findAssignee(task, members)?.id ?? UNASSIGNED_ID;
  return tasks.filter(
    (task) =>
      (type === undefined || task.type === type) &&
      (siteId === undefined || nets.get(task.netId)?.siteId === siteId) &&
      (assigneeId === undefined || getAssigneeId(task) === assigneeId),
  );
}
