import { useState } from 'react';

import { RemainingNetsBanner } from './RemainingNetsBanner';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { useConfirmSaved } from '../../../components/hooks/useConfirmSaved';
import { selectNetCounts } from '../../../components/sites/selectNetCounts';
import { Button, ConfirmationSheet } from '../../../components/ui';
import type { NetFilter } from '../../../domain/netFilter';
import { describeRequiredMove } from '../../../domain/siteContents';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { enqueueOperation } from '../../../store/outbox/outboxThunks';

const CONFIRMATION_MESSAGES = {
  site: 'Its locations are deleted too. History keeps their names. This cannot be undone.',
  location: 'History keeps its name. This cannot be undone.',
};

interface DeleteControlProps {
  recordType: 'site' | 'location';
  record: { id: string; name: string };
  /** Closes the sheet that holds this control. */
  onClose: () => void;
  onDeleted?: () => void;
}

/** A Delete button, or the reason why nets prevent the delete. */
export function DeleteControl({
  recordType,
  record: { id, name },
  onClose,
  onDeleted,
}: DeleteControlProps) {
  const dispatch = useAppDispatch();
  const confirmSaved = useConfirmSaved();
  const netCounts = useAppSelector((state) => selectNetCounts(state).get(id));
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAsyncAction(async () => {
    await dispatch(enqueueOperation({ op: `${recordType}.delete`, payload: { id } }));
    confirmSaved(`${name} deleted`);
    onClose();
    onDeleted?.();
  });

  if (netCounts) {
    const filter: NetFilter = {
      ...(recordType === 'site' ? { siteId: id } : { locationId: id }),
      ...(netCounts.activeCount === 0 && { isArchived: true }),
    };
    const message = describeRequiredMove(recordType, netCounts);
    return <RemainingNetsBanner message={message} filter={filter} onClose={onClose} />;
  }

  return (
    <>
      <Button
        label={`Delete ${recordType}`}
        icon="trash-outline"
        variant="dangerSecondary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={`Delete ${name}?`}
          message={CONFIRMATION_MESSAGES[recordType]}
          confirmLabel="Delete"
          isDestructive
          isBusy={deletion.isBusy}
          errorMessage={deletion.errorMessage}
          onConfirm={deletion.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
