import { isOpenTask } from '../../domain/records/queries';
import {
  describeTaskUrgency,
  findAssignee,
  isBlockedByNetStatus,
  isOverdueTask,
  TASK_STATUS_LABELS,
  UNASSIGNED_LABEL,
} from '../../domain/tasks';
import type { Net, Task, TaskStatus } from '../../generated/zod.gen';
import { useAppSelector } from '../../store/hooks';
import { selectPendingRecordIds } from '../../store/outbox/outboxSlice';
import { selectMembersById } from '../../store/selectors';
import { useTodayNumber } from '../hooks/useNow';
import { STATUS_STYLES } from '../icons';
import { PENDING_BADGE } from '../pendingBadge';
import type { BadgeProps } from '../ui';

const TASK_STATUS_STYLES: Record<TaskStatus, Omit<BadgeProps, 'label'>> = {
  open: { tone: 'neutral', icon: 'ellipse-outline' },
  in_progress: { tone: 'info', icon: 'play-outline' },
  done: { tone: 'success', icon: 'checkmark-circle-outline' },
  cancelled: { tone: 'neutral', icon: 'close-circle-outline' },
};

const UNASSIGNED_BADGE: BadgeProps = {
  label: UNASSIGNED_LABEL,
  tone: 'warning',
  icon: 'person-outline',
};

const BLOCKED_BADGE: BadgeProps = { label: 'Net still deployed', ...STATUS_STYLES.deployed };

function getUrgencyBadge(task: Task, todayNumber: number): BadgeProps | undefined {
  const label = describeTaskUrgency(task, todayNumber);
  if (label === undefined) return undefined;
  const tone = isOverdueTask(task, todayNumber) ? 'danger' : 'warning';
  return { label, tone, icon: 'time-outline' };
}

export function useTaskBadges(
  task: Task,
  net: Net,
): { statusBadge: BadgeProps; flagBadges: BadgeProps[] } {
  const todayNumber = useTodayNumber();
  const assignee = useAppSelector((state) => findAssignee(task, selectMembersById(state)));
  const isPending = useAppSelector((state) =>
    selectPendingRecordIds(state).has(task.doneEventId ?? task.id),
  );
  const isBlocked = isOpenTask(task) && isBlockedByNetStatus(task.type, net);
  return {
    statusBadge: { label: TASK_STATUS_LABELS[task.status], ...TASK_STATUS_STYLES[task.status] },
    flagBadges: [
      getUrgencyBadge(task, todayNumber),
      assignee ? undefined : UNASSIGNED_BADGE,
      isBlocked ? BLOCKED_BADGE : undefined,
      isPending ? PENDING_BADGE : undefined,
    ].filter((badge) => badge !== undefined),
  };
}
