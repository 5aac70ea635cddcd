import { describeTaskUrgency, isOverdueTask, TASK_STATUS_LABELS } from '../../domain/tasks';
import type { Task, TaskStatus } from '../../generated/zod.gen';
import type { BadgeProps } from '../ui';

const TASK_STATUS_STYLES: Record<TaskStatus, Omit<BadgeProps, 'label'>> = {
  open: { tone: 'neutral', icon: 'ellipse-outline' },
  in_progress: { tone: 'info', icon: 'play-outline' },
  done: { tone: 'success', icon: 'checkmark-circle-outline' },
  cancelled: { tone: 'neutral', icon: 'close-circle-outline' },
};

export function getTaskStatusBadge({ status }: Task): BadgeProps {
  return { label: TASK_STATUS_LABELS[status], ...TASK_STATUS_STYLES[status] };
}

export function getTaskUrgencyBadge(task: Task, todayNumber: number): BadgeProps | undefined {
  const label = describeTaskUrgency(task, todayNumber);
  if (label === undefined) return undefined;
  const tone = isOverdueTask(task, todayNumber) ? 'danger' : 'warning';
  return { label, tone, icon: 'time-outline' };
}
