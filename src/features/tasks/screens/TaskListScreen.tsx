import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTodayNumber } from '../../../components/hooks/useNow';
import { useSyncRefreshControl } from '../../../components/hooks/useSyncRefreshControl';
import { TaskCard } from '../../../components/tasks/TaskCard';
import {
  CardList,
  ScreenLayout,
  SegmentedTabs,
  ThemedText,
  type HeaderAction,
  type Option,
} from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import { filterTasks, type TaskFilter } from '../../../domain/taskFilter';
import { isOverdueTask } from '../../../domain/tasks';
import type { Task } from '../../../generated/zod.gen';
import type { TabScreenProps } from '../../../navigation/routes';
import { useAppSelector, useSession } from '../../../store/hooks';
import { selectMembersById, selectNetsById } from '../../../store/selectors';
import { selectFinishedTasks, selectOpenTasks } from '../../../store/taskSelectors';
import { theme } from '../../../theme/theme';
import { EmptyTaskList } from '../components/EmptyTaskList';
import { TaskFilterBar } from '../components/TaskFilterBar';

type Segment = 'open' | 'finished';

const SEGMENTS: Option<Segment>[] = [
  { value: 'open', label: 'Open' },
  { value: 'finished', label: 'Finished' },
];

function describeTaskCount(tasks: readonly Task[], todayNumber: number): string {
  const countText = formatCount(tasks.length, 'task');
  const overdueCount = tasks.filter((task) => isOverdueTask(task, todayNumber)).length;
  return overdueCount === 0 ? countText : `${countText} · ${overdueCount} overdue`;
}

export function TaskListScreen({ navigation }: TabScreenProps<'TaskList'>) {
  const { member, isManager } = useSession();
  const todayNumber = useTodayNumber();
  const refreshControl = useSyncRefreshControl();
  const [segment, setSegment] = useState<Segment>('open');
  const [managerFilter, setManagerFilter] = useState<TaskFilter>({});

  const segmentTasks = useAppSelector(segment === 'open' ? selectOpenTasks : selectFinishedTasks);
  const members = useAppSelector(selectMembersById);
  const nets = useAppSelector(selectNetsById);
  const tasks = useMemo(() => {
    const filter = isManager ? managerFilter : { assigneeId: member.id };
    return filterTasks(segmentTasks, filter, { members, nets });
  }, [segmentTasks, isManager, managerFilter, member.id, members, nets]);

  const hasFilterBar = isManager && segmentTasks.length > 0;
  const newTaskAction: HeaderAction = {
    label: 'New task',
    icon: 'add',
    isLabelShown: true,
    onPress: () => navigation.navigate('TaskForm'),
  };
  return (
    <ScreenLayout
      title={isManager ? 'Tasks' : 'My tasks'}
      headerActions={isManager ? [newTaskAction] : []}
      isScrollable={false}
    >
      <View style={styles.segments}>
        <SegmentedTabs options={SEGMENTS} value={segment} onChange={setSegment} />
      </View>
      {hasFilterBar && <TaskFilterBar filter={managerFilter} onChange={setManagerFilter} />}
      <CardList
        // A new key starts each segment and filter at the top of its list.
        key={JSON.stringify([segment, managerFilter])}
        data={tasks}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TaskCard task={item} />}
        refreshControl={refreshControl}
        ListHeaderComponent={
          tasks.length === 0 ? null : (
            <ThemedText font="small" color="textSecondary" style={styles.count}>
              {describeTaskCount(tasks, todayNumber)}
            </ThemedText>
          )
        }
        ListEmptyComponent={
          <EmptyTaskList
            isFinishedList={segment === 'finished'}
            isFiltered={hasFilterBar}
            onClearFilter={() => setManagerFilter({})}
          />
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  segments: {
    paddingHorizontal: theme.space.lg,
    paddingTop: theme.space.md,
    paddingBottom: theme.space.xs,
  },
  count: { paddingTop: theme.space.xs, paddingBottom: theme.space.sm },
});
