import { ExcludedNets } from '../../../components/bulk/ExcludedNets';
import { NetCodesBanner } from '../../../components/bulk/NetCodesBanner';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { useConfirmSaved } from '../../../components/hooks/useConfirmSaved';
import { EVENT_TYPE_ICONS } from '../../../components/icons';
import { ConfirmationSheet } from '../../../components/ui';
import { createBulkDraft, planBulkAction } from '../../../domain/bulkActions';
import { formatCount } from '../../../domain/format';
import type { StockTakeResult } from '../../../domain/stockTake';
import type { SiteLocation } from '../../../generated/zod.gen';
import { useAppDispatch } from '../../../store/hooks';
import { enqueueOperations } from '../../../store/outbox/outboxThunks';

interface FinishStockTakeSheetProps {
  location: SiteLocation;
  result: StockTakeResult;
  onFinished: () => void;
  onClose: () => void;
}

export function FinishStockTakeSheet({
  location,
  result: { found, missing, elsewhere },
  onFinished,
  onClose,
}: FinishStockTakeSheetProps) {
  const dispatch = useAppDispatch();
  const confirmSaved = useConfirmSaved();
  const plan = planBulkAction(elsewhere, 'move', location);
  const hasMoves = plan.eligibleNets.length > 0;
  const moveCountText = formatCount(plan.eligibleNets.length, 'net');
  const recordedCountText = formatCount(found.length + missing.length, 'net');

  const finish = useAsyncAction(async () => {
    const drafts = plan.eligibleNets.map(({ id }) =>
      createBulkDraft(id, { action: 'move', toLocationId: location.id }),
    );
    if (hasMoves) await dispatch(enqueueOperations(drafts));
    confirmSaved(hasMoves ? `${moveCountText} moved to ${location.name}` : 'Stock-take finished');
    onFinished();
  });

  return (
    <ConfirmationSheet
      title="Finish the stock-take?"
      message={`You found ${found.length} of ${recordedCountText} recorded at ${location.name}.`}
      confirmLabel={hasMoves ? `Move ${moveCountText} here` : 'Finish'}
      cancelLabel="Keep scanning"
      isBusy={finish.isBusy}
      errorMessage={finish.errorMessage}
      onConfirm={finish.run}
      onClose={onClose}
    >
      <NetCodesBanner
        tone="info"
        icon={EVENT_TYPE_ICONS.move}
        title={`${moveCountText} recorded elsewhere will move here`}
        nets={plan.eligibleNets}
      />
      <NetCodesBanner
        tone="neutral"
        icon="help-circle-outline"
        title={`${formatCount(missing.length, 'missing net')} will stay recorded here`}
        nets={missing}
      />
      <ExcludedNets plan={plan} pastParticiple="moved" />
    </ConfirmationSheet>
  );
}
