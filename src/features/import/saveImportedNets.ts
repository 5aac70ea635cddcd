import { createImportDrafts } from '../../domain/import/createImportDrafts';
import type { PlannedNet } from '../../domain/import/planImport';
import type { AppThunk } from '../../store/createStore';
import { enqueueOperations } from '../../store/outbox/outboxThunks';
import { selectRecords } from '../../store/selectors';

const NETS_PER_SLICE = 250;

interface SaveOptions {
  /** Stops the import after the current slice. */
  signal: AbortSignal;
  onSliceSaved: (netIds: string[]) => void;
}

/** Lets the app render and handle touches, which awaiting a resolved promise does not. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Puts `nets` in the outbox, skipping those that exist. A slice is stored whole or not at all. */
export function saveImportedNets(
  nets: readonly PlannedNet[],
  { signal, onSliceSaved }: SaveOptions,
): AppThunk {
  return async (dispatch, getState, { services }) => {
    for (let index = 0; index < nets.length; index += NETS_PER_SLICE) {
      await yieldToEventLoop();
      if (signal.aborted) return;
      const slice = nets.slice(index, index + NETS_PER_SLICE);
      const drafts = createImportDrafts(slice, selectRecords(getState()), services.createId);
      if (drafts.length === 0) continue;
      const operations = await dispatch(enqueueOperations(drafts));
      const netOperations = operations.filter(({ op }) => op === 'net.create');
      onSliceSaved(netOperations.map(({ payload }) => payload.id));
    }
  };
}
