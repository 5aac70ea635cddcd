import { useState } from 'react';

import { RoleOptions } from './RoleOptions';
import { UnassignedTasksBanner } from './UnassignedTasksBanner';
import { ConfirmationSheet } from '../../../components/ui';
import { ROLE_LABELS } from '../../../domain/labels';
import type { Member } from '../../../generated/zod.gen';
import { useSession } from '../../../store/hooks';
import { useUpdateMember } from '../useUpdateMember';

export function ChangeRoleSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const isOwnAccount = useSession().member.id === member.id;
  const [role, setRole] = useState(member.role);
  const { run, ...updateState } = useUpdateMember(onClose);

  const demotionWarning = isOwnAccount
    ? 'In another role you cannot manage people, so you cannot undo this. Invitations you sent are revoked.'
    : 'If they stop being a site manager, the invitations they sent are revoked.';
  return (
    <ConfirmationSheet
      {...updateState}
      title="Change role"
      message={member.role === 'manager' ? demotionWarning : undefined}
      confirmLabel="Save role"
      isConfirmDisabled={role === member.role}
      onConfirm={() => run({ id: member.id, role }, `Role changed to ${ROLE_LABELS[role]}`)}
      onClose={onClose}
    >
      <RoleOptions value={role} onChange={setRole} />
      {member.active && <UnassignedTasksBanner changedMember={{ ...member, role }} />}
    </ConfirmationSheet>
  );
}
