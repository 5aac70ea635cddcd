import { UnassignedTasksBanner } from './UnassignedTasksBanner';
import { Banner, ConfirmationSheet } from '../../../components/ui';
import type { Member } from '../../../generated/zod.gen';
import { useAppSelector, useSession } from '../../../store/hooks';
import { selectOpenShifts } from '../../../store/shifts/shiftSelectors';
import { useUpdateMember } from '../useUpdateMember';

export function DeactivateSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const isOwnAccount = useSession().member.id === member.id;
  const isClockedIn = useAppSelector(selectOpenShifts).some(
    ({ memberId }) => memberId === member.id,
  );
  const { run, ...updateState } = useUpdateMember(onClose);

  return (
    <ConfirmationSheet
      {...updateState}
      title={isOwnAccount ? 'Deactivate your own account?' : `Deactivate ${member.name}?`}
      message={
        isOwnAccount
          ? 'You are signed out, and only another site manager can reactivate you. Your name stays in the history.'
          : 'They are signed out, and cannot sign in or send work until you reactivate them. Their name stays in the history.'
      }
      confirmLabel="Deactivate"
      isDestructive
      onConfirm={() => run({ id: member.id, active: false }, `${member.name} deactivated`)}
      onClose={onClose}
    >
      <UnassignedTasksBanner changedMember={{ ...member, active: false }} />
      {isClockedIn && (
        <Banner
          tone="warning"
          title="Still clocked in"
          message="Deactivating does not end the shift. Set its finish in Time clock."
        />
      )}
      {member.role === 'manager' && (
        <Banner tone="warning" message="Invitations sent from this account will be revoked." />
      )}
    </ConfirmationSheet>
  );
}
