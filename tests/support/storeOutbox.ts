import { createOperation } from '../../dev/seed/ApiCaller';
import type { OperationInput } from '../../src/domain/operations/types';
import type { ErrorCode } from '../../src/generated/zod.gen';
import type { Services } from '../../src/services/Services';
import { OutboxStorage } from '../../src/store/outbox/OutboxStorage';

/** With `errorCode` the entry is under "Not sent", and without it the entry is pending. */
export type StoredOperation = OperationInput & { version?: number; errorCode?: ErrorCode };

/** Leaves storage as an earlier run of the app does when it could not send `operations`. */
export function storeOutbox(
  { storage }: Services,
  memberId: string,
  operations: readonly StoredOperation[],
): Promise<void> {
  const outboxStorage = new OutboxStorage(storage, memberId);
  return outboxStorage.saveEntries(
    operations.map(({ version, errorCode, ...input }) => ({
      sequence: outboxStorage.allocateSequence(),
      operation: createOperation(input, version),
      attempts: 0,
      errorCode,
    })),
  );
}
