import { ConfirmationSheet } from '../../../components/ui';
import { ROLE_LABELS } from '../../../domain/labels';
import type { Member } from '../../../generated/zod.gen';
import { useUpdateMember } from '../useUpdateMember';

export function ReactivateSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const { run, ...updateState } = useUpdateMember(onClose);
  return (
    <ConfirmationSheet
      {...updateState}
      title={`Reactivate ${member.name}?`}
      message={`They can sign in again with their old password. Their role is ${ROLE_LABELS[member.role]}.`}
      confirmLabel="Reactivate"
      onConfirm={() => run({ id: member.id, active: true }, `${member.name} reactivated`)}
      onClose={onClose}
    />
  );
}
