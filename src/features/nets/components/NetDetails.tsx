import { NetFactSections } from './NetFactSections';
import { NetMaintenanceSection } from './NetMaintenanceSection';
import { NetManagementSection } from './NetManagementSection';
import { TaskCard } from '../../../components/tasks/TaskCard';
import { LinkRow, RowGroup, SectionHeading } from '../../../components/ui';
import type { Net } from '../../../generated/zod.gen';
import { useAppNavigation } from '../../../navigation/routes';
import { useAppSelector, useSession } from '../../../store/hooks';
import { selectOpenTasks } from '../../../store/taskSelectors';

export function NetDetails({ net }: { net: Net }) {
  const navigation = useAppNavigation();
  const { isManager } = useSession();
  const tasks = useAppSelector(selectOpenTasks).filter(({ netId }) => netId === net.id);
  return (
    <>
      {isManager && !net.archived && net.tagUid === undefined && (
        <RowGroup>
          <LinkRow
            icon="pricetag-outline"
            title="Link to existing net"
            subtitle={`No tag yet. Scan one for ${net.code}.`}
            onPress={() => navigation.navigate('LinkTag', { netId: net.id })}
          />
        </RowGroup>
      )}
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
