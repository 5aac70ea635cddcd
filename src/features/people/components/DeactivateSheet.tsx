import { Banner, ConfirmationSheet } from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import type { Member } from '../../../generated/zod.gen';
import { useAppSelector, useSession } from '../../../store/hooks';
import { selectOpenTaskCount } from '../peopleSelectors';
import { useUpdateMember } from '../useUpdateMember';

export function DeactivateSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const isOwnAccount = useSession().member.id === member.id;
  const openTaskCount = useAppSelector((state) => selectOpenTaskCount(state, member.id));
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
      {openTaskCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(openTaskCount, 'open task')} will be unassigned.`}
        />
      )}
      {member.role === 'manager' && (
        <Banner tone="warning" message="Invitations sent from this account will be revoked." />
      )}
    </ConfirmationSheet>
  );
}
