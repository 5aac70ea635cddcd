import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { useConfirmSaved } from '../../../components/hooks/useConfirmSaved';
import { ConfirmationSheet } from '../../../components/ui';
import { useAppDispatch } from '../../../store/hooks';
import { enqueueOperation } from '../../../store/outbox/outboxThunks';

const MESSAGES = {
  site: 'Its locations are deleted too. History keeps their names. This cannot be undone.',
  location: 'History keeps its name. This cannot be undone.',
};

export interface DeleteTarget {
  recordType: 'site' | 'location';
  id: string;
  name: string;
}

interface DeleteSheetProps {
  target: DeleteTarget;
  /** Called after `onClose`. */
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteSheet({ target, onDeleted, onClose }: DeleteSheetProps) {
  const { recordType, id, name } = target;
  const dispatch = useAppDispatch();
  const confirmSaved = useConfirmSaved();
  const deletion = useAsyncAction(async () => {
    await dispatch(enqueueOperation({ op: `${recordType}.delete`, payload: { id } }));
    confirmSaved(`${name} deleted`);
    onClose();
    onDeleted?.();
  });
  return (
    <ConfirmationSheet
      title={`Delete ${name}?`}
      message={MESSAGES[recordType]}
      confirmLabel="Delete"
      isDestructive
      isBusy={deletion.isBusy}
      errorMessage={deletion.errorMessage}
      onConfirm={deletion.run}
      onClose={onClose}
    />
  );
}
