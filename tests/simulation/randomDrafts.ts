import type { EventInput } from '../../dev/seed/ApiCaller';
import { applyOperation } from '../../src/domain/operations/applyOperation';
import type { OperationDraft } from '../../src/domain/operations/drafts';
import type { OperationInput } from '../../src/domain/operations/types';
import type { FarmRecords } from '../../src/domain/records/farmRecords';
import { RecordsBuilder } from '../../src/domain/records/RecordsBuilder';
import type { EventPayload, Operation } from '../../src/generated/zod.gen';
import { createEventPayload } from '../contract/random/eventPayloads';
import { PAYLOAD_FACTORIES } from '../contract/random/payloads';
import type { RandomValues } from '../contract/random/RandomValues';
import { OPERATION_NAMES } from '../contract/random/RequestGenerator';

const MAX_ATTEMPT_COUNT = 30;
const LATEST_TIMESTAMP = '2100-01-01T00:00:00.000Z';

/** The steps that lead to a failed net in the water, which are rare among uniformly random events. */
const DEPLOYMENT_CYCLE_EVENTS: EventInput[] = [
  { type: 'strength_test', breakingStrengthKg: 45.5 },
  { type: 'strength_test', breakingStrengthKg: 80 },
  { type: 'wash' },
  { type: 'repair', repairFinished: true },
  { type: 'status_change', statusAction: 'deploy' },
  { type: 'status_change', statusAction: 'recover' },
];

function createEvent(values: RandomValues, records: FarmRecords, id: string): EventPayload {
  const fields = { id, at: LATEST_TIMESTAMP };
  if (values.getBoolean(50)) {
    const netId = values.pickId(records.nets.values());
    return { ...values.pickItem(DEPLOYMENT_CYCLE_EVENTS), ...fields, netId };
  }
  return { ...createEventPayload(values, records), ...fields, isHistoryOnly: undefined };
}

function createInput(values: RandomValues, records: FarmRecords, memberId: string): OperationInput {
  const op = values.getBoolean(60) ? 'event.create' : values.pickItem(OPERATION_NAMES);
  const id = values.createId();
  const uniqueText = `Text ${id.slice(0, 8)}`;
  switch (op) {
    case 'event.create': {
      const payload = createEvent(values, records, id);
      return payload.type === 'scan'
        ? { op, payload: { id, netId: payload.netId, type: 'scan', at: payload.at } }
        : { op, payload: { ...payload, note: uniqueText } };
    }
    // A net keeps its code, by which its alerts are found, and has no initial test result.
    case 'net.create': {
      const locationId = values.pickId(records.locations.values());
      return { op, payload: { id, code: 'N-4', locationId, minimumStrengthKg: 60 } };
    }
    case 'net.update': {
      const move = values.pickFields({ locationId: values.pickId(records.locations.values()) });
      return {
        op,
        payload: { id: values.pickId(records.nets.values()), name: uniqueText, ...move },
      };
    }
    case 'task.create': {
      const assigneeId = values.pickId(records.members.values());
      return { op, payload: { ...PAYLOAD_FACTORIES[op]({ values, records }), assigneeId } };
    }
    case 'member.update':
      return { op, payload: { id: memberId, name: uniqueText } };
    default:
      return { op, payload: PAYLOAD_FACTORIES[op]({ values, records }) } as OperationInput;
  }
}

/** Up to `draftCount` drafts that the rules allow on `records`, each after those before it. */
export function createRandomDrafts(
  values: RandomValues,
  records: FarmRecords,
  memberId: string,
  draftCount: number,
): OperationDraft[] {
  const builder = new RecordsBuilder(records);
  const drafts: OperationDraft[] = [];
  for (let index = 0; index < MAX_ATTEMPT_COUNT && drafts.length < draftCount; index += 1) {
    const input = createInput(values, builder.records, memberId);
    const operation: Operation = { ...input, id: values.createId(), createdAt: LATEST_TIMESTAMP };
    const result = applyOperation(builder.records, operation, { memberId, now: LATEST_TIMESTAMP });
    if (!result.isAccepted) continue;
    builder.upsert(result.changes);
    // Without `at`, the app dates the event by its own corrected clock.
    drafts.push(
      input.op === 'event.create'
        ? { ...input, payload: { ...input.payload, at: undefined } }
        : input,
    );
  }
  return drafts;
}
