import { EmptyView } from '../../../components/ui';
import { canBeAssigned } from '../../../domain/operations/taskRules';
import { zTaskType } from '../../../generated/zod.gen';
import { useAppNavigation } from '../../../navigation/routes';
import { useSession } from '../../../store/hooks';

interface EmptyTaskListProps {
  isFinishedList: boolean;
  isFiltered: boolean;
  onClearFilter: () => void;
}

export function EmptyTaskList({ isFinishedList, isFiltered, onClearFilter }: EmptyTaskListProps) {
  const navigation = useAppNavigation();
  const { member, isManager } = useSession();
  if (isFiltered) {
    return (
      <EmptyView
        icon="filter-outline"
        title="No tasks match"
        message="Change the filters, or clear them to see everyone's tasks."
        actions={[{ label: 'Clear filters', onPress: onClearFilter }]}
      />
    );
  }
  if (isFinishedList) {
    return (
      <EmptyView
        icon="checkmark-done-outline"
        title="No finished tasks"
        message="Done and cancelled tasks are kept here."
      />
    );
  }
  const canHaveTasks = zTaskType.options.some((type) => canBeAssigned(member, type));
  return isManager ? (
    <EmptyView
      icon="checkbox-outline"
      title="No open tasks"
      message="Give a wash or an inspection to someone on the crew."
      actions={[
        { label: 'Assign a task', icon: 'add', onPress: () => navigation.navigate('TaskForm') },
      ]}
    />
  ) : (
    <EmptyView
      icon="checkbox-outline"
      title="No open tasks"
      message={
        canHaveTasks
          ? 'When a site manager gives you a task, it appears here.'
          : 'Tasks are washes and inspections, so they go to workshop staff and divers.'
      }
    />
  );
}
