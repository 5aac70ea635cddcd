import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTaskStatusBadge, getTaskUrgencyBadge } from './taskBadges';
import { isOpenTask } from '../../domain/records/queries';
import {
  describeDueDate,
  findAssignee,
  formatTaskTitle,
  isBlockedByNetStatus,
  isOpenTaskOf,
  TASK_LOG_LABELS,
  UNASSIGNED_LABEL,
} from '../../domain/tasks';
import type { Net, Task, TaskType } from '../../generated/zod.gen';
import { useAppSelector, useSession } from '../../store/hooks';
import { selectMembersById, selectNet } from '../../store/selectors';
import { theme } from '../../theme/theme';
import { useTodayNumber } from '../hooks/useNow';
import { EVENT_TYPE_ICONS, STATUS_STYLES } from '../icons';
import { useNetLocation } from '../nets/useNetLocation';
import {
  Badge,
  BadgeRow,
  Button,
  cardStyles,
  IconCircle,
  ThemedText,
  TouchTarget,
  type BadgeProps,
} from '../ui';

// Shared components do not import the navigation module, so the two routes are declared here.
type TaskCardNavigation = NavigationProp<{
  TaskDetail: { taskId: string };
  LogEvent: { netId: string; type: TaskType };
}>;

const UNASSIGNED_BADGE: BadgeProps = {
  label: UNASSIGNED_LABEL,
  tone: 'warning',
  icon: 'person-outline',
};

const BLOCKED_BADGE: BadgeProps = { label: 'Net still deployed', ...STATUS_STYLES.deployed };

export const TaskCard = memo(function TaskCard({ task }: { task: Task }) {
  const net = useAppSelector((state) => selectNet(state, task.netId));
  return net && <TaskCardContent task={task} net={net} />;
});

function TaskCardContent({ task, net }: { task: Task; net: Net }) {
  const navigation = useNavigation<TaskCardNavigation>();
  const { member } = useSession();
  const todayNumber = useTodayNumber();
  const { locationText } = useNetLocation(net);
  const assignee = useAppSelector((state) => findAssignee(task, selectMembersById(state)));

  const title = formatTaskTitle(task, net);
  const assignmentText = [describeDueDate(task), assignee?.name].filter(Boolean).join(' · ');
  const isBlocked = isOpenTask(task) && isBlockedByNetStatus(task.type, net);
  const badges = [
    getTaskUrgencyBadge(task, todayNumber),
    task.status === 'open' ? undefined : getTaskStatusBadge(task),
    assignee ? undefined : UNASSIGNED_BADGE,
    isBlocked ? BLOCKED_BADGE : undefined,
  ].filter((badge) => badge !== undefined);

  return (
    <View style={cardStyles.surface}>
      <TouchTarget
        label={[title, locationText, assignmentText, ...badges.map(({ label }) => label)].join(
          ', ',
        )}
        onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        style={styles.summary}
      >
        <IconCircle icon={EVENT_TYPE_ICONS[task.type]} />
        <View style={styles.content}>
          <View>
            <ThemedText font="bodyBold">{title}</ThemedText>
            <ThemedText font="small" color="textSecondary">
              {locationText}
            </ThemedText>
            <ThemedText font="small" color="textSecondary">
              {assignmentText}
            </ThemedText>
          </View>
          {badges.length > 0 && (
            <BadgeRow>
              {badges.map((badge) => (
                <Badge key={badge.label} {...badge} />
              ))}
            </BadgeRow>
          )}
        </View>
      </TouchTarget>
      {isOpenTaskOf(task, member) && !isBlocked && (
        <View style={styles.action}>
          <Button
            label={TASK_LOG_LABELS[task.type]}
            accessibilityLabel={`${TASK_LOG_LABELS[task.type]}: ${net.code}`}
            icon="create-outline"
            variant="text"
            onPress={() => navigation.navigate('LogEvent', { netId: net.id, type: task.type })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    gap: theme.space.md,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.md,
  },
  content: { flex: 1, gap: theme.space.sm },
  action: { borderTopWidth: 1, borderTopColor: theme.color.cardBorder },
});
