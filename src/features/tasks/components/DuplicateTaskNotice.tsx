import { Banner } from '../../../components/ui';
import { EVENT_TYPE_LABELS } from '../../../domain/labels';
import { describeDueDate, findAssignee, UNASSIGNED_LABEL } from '../../../domain/tasks';
import type { Net, TaskType } from '../../../generated/zod.gen';
import { useAppSelector } from '../../../store/hooks';
import { selectMembersById } from '../../../store/selectors';
import { selectOpenTasks } from '../../../store/taskSelectors';

/** Warns that `net` already has an open task of `type`. A second one is still allowed. */
export function DuplicateTaskNotice({ net, type }: { net: Net; type: TaskType }) {
  const members = useAppSelector(selectMembersById);
  const openTask = useAppSelector(selectOpenTasks).find(
    (task) => task.netId === net.id && task.type === type,
  );
  if (!openTask) return null;
  const assigneeName = findAssignee(openTask, members)?.name ?? UNASSIGNED_LABEL;
  return (
    <Banner
      tone="warning"
      title={`${net.code} already has an open ${EVENT_TYPE_LABELS[type].toLowerCase()} task`}
      message={`${describeDueDate(openTask)} · ${assigneeName}`}
    />
  );
}
