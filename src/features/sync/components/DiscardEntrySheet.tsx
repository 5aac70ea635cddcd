import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { OperationCard } from '../../../components/outbox/OperationCard';
import { ConfirmationSheet, useToast } from '../../../components/ui';
import { useAppDispatch } from '../../../store/hooks';
import type { OutboxEntry } from '../../../store/outbox/OutboxEntry';
import { discardEntry } from '../../../store/outbox/outboxThunks';

export function DiscardEntrySheet({ entry, onClose }: { entry: OutboxEntry; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { run, ...discardState } = useAsyncAction(async () => {
    await dispatch(discardEntry(entry));
    showToast('Change discarded');
    onClose();
  });

  return (
    <ConfirmationSheet
      {...discardState}
      title="Discard this change?"
      message="This phone has the only copy, so you cannot get it back."
      confirmLabel="Discard change"
      cancelLabel="Keep it"
      isDestructive
      onConfirm={run}
      onClose={onClose}
    >
      <OperationCard operation={entry.operation} />
    </ConfirmationSheet>
  );
}
