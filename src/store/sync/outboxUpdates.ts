import type { SyncContext } from './SyncContext';
import { conflictDetected } from './syncSlice';
import { rebaseOperations } from '../../domain/operations/rebaseOperations';
import { replayOperations } from '../../domain/operations/replayOperations';
import { findVersionedNet } from '../../domain/operations/versions';
import type { Net } from '../../generated/zod.gen';
import type { OutboxEntry } from '../outbox/OutboxEntry';
import { entriesChanged, selectAcceptedEntries, selectPendingEntries } from '../outbox/outboxSlice';
import { selectRecords } from '../selectors';

const getOperation = (entry: OutboxEntry) => entry.operation;

export async function saveEntries(
  { outboxStorage, dispatch }: SyncContext,
  entries: readonly OutboxEntry[],
): Promise<void> {
  await outboxStorage.saveEntries(entries);
  dispatch(entriesChanged(entries));
}

/**
 * Moves entries to "Not sent". The later operations on their nets counted them in their versions,
 * which would now conflict with an unchanged net, or match one that another member has changed.
 */
export function storeRejections(
  context: SyncContext,
  rejectedEntries: readonly OutboxEntry[],
): Promise<void> {
  const state = context.getState();
  const records = selectRecords(state);
  const rejectedSequences = new Set(rejectedEntries.map((entry) => entry.sequence));
  const rejectedCountsByNetId = new Map<string, number>();
  const laterEntries: OutboxEntry[] = [];
  for (const entry of selectPendingEntries(state)) {
    const { operation } = entry;
    const netId = findVersionedNet(records, operation)?.id;
    if (netId === undefined || operation.version === undefined) continue;

    const rejectedCount = rejectedCountsByNetId.get(netId) ?? 0;
    if (rejectedSequences.has(entry.sequence)) {
      rejectedCountsByNetId.set(netId, rejectedCount + 1);
    } else if (rejectedCount > 0) {
      const version = Math.max(operation.version - rejectedCount, 1);
      laterEntries.push({ ...entry, operation: { ...operation, version } });
    }
  }
  return saveEntries(context, [...laterEntries, ...rejectedEntries]);
}

/** Rewrites the pending entries of `currentNet` after a 409, so that they can be sent again. */
export async function resolveConflict(context: SyncContext, currentNet: Net): Promise<void> {
  const { memberId, dispatch } = context;
  const state = context.getState();
  const pendingEntries = selectPendingEntries(state);
  // The cause was a rejection in the same batch, and storeRejections has corrected the version.
  if (pendingEntries[0]?.operation.version === currentNet.version) return;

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
  await saveEntries(context, changedEntries);
  if (hasLostEffect) dispatch(conflictDetected(currentNet));
}
