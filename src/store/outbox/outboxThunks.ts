import type { OutboxEntry } from './OutboxEntry';
import {
  entriesChanged,
  entriesRetried,
  entryDiscarded,
  selectRejectedEntries,
} from './outboxSlice';
import { buildOperations, type OperationDraft } from '../../domain/operations/drafts';
import { RuleError } from '../../domain/operations/RuleError';
import { toTimestamp } from '../../domain/timestamps';
import type { Operation } from '../../generated/zod.gen';
import { correctDeviceTime } from '../cache/SyncTime';
import type { AppThunk } from '../createStore';
import { selectRecords } from '../selectors';
import { requireSession } from '../session/MemberSession';

function buildMemberOperations(drafts: readonly OperationDraft[]): AppThunk<Operation[]> {
  return (_dispatch, getState, extra) => {
    const { clock, createId } = extra.services;
    const now = toTimestamp(correctDeviceTime(clock.getTime(), getState().cache.syncTime));
    const { memberId } = requireSession(extra).credentials;
    return buildOperations(selectRecords(getState()), drafts, { memberId, now, createId });
  };
}

/**
 * The one way to change records. Resolves once the operations are in storage, and only then may a
 * screen confirm them. Rejects with a RuleError or a StorageError, and then queues none of them.
 */
export function enqueueOperations(
  drafts: readonly OperationDraft[],
): AppThunk<Promise<Operation[]>> {
  return async (dispatch, _getState, extra) => {
    const { outboxQueue, outboxStorage, syncLoop } = requireSession(extra);
    return outboxQueue.run(async () => {
      const operations = dispatch(buildMemberOperations(drafts));
      const entries = operations.map((operation) => ({
        sequence: outboxStorage.allocateSequence(),
        operation,
        attempts: 0,
      }));
      await outboxStorage.addEntries(entries);
      dispatch(entriesChanged(entries));
      void syncLoop.requestSync();
      return operations;
    });
  };
}

export function enqueueOperation(draft: OperationDraft): AppThunk {
  return async (dispatch) => {
    await dispatch(enqueueOperations([draft]));
  };
}

/** Returns the rule that would refuse `draft` now, without queueing anything. */
export function checkOperation(draft: OperationDraft): AppThunk<RuleError | undefined> {
  return (dispatch) => {
    try {
      dispatch(buildMemberOperations([draft]));
      return undefined;
    } catch (error) {
      if (error instanceof RuleError) return error;
      throw error;
    }
  };
}

/**
 * Moves entries from "Not sent" to the end of the queue, after any pending fix for their cause. A
 * stale version is resolved by its 409.
 */
export function retryEntries(entries: readonly OutboxEntry[]): AppThunk {
  return async (dispatch, getState, extra) => {
    const { outboxQueue, outboxStorage, syncLoop } = requireSession(extra);
    await outboxQueue.run(async () => {
      const rejectedEntries = new Set(selectRejectedEntries(getState()));
      const retriedEntries = entries
        .filter((entry) => rejectedEntries.has(entry))
        .map(({ sequence, operation, errorCode }) => {
          // The server would repeat a stored rejection, so that needs a new id. After a 500 the
          // outcome is unknown, and only the same id prevents a duplicate.
          const id = errorCode === 'internal_error' ? operation.id : extra.services.createId();
          const retrySequence = outboxStorage.allocateSequence();
          return { sequence, retrySequence, operation: { ...operation, id }, attempts: 0 };
        });
      await outboxStorage.saveEntries(retriedEntries);
      dispatch(entriesRetried(retriedEntries));
      void syncLoop.requestSync();
    });
  };
}

/** Deletes an entry that is under "Not sent". */
export function discardEntry(entry: OutboxEntry): AppThunk {
  return async (dispatch, getState, extra) => {
    const { outboxQueue, outboxStorage } = requireSession(extra);
    await outboxQueue.run(async () => {
      if (!selectRejectedEntries(getState()).includes(entry)) return;
      await outboxStorage.discardEntry(entry);
      dispatch(entryDiscarded(entry));
    });
  };
}
