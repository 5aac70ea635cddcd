import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTaskBadges } from './useTaskBadges';
import {
  describeDueDate,
  findAssignee,
  formatTaskTitle,
  isBlockedByNetStatus,
  isOpenTaskOf,
  TASK_LOG_LABELS,
} from '../../domain/tasks';
import type { Net, Task, TaskType } from '../../generated/zod.gen';
import { useAppSelector, useSession } from '../../store/hooks';
import { selectMembersById, selectNet } from '../../store/selectors';
import { theme } from '../../theme/theme';
import { EVENT_TYPE_ICONS } from '../icons';
import { useNetLocation } from '../nets/useNetLocation';
import { BadgeList, Button, cardStyles, IconCircle, ThemedText, TouchTarget } from '../ui';

// Shared components do not import the navigation module, so the two routes are declared here.
type TaskCardNavigation = NavigationProp<{
  TaskDetail: { taskId: string };
  LogEvent: { netId: string; type: TaskType };
}>;

export const TaskCard = memo(function TaskCard({ task }: { task: Task }) {
  const net = useAppSelector((state) => selectNet(state, task.netId));
  return net && <TaskCardContent task={task} net={net} />;
});

function TaskCardContent({ task, net }: { task: Task; net: Net }) {
  const navigation = useNavigation<TaskCardNavigation>();
  const { member } = useSession();
  const { locationText } = useNetLocation(net);
  const assignee = useAppSelector((state) => findAssignee(task, selectMembersById(state)));
  const { statusBadge, flagBadges } = useTaskBadges(task, net);

  const title = formatTaskTitle(task, net);
  const assigneeName = assignee?.id === member.id ? undefined : assignee?.name;
  const assignmentText = [describeDueDate(task), assigneeName].filter(Boolean).join(' · ');
  const badges = task.status === 'open' ? flagBadges : [statusBadge, ...flagBadges];
  const isOwnOpenTask = isOpenTaskOf(task, member);
  // The log button skips the Task screen, so its user reads the note here.
  const note = isOwnOpenTask ? task.note : undefined;
  const texts = [title, locationText, assignmentText, note, ...badges.map(({ label }) => label)];

  return (
    <View style={cardStyles.surface}>
      <TouchTarget
        label={texts.filter(Boolean).join(', ')}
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
          {note !== undefined && (
            <ThemedText font="small" numberOfLines={2}>
              {note}
            </ThemedText>
          )}
          <BadgeList badges={badges} />
        </View>
      </TouchTarget>
      {isOwnOpenTask && !isBlockedByNetStatus(task.type, net) && (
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
