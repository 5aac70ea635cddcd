import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import { Banner, EmptyView, KeyValueRow, RowGroup } from '../../../components/ui';
import { formatDateTime } from '../../../domain/format';
import { isOpenTask } from '../../../domain/records/queries';
import {
  findAssignee,
  formatLongDueDate,
  isOpenTaskOf,
  UNASSIGNED_LABEL,
} from '../../../domain/tasks';
import type { Member } from '../../../generated/zod.gen';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector, useSession } from '../../../store/hooks';
import { selectMembersById, selectNet } from '../../../store/selectors';
import { selectTasksById } from '../../../store/taskSelectors';
import { AssigneeActions } from '../components/AssigneeActions';
import { ManagerActions } from '../components/ManagerActions';
import { NetStatusNotice } from '../components/NetStatusNotice';
import { TaskLinks } from '../components/TaskLinks';
import { TaskSummary } from '../components/TaskSummary';

function describeFormerAssignee({ name, active }: Member): string {
  return active ? `${name} now has a role that cannot do it.` : `${name} has been deactivated.`;
}

export function TaskDetailScreen({ navigation, route }: ScreenProps<'TaskDetail'>) {
  const { member, isManager } = useSession();
  const members = useAppSelector(selectMembersById);
  const task = useAppSelector((state) => selectTasksById(state).get(route.params.taskId));
  const net = useAppSelector((state) => task && selectNet(state, task.netId));

  if (!task || !net) {
    return (
      <DetailScreenLayout title="Task">
        <EmptyView
          icon="checkbox-outline"
          tone="neutral"
          title="Task not found"
          message="It is no longer on this phone."
          actions={[{ label: 'Go back', onPress: () => navigation.goBack() }]}
        />
      </DetailScreenLayout>
    );
  }

  const assignee = findAssignee(task, members);
  const formerAssignee = assignee ? undefined : members.get(task.assigneeId);
  return (
    <DetailScreenLayout
      title="Task"
      footer={isOpenTaskOf(task, member) && <AssigneeActions task={task} net={net} />}
    >
      {formerAssignee && (
        <Banner
          tone="warning"
          title="This task needs reassigning"
          message={describeFormerAssignee(formerAssignee)}
        />
      )}
      {isOpenTask(task) && <NetStatusNotice net={net} type={task.type} />}
      <TaskSummary task={task} net={net} assignee={assignee} />
      <TaskLinks task={task} net={net} />
      <RowGroup>
        <KeyValueRow label="Assigned to" value={assignee?.name ?? UNASSIGNED_LABEL} />
        <KeyValueRow label="Due" value={formatLongDueDate(task)} />
        <KeyValueRow label="Created by" value={members.get(task.createdBy)?.name} />
        <KeyValueRow label="Created on" value={formatDateTime(task.createdAt)} />
      </RowGroup>
      {isManager && isOpenTask(task) && <ManagerActions task={task} />}
    </DetailScreenLayout>
  );
}
