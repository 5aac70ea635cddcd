import { useTodayNumber } from '../../../components/hooks/useNow';
import { PENDING_BADGE } from '../../../components/pendingBadge';
import { getTaskStatusBadge, getTaskUrgencyBadge } from '../../../components/tasks/taskBadges';
import { Badge, BadgeRow, Card, ThemedText } from '../../../components/ui';
import { EVENT_TYPE_LABELS } from '../../../domain/labels';
import { isOpenTask } from '../../../domain/records/queries';
import { formatTaskTitle } from '../../../domain/tasks';
import type { Member, Net, Task } from '../../../generated/zod.gen';
import { useAppSelector, useSession } from '../../../store/hooks';
import { selectPendingRecordIds } from '../../../store/outbox/outboxSlice';

interface TaskSummaryProps {
  task: Task;
  net: Net;
  assignee: Member | undefined;
}

export function TaskSummary({ task, net, assignee }: TaskSummaryProps) {
  const { member } = useSession();
  const urgencyBadge = getTaskUrgencyBadge(task, useTodayNumber());
  const isPending = useAppSelector(selectPendingRecordIds).has(task.doneEventId ?? task.id);
  const eventName = EVENT_TYPE_LABELS[task.type].toLowerCase();
  return (
    <Card>
      <ThemedText role="heading" font="heading2">
        {formatTaskTitle(task, net)}
      </ThemedText>
      <BadgeRow>
        <Badge {...getTaskStatusBadge(task)} />
        {urgencyBadge && <Badge {...urgencyBadge} />}
        {isPending && <Badge {...PENDING_BADGE} />}
      </BadgeRow>
      {task.note !== undefined && <ThemedText>{task.note}</ThemedText>}
      {isOpenTask(task) && assignee && (
        <ThemedText font="small" color="textSecondary">
          {assignee.id === member.id
            ? `Log the ${eventName} to complete this task.`
            : `This task is done once ${assignee.name} logs the ${eventName}.`}
        </ThemedText>
      )}
    </Card>
  );
}
