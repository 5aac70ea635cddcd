import type { SyncContext } from './SyncContext';
import { conflictDetected } from './syncSlice';
import { rebaseOperations } from '../../domain/operations/rebaseOperations';
import { replayOperations } from '../../domain/operations/replayOperations';
import type { Net } from '../../generated/zod.gen';
import type { OutboxEntry } from '../outbox/OutboxEntry';
import { entriesChanged, selectAcceptedEntries, selectPendingEntries } from '../outbox/outboxSlice';

const getOperation = (entry: OutboxEntry) => entry.operation;

/** Rewrites the pending entries of `currentNet` after a 409, so that they can be sent again. */
export async function resolveConflict(context: SyncContext, currentNet: Net): Promise<void> {
  const { memberId, outboxStorage, dispatch } = context;
  const state = context.getState();
  const pendingEntries = selectPendingEntries(state);
  const acceptedOperations = selectAcceptedEntries(state).map(getOperation);
  const { resentOperations, droppedOperations, hasLostEffect } = rebaseOperations(
    replayOperations(state.cache.records, acceptedOperations, memberId),
    currentNet,
    pendingEntries.map(getOperation),
    memberId,
  );

  const resentOperationsById = new Map(
    resentOperations.map((operation) => [operation.id, operation]),
  );
  const changedEntries = pendingEntries.flatMap((entry): OutboxEntry[] => {
    const operation = resentOperationsById.get(entry.operation.id);
    if (operation) return [{ ...entry, operation }];
    return droppedOperations.includes(entry.operation)
      ? [{ ...entry, errorCode: 'version_conflict' }]
      : [];
  });
  await outboxStorage.saveEntries(changedEntries);
  dispatch(entriesChanged(changedEntries));
  if (hasLostEffect) dispatch(conflictDetected(currentNet));
}
