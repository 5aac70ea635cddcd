import { useState } from 'react';

import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import { MemberSummary } from '../../../components/members/MemberSummary';
import { PENDING_BADGE } from '../../../components/pendingBadge';
import {
  Badge,
  BadgeRow,
  Banner,
  Button,
  EmptyView,
  KeyValueRow,
  RowGroup,
} from '../../../components/ui';
import { ROLE_LABELS } from '../../../domain/labels';
import { isLastActiveManager } from '../../../domain/operations/memberRules';
import { isOpenTaskOf } from '../../../domain/tasks';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectPendingRecordIds } from '../../../store/outbox/outboxSlice';
import { selectMembersById } from '../../../store/selectors';
import { ChangeRoleSheet } from '../components/ChangeRoleSheet';
import { DeactivateSheet } from '../components/DeactivateSheet';
import { ReactivateSheet } from '../components/ReactivateSheet';
import { selectMemberOpenTasks } from '../peopleSelectors';

export function MemberDetailScreen({ route, navigation }: ScreenProps<'MemberDetail'>) {
  const { memberId } = route.params;
  const membersById = useAppSelector(selectMembersById);
  const openTasks = useAppSelector((state) => selectMemberOpenTasks(state, memberId));
  const isPending = useAppSelector((state) => selectPendingRecordIds(state).has(memberId));
  const [openSheet, setOpenSheet] = useState<'role' | 'deactivate' | 'reactivate'>();
  const closeSheet = () => setOpenSheet(undefined);

  const member = membersById.get(memberId);
  if (!member) {
    return (
      <DetailScreenLayout title="Member">
        <EmptyView
          icon="person-outline"
          title="Member not found"
          tone="neutral"
          message="This person is not in your organisation."
          actions={[{ label: 'Show everyone', onPress: () => navigation.popTo('People') }]}
        />
      </DetailScreenLayout>
    );
  }

  const isLastManager = isLastActiveManager(membersById, member);
  const assignedCount = openTasks.filter((task) => isOpenTaskOf(task, member)).length;
  const unassignedCount = openTasks.length - assignedCount;
  return (
    <DetailScreenLayout title="Member">
      <RowGroup>
        <MemberSummary member={member} />
        <KeyValueRow label="Role" value={ROLE_LABELS[member.role]} />
        <KeyValueRow label="Account">
          <BadgeRow>
            {isPending && <Badge {...PENDING_BADGE} />}
            {member.active ? (
              <Badge label="Active" tone="success" icon="checkmark-circle-outline" />
            ) : (
              <Badge label="Deactivated" tone="neutral" icon="ban-outline" />
            )}
          </BadgeRow>
        </KeyValueRow>
        {member.active && <KeyValueRow label="Open tasks" value={String(assignedCount)} />}
        {unassignedCount > 0 && (
          <KeyValueRow label="Tasks to reassign" value={String(unassignedCount)} />
        )}
      </RowGroup>
      {isLastManager && (
        <Banner
          tone="info"
          title="You are the only site manager"
          message="Make someone else a site manager before you change your role or deactivate your account."
        />
      )}
      <Button
        label="Change role"
        icon="swap-horizontal-outline"
        variant="secondary"
        isDisabled={isLastManager}
        onPress={() => setOpenSheet('role')}
      />
      {member.active ? (
        <Button
          label="Deactivate account"
          icon="ban-outline"
          variant="dangerSecondary"
          isDisabled={isLastManager}
          onPress={() => setOpenSheet('deactivate')}
        />
      ) : (
        <Button
          label="Reactivate account"
          icon="refresh-outline"
          onPress={() => setOpenSheet('reactivate')}
        />
      )}
      {openSheet === 'role' && <ChangeRoleSheet member={member} onClose={closeSheet} />}
      {openSheet === 'deactivate' && <DeactivateSheet member={member} onClose={closeSheet} />}
      {openSheet === 'reactivate' && <ReactivateSheet member={member} onClose={closeSheet} />}
    </DetailScreenLayout>
  );
}
