import { ConnectionError } from '../../api/errors';
import { historyLoaded } from '../cache/cacheSlice';
import { StorageError } from '../StorageError';
import { ChangePuller } from './ChangePuller';
import { OutboxSender } from './OutboxSender';
import { resolveConflict } from './outboxUpdates';
import type { SyncContext } from './SyncContext';
import { syncFinished, syncStarted, type SyncFailure } from './syncSlice';

/** Per operation and cycle. The operation then stays pending, for a pull and a backoff delay. */
const MAX_CONFLICT_COUNT = 3;

async function captureFailure(step: Promise<void>): Promise<SyncFailure | undefined> {
  try {
    await step;
    return undefined;
  } catch (error) {
    if (error instanceof ConnectionError) return 'connection';
    return error instanceof StorageError ? 'storage' : 'server';
  }
}

/** What one cycle does: push the outbox, then pull. SyncLoop decides when it runs. */
export class SyncCycle {
  private readonly sender: OutboxSender;
  private readonly puller: ChangePuller;
  private historyLoad: Promise<void> | undefined;

  constructor(private readonly context: SyncContext) {
    this.sender = new OutboxSender(context);
    this.puller = new ChangePuller(context);
  }

  /** Never rejects. Resolves to the cause when the cycle failed. */
  async run(): Promise<SyncFailure | undefined> {
    this.context.dispatch(syncStarted());
    // Conflict checks and pulls both build on the complete cache.
    await (this.historyLoad ??= this.loadHistory());

    const pushFailure = await captureFailure(this.pushOperations());
    // An operation that the server cannot process must not hide other members' changes.
    const pullFailure =
      pushFailure === 'connection' ? undefined : await captureFailure(this.puller.pullChanges());
    const failure = pushFailure ?? pullFailure;
    this.context.dispatch(syncFinished(failure));
    return failure;
  }

  restoreRequestSizes(): void {
    this.sender.batchSize.restoreMaximum();
    this.puller.pageSize.restoreMaximum();
  }

  private async loadHistory(): Promise<void> {
    const { cacheStorage, dispatch, getState } = this.context;
    const records = await cacheStorage.loadEvents(getState().cache.records);
    if (records) dispatch(historyLoaded({ records, syncTime: getState().cache.syncTime }));
  }

  private async pushOperations(): Promise<void> {
    const { cacheStorage, outboxQueue } = this.context;
    const conflictCountsById = new Map<string, number>();
    for (;;) {
      const conflict = await this.sender.flushOutbox();
      if (!conflict) return;

      const { operationId, net } = conflict;
      const conflictCount = (conflictCountsById.get(operationId) ?? 0) + 1;
      conflictCountsById.set(operationId, conflictCount);
      if (!net || conflictCount === MAX_CONFLICT_COUNT) {
        throw new Error(`unresolved 409: operationId=${operationId} count=${conflictCount}`);
      }
      // With no cache, as after a sign-in, the rules would find every pending operation invalid.
      if (cacheStorage.manifest.cursor === undefined) await this.puller.pullChanges();
      await outboxQueue.run(() => resolveConflict(this.context, net));
    }
  }
}
