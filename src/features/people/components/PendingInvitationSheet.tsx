import { useState } from 'react';

import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { useConfirmSaved } from '../../../components/hooks/useConfirmSaved';
import { useNow } from '../../../components/hooks/useNow';
import { Banner, Button, KeyValueRow, RowGroup, Sheet, ThemedText } from '../../../components/ui';
import { formatDateTime } from '../../../domain/format';
import { isInvitationExpired } from '../../../domain/invitations';
import { ROLE_LABELS } from '../../../domain/labels';
import type { Invitation } from '../../../generated/zod.gen';
import { useAppDispatch } from '../../../store/hooks';
import { revokeInvitation, sendInvitation } from '../../../store/session/accountThunks';

type InvitationAction = 'resend' | 'revoke';

interface PendingInvitationSheetProps {
  invitation: Invitation;
  onClose: () => void;
}

export function PendingInvitationSheet({ invitation, onClose }: PendingInvitationSheetProps) {
  const { id, email, role, expiresAt } = invitation;
  const dispatch = useAppDispatch();
  const confirmSaved = useConfirmSaved();
  const isExpired = isInvitationExpired(invitation, useNow());
  const [lastAction, setLastAction] = useState<InvitationAction>();

  // One action for both buttons, so that a resend and a revoke never run together.
  const { run, isBusy, errorMessage } = useAsyncAction(async (action: InvitationAction) => {
    setLastAction(action);
    if (action === 'resend') {
      await dispatch(sendInvitation({ email, role }));
      confirmSaved('Invitation sent again');
    } else {
      await dispatch(revokeInvitation(id));
      confirmSaved('Invitation revoked');
    }
    onClose();
  });

  const footer = (
    <>
      {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
      <Button
        label="Resend"
        isLarge
        isBusy={isBusy && lastAction === 'resend'}
        onPress={() => run('resend')}
      />
      <Button
        label="Revoke"
        variant="dangerSecondary"
        isBusy={isBusy && lastAction === 'revoke'}
        onPress={() => run('revoke')}
      />
    </>
  );
  return (
    <Sheet title="Invitation" footer={footer} onClose={onClose}>
      <ThemedText color="textSecondary">
        Sent to <ThemedText font="bodyBold">{email}</ThemedText>
      </ThemedText>
      <RowGroup>
        <KeyValueRow label="Role" value={ROLE_LABELS[role]} />
        <KeyValueRow label={isExpired ? 'Expired' : 'Expires'} value={formatDateTime(expiresAt)} />
      </RowGroup>
      <ThemedText font="small" color="textSecondary">
        Resending replaces the code with a new one. Revoking stops the code from working.
      </ThemedText>
    </Sheet>
  );
}
