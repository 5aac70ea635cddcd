import { replayOperation } from './replayOperations';
import { findVersionedNet } from './versions';
import type { Net, NetEvent, Operation } from '../../generated/zod.gen';
import type { FarmRecords } from '../records/farmRecords';
import { RecordsBuilder } from '../records/RecordsBuilder';

export interface RebaseResult {
  /** The net's operations to send again, with their ids unchanged. */
  resentOperations: Operation[];
  /** The net's operations that are no longer valid and cannot be kept as history. */
  droppedOperations: Operation[];
  /** Whether any operation no longer does what the user saw it do. */
  hasLostEffect: boolean;
}

function isWithoutEffect(event: NetEvent): boolean {
  const setsStatus = event.type === 'wash' || event.type === 'repair' || event.passed === false;
  return event.isHistoryOnly === true || (setsStatus && event.toStatus === undefined);
}

/** Checks the pending operations of a net against `currentNet`, which the server sent with a 409. */
export function rebaseOperations(
  records: FarmRecords,
  currentNet: Net,
  pendingOperations: readonly Operation[],
  memberId: string,
): RebaseResult {
  const rebase: RebaseResult = {
    resentOperations: [],
    droppedOperations: [],
    hasLostEffect: false,
  };
  const builder = new RecordsBuilder(records);
  builder.upsert({ nets: [currentNet] });

  for (const operation of pendingOperations) {
    const net = findVersionedNet(builder.records, operation);
    // Other records' operations are replayed too: one can create a location that this net needs.
    const result = replayOperation(builder, operation, memberId);
    if (net?.id !== currentNet.id) continue;

    if (result.isAccepted) {
      rebase.resentOperations.push({ ...operation, version: net.version });
      const newEvents = operation.op === 'event.void' ? [] : (result.changes.events ?? []);
      rebase.hasLostEffect ||= newEvents.some(isWithoutEffect);
    } else if (result.error.errorCode === 'forbidden') {
      // The cached role can be out of date, and history is permanent, so the server decides.
      rebase.resentOperations.push({ ...operation, version: net.version });
    } else if (operation.op === 'event.create') {
      const payload = { ...operation.payload, isHistoryOnly: true };
      const historyOperation = { ...operation, payload, version: undefined };
      replayOperation(builder, historyOperation, memberId);
      rebase.resentOperations.push(historyOperation);
      rebase.hasLostEffect = true;
    } else {
      rebase.droppedOperations.push(operation);
      rebase.hasLostEffect = true;
    }
  }
  return rebase;
}
