import { useState } from 'react';

import { getErrorMessage } from '../../../components/errorMessages';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { useConfirmSaved } from '../../../components/hooks/useConfirmSaved';
import { ConfirmationSheet } from '../../../components/ui';
import type { Net } from '../../../generated/zod.gen';
import { useAppDispatch } from '../../../store/hooks';
import { checkOperation, enqueueOperation } from '../../../store/outbox/outboxThunks';

export type NetOperationName = 'net.archive' | 'net.restore' | 'net.unlink_tag';

function getSheetContent(op: NetOperationName, code: string) {
  switch (op) {
    case 'net.archive':
      return {
        title: `Archive ${code}?`,
        message:
          'It leaves the lists, and its open tasks are cancelled. Its history stays in reports, and you can restore it later.',
        confirmLabel: 'Archive',
        isDestructive: true,
        confirmation: `${code} archived`,
      };
    case 'net.restore':
      return {
        title: `Restore ${code}?`,
        message: 'It returns to the lists, and its tests and treatments fall due again.',
        confirmLabel: 'Restore',
        confirmation: `${code} restored`,
      };
    case 'net.unlink_tag':
      return {
        title: `Unlink the tag from ${code}?`,
        message: 'The tag will no longer open this net, and can be linked to another one.',
        confirmLabel: 'Unlink',
        isDestructive: true,
        confirmation: 'Tag unlinked',
      };
  }
}

interface NetOperationSheetProps {
  net: Net;
  op: NetOperationName;
  onClose: () => void;
}

/** Confirms a manager's operation whose only input is the net. */
export function NetOperationSheet({ net, op, onClose }: NetOperationSheetProps) {
  const dispatch = useAppDispatch();
  const confirmSaved = useConfirmSaved();
  const { confirmation, ...content } = getSheetContent(op, net.code);
  const draft = { op, payload: { id: net.id } };
  // Checked once, on opening: after the save, the same draft would be refused.
  const [ruleError] = useState(() => dispatch(checkOperation(draft)));

  const save = useAsyncAction(async () => {
    await dispatch(enqueueOperation(draft));
    confirmSaved(confirmation);
    onClose();
  });

  return (
    <ConfirmationSheet
      {...content}
      isConfirmDisabled={ruleError !== undefined}
      isBusy={save.isBusy}
      errorMessage={ruleError ? getErrorMessage(ruleError) : save.errorMessage}
      onConfirm={save.run}
      onClose={onClose}
    />
  );
}
