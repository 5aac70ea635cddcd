import { applyOperation, type ApplyResult } from './applyOperation';
import type { Operation } from '../../generated/zod.gen';
import type { FarmRecords } from '../records/farmRecords';
import { RecordsBuilder } from '../records/RecordsBuilder';

/** Applies a queued operation as of the moment it was made, so every replay gives the same result. */
export function replayOperation(
  builder: RecordsBuilder,
  operation: Operation,
  memberId: string,
): ApplyResult {
  const result = applyOperation(builder.records, operation, { memberId, now: operation.createdAt });
  if (result.isAccepted) builder.upsert(result.changes);
  return result;
}

/** Returns `records` as they are after `operations`, skipping any that the rules refuse. */
export function replayOperations(
  records: FarmRecords,
  operations: readonly Operation[],
  memberId: string,
): FarmRecords {
  if (operations.length === 0) return records;
  const builder = new RecordsBuilder(records);
  for (const operation of operations) replayOperation(builder, operation, memberId);
  return builder.records;
}
