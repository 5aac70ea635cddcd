import { useMemo, useState } from 'react';

import { ExcludedNets } from '../../../components/bulk/ExcludedNets';
import { NetCodesBanner } from '../../../components/bulk/NetCodesBanner';
import { LocationInput } from '../../../components/form/LocationInput';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { useConfirmSaved } from '../../../components/hooks/useConfirmSaved';
import { STATUS_STYLES } from '../../../components/icons';
import { ConfirmationSheet, InputGroup, OptionTile, TwoColumnGrid } from '../../../components/ui';
import {
  createBulkDraft,
  findDefaultWarehouse,
  planBulkAction,
  type BulkAction,
  type BulkRequest,
  type TakeOutStatus,
} from '../../../domain/bulkActions';
import { formatCount } from '../../../domain/format';
import { STATUS_LABELS } from '../../../domain/labels';
import { sortNaturally } from '../../../domain/naturalSort';
import type { Net } from '../../../generated/zod.gen';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { enqueueOperations } from '../../../store/outbox/outboxThunks';
import { selectLocations } from '../../../store/selectors';
import { BULK_ACTION_DISPLAYS } from '../bulkActionDisplays';

const TAKE_OUT_STATUSES: TakeOutStatus[] = ['clean', 'dirty'];

interface BulkActionSheetProps {
  action: BulkAction;
  nets: readonly Net[];
  /** Receives the nets that took the action. */
  onSaved: (nets: Net[]) => void;
  onClose: () => void;
}

/** Undefined until the user has chosen everything that `action` needs. */
function buildRequest(
  action: BulkAction,
  toLocationId: string | undefined,
  toStatus: TakeOutStatus | undefined,
): BulkRequest | undefined {
  if (action === 'wash') return { action };
  if (action === 'take_out') return toStatus === undefined ? undefined : { action, toStatus };
  return toLocationId === undefined ? undefined : { action, toLocationId };
}

export function BulkActionSheet({ action, nets, onSaved, onClose }: BulkActionSheetProps) {
  const dispatch = useAppDispatch();
  const confirmSaved = useConfirmSaved();
  const locations = useAppSelector(selectLocations);
  const [toLocationId, setToLocationId] = useState(() =>
    action === 'store' ? findDefaultWarehouse(nets, locations)?.id : undefined,
  );
  const [toStatus, setToStatus] = useState<TakeOutStatus>();

  const destination = locations.find(({ id }) => id === toLocationId);
  const request = buildRequest(action, destination?.id, toStatus);
  const sortedNets = useMemo(() => sortNaturally(nets, ({ code }) => code), [nets]);
  const plan = planBulkAction(sortedNets, action, destination);
  const { eligibleNets } = plan;
  const hasEligibleNets = eligibleNets.length > 0;
  const { label, pastParticiple, icon } = BULK_ACTION_DISPLAYS[action];
  const countText = formatCount(eligibleNets.length, 'net');

  const save = useAsyncAction(async () => {
    if (!request) return;
    await dispatch(enqueueOperations(eligibleNets.map(({ id }) => createBulkDraft(id, request))));
    confirmSaved(`${countText} ${pastParticiple}`);
    onSaved(eligibleNets);
  });

  return (
    <ConfirmationSheet
      title={`${label} nets`}
      confirmLabel={`${label} ${countText}`}
      isConfirmDisabled={!request || !hasEligibleNets}
      isBusy={save.isBusy}
      errorMessage={save.errorMessage}
      onConfirm={save.run}
      onClose={onClose}
    >
      {/* Move keeps its input, because another destination can make nets eligible. */}
      {(action === 'move' || (action === 'store' && hasEligibleNets)) && (
        <LocationInput
          label={action === 'store' ? 'Warehouse' : 'Move to'}
          // A clean net can be at any kind of location.
          status={action === 'store' ? 'storage' : 'clean'}
          currentSiteId={nets[0]?.siteId}
          value={destination?.id}
          onChange={setToLocationId}
        />
      )}
      {action === 'take_out' && hasEligibleNets && (
        <InputGroup label="Are they clean or dirty?">
          <TwoColumnGrid>
            {TAKE_OUT_STATUSES.map((status) => (
              <OptionTile
                key={status}
                option={{ value: status, label: STATUS_LABELS[status], ...STATUS_STYLES[status] }}
                isSelected={status === toStatus}
                onPress={() => setToStatus(status)}
              />
            ))}
          </TwoColumnGrid>
        </InputGroup>
      )}
      <ExcludedNets plan={plan} pastParticiple={pastParticiple} />
      <NetCodesBanner
        tone="success"
        icon={icon}
        title={`${countText} will be recorded as ${pastParticiple}`}
        nets={eligibleNets}
      />
    </ConfirmationSheet>
  );
}
