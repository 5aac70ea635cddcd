import { NetFactSections } from './NetFactSections';
import { NetMaintenanceSection } from './NetMaintenanceSection';
import { NetManagementSection } from './NetManagementSection';
import { TaskCard } from '../../../components/tasks/TaskCard';
import { SectionHeading } from '../../../components/ui';
import type { Net } from '../../../generated/zod.gen';
import { useAppSelector, useSession } from '../../../store/hooks';
import { selectOpenTasks } from '../../../store/taskSelectors';

export function NetDetails({ net }: { net: Net }) {
  const { isManager } = useSession();
  const tasks = useAppSelector(selectOpenTasks).filter(({ netId }) => netId === net.id);
  return (
    <>
      {tasks.length > 0 && <SectionHeading title="Open tasks" />}
      {tasks.map((task) => (
        <TaskCard key={task.id} task={task} />
      ))}
      <NetMaintenanceSection net={net} />
      <NetFactSections net={net} />
      {isManager && <NetManagementSection net={net} />}
    </>
  );
}
