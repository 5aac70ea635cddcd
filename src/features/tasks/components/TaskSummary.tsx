import { useTaskBadges } from '../../../components/tasks/useTaskBadges';
import { BadgeList, Card, ThemedText } from '../../../components/ui';
import { EVENT_TYPE_LABELS } from '../../../domain/labels';
import { isOpenTask } from '../../../domain/records/queries';
import { formatTaskTitle } from '../../../domain/tasks';
import type { Member, Net, Task } from '../../../generated/zod.gen';
import { useSession } from '../../../store/hooks';

interface TaskSummaryProps {
  task: Task;
  net: Net;
  assignee: Member | undefined;
}

export function TaskSummary({ task, net, assignee }: TaskSummaryProps) {
  const { member } = useSession();
  const { statusBadge, flagBadges } = useTaskBadges(task, net);
  const eventName = EVENT_TYPE_LABELS[task.type].toLowerCase();
  return (
    <Card>
      <ThemedText role="heading" font="heading2">
        {formatTaskTitle(task, net)}
      </ThemedText>
      <BadgeList badges={[statusBadge, ...flagBadges]} />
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
