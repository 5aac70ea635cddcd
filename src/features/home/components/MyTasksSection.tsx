import { TaskCard } from '../../../components/tasks/TaskCard';
import { SectionHeading, ThemedText } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectMyOpenTasks } from '../../../store/taskSelectors';

const MAX_TASK_COUNT = 3;

export function MyTasksSection() {
  const navigation = useAppNavigation();
  const tasks = useAppSelector(selectMyOpenTasks);
  if (tasks.length === 0) {
    return (
      <>
        <SectionHeading title="My tasks" />
        <ThemedText color="textSecondary">Nothing is assigned to you.</ThemedText>
      </>
    );
  }

  const openList = () => navigation.popTo('Tabs', { screen: 'TaskList' });
  return (
    <>
      <SectionHeading
        title={`My tasks (${tasks.length})`}
        action={{ label: 'See all', onPress: openList }}
      />
      {tasks.slice(0, MAX_TASK_COUNT).map((task) => (
        <TaskCard key={task.id} task={task} />
      ))}
    </>
  );
}
