import type { EventPayload, Operation } from '../../generated/zod.gen';
import type { FarmRecords } from '../records/farmRecords';
import { RecordsBuilder } from '../records/RecordsBuilder';
import { getLaterTimestamp } from '../timestamps';
import type { QuickAction } from '../transitions';
import { applyOperation } from './applyOperation';
import type { OperationInput } from './types';
import { validateOperation } from './validateOperation';
import { findVersionedNet } from './versions';

type ToEventDraft<Payload> = Payload extends EventPayload
  ? Omit<Payload, 'id' | 'at'> & { at?: string }
  : never;

/** An event as a screen describes it. `at` is present only when the user picked a date. */
export type EventDraft = ToEventDraft<EventPayload>;

export type OperationDraft =
  Exclude<OperationInput, { op: 'event.create' }> | { op: 'event.create'; payload: EventDraft };

export interface DraftContext {
  memberId: string;
  now: string;
  createId: () => string;
}

export function createEventDraft(payload: EventDraft): OperationDraft {
  return { op: 'event.create', payload };
}

export function createQuickActionDraft(
  netId: string,
  action: QuickAction,
  details: { toLocationId?: string; note?: string } = {},
): OperationDraft {
  switch (action) {
    case 'wash':
      return createEventDraft({ netId, type: 'wash' });
    case 'repair':
    case 'finish_repair':
      return createEventDraft({
        netId,
        type: 'repair',
        repairFinished: action === 'finish_repair',
      });
    default:
      return createEventDraft({ netId, type: 'status_change', statusAction: action, ...details });
  }
}

function completeDraft(records: FarmRecords, draft: OperationDraft, context: DraftContext) {
  // Never earlier than the net's last change, or a slow clock would turn new work into history.
  const net = records.nets.get('netId' in draft.payload ? draft.payload.netId : draft.payload.id);
  const createdAt = getLaterTimestamp(context.now, net?.updatedAt ?? context.now);
  const payload =
    draft.op === 'event.create'
      ? { ...draft.payload, id: context.createId(), at: draft.payload.at ?? createdAt }
      : draft.payload;
  const operation = validateOperation({ id: context.createId(), op: draft.op, payload, createdAt });
  return { ...operation, version: findVersionedNet(records, operation)?.version };
}

/**
 * Gives each draft its ids, times and version, and checks it against the effects of those before
 * it. Throws the RuleError of the first draft that is invalid.
 */
export function buildOperations(
  records: FarmRecords,
  drafts: readonly OperationDraft[],
  context: DraftContext,
): Operation[] {
  const builder = new RecordsBuilder(records);
  return drafts.map((draft, index) => {
    const operation = completeDraft(builder.records, draft, context);
    const { memberId } = context;
    const result = applyOperation(builder.records, operation, {
      memberId,
      now: operation.createdAt,
    });
    if (!result.isAccepted) throw result.error;
    // The last draft has no successor, and skipping it spares a single draft the table copies.
    if (index < drafts.length - 1) builder.upsert(result.changes);
    return operation;
  });
}
