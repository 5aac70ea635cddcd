import { AdaptiveSize } from './AdaptiveSize';
import { saveEntries, storeRejections } from './outboxUpdates';
import type { SyncContext } from './SyncContext';
import { ApiError } from '../../api/errors';
import { MAX_BATCH_SIZE } from '../../api/limits';
import type { ErrorResponse, Net } from '../../generated/zod.gen';
import type { OutboxEntry } from '../outbox/OutboxEntry';
import { entriesChanged, selectPendingEntries } from '../outbox/outboxSlice';

const MAX_ATTEMPTS = 10;
/** The statuses with which the API decides on an operation. Any other failure is retried. */
const DECISION_STATUSES = [400, 403, 409, 413, 422];

type Outcome = { status: number } & Partial<ErrorResponse>;

interface Conflict {
  operationId: string;
  /** The server's current net. */
  net: Net | undefined;
}

export class OutboxSender {
  readonly batchSize = new AdaptiveSize(MAX_BATCH_SIZE);

  constructor(private readonly context: SyncContext) {}

  /** Sends the pending entries in order. Stops at a 409, and returns it. */
  async flushOutbox(): Promise<Conflict | undefined> {
    for (;;) {
      const entries = selectPendingEntries(this.context.getState()).slice(0, this.batchSize.value);
      const [firstEntry] = entries;
      if (!firstEntry) return undefined;

      const outcomes =
        entries.length === 1 ? [await this.sendEntry(firstEntry)] : await this.sendBatch(entries);
      this.batchSize.recordSuccess();
      await this.storeOutcomes(entries, outcomes);

      // After a deactivation the entries stay pending, and the next request ends the session.
      if (outcomes.some(isDeactivation)) return undefined;
      const conflictIndex = outcomes.findIndex(({ status }) => status === 409);
      const operationId = entries[conflictIndex]?.operation.id;
      if (operationId) return { operationId, net: outcomes[conflictIndex]?.net };
    }
  }

  private async sendBatch(entries: readonly OutboxEntry[]): Promise<Outcome[]> {
    try {
      const { results } = await this.context.api.sendBatch(entries.map((entry) => entry.operation));
      return results;
    } catch (error) {
      this.batchSize.recordFailure(entries.length);
      throw error;
    }
  }

  private async sendEntry(entry: OutboxEntry): Promise<Outcome> {
    try {
      await this.context.api.sendOperation(entry.operation);
      return { status: 200 };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (DECISION_STATUSES.includes(error.status)) return { status: error.status, ...error.body };
      if (error.status !== 500) throw error;

      const attempts = entry.attempts + 1;
      if (attempts >= MAX_ATTEMPTS) return { status: 500, errorCode: 'internal_error' };
      await saveEntries(this.context, [{ ...entry, attempts }]);
      throw error;
    }
  }

  private async storeOutcomes(entries: readonly OutboxEntry[], outcomes: readonly Outcome[]) {
    const acceptedEntries: OutboxEntry[] = [];
    const rejectedEntries: OutboxEntry[] = [];
    for (const [index, entry] of entries.entries()) {
      const outcome = outcomes[index];
      if (!outcome || outcome.status === 409 || isDeactivation(outcome)) break;
      if (outcome.status === 200) acceptedEntries.push({ ...entry, isAccepted: true });
      else rejectedEntries.push({ ...entry, errorCode: outcome.errorCode ?? 'validation_failed' });
    }
    this.context.dispatch(entriesChanged(acceptedEntries));
    if (rejectedEntries.length === 0) return;
    await this.context.outboxQueue.run(() => storeRejections(this.context, rejectedEntries));
  }
}

function isDeactivation(outcome: Outcome): boolean {
  return outcome.errorCode === 'member_deactivated';
}
