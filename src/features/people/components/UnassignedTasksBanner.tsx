import { Banner } from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import { canBeAssigned } from '../../../domain/operations/taskRules';
import type { Member } from '../../../generated/zod.gen';
import { useAppSelector } from '../../../store/hooks';
import { selectMemberOpenTasks } from '../peopleSelectors';

/** Warns of the open tasks that a member could no longer do after a change. */
export function UnassignedTasksBanner({ changedMember }: { changedMember: Member }) {
  const openTasks = useAppSelector((state) => selectMemberOpenTasks(state, changedMember.id));
  const taskCount = openTasks.filter(({ type }) => !canBeAssigned(changedMember, type)).length;
  if (taskCount === 0) return null;
  return (
    <Banner tone="warning" message={`${formatCount(taskCount, 'open task')} will be unassigned.`} />
  );
}
