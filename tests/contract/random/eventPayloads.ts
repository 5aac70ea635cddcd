import type { RandomValues } from './RandomValues';
import type { EventInput } from '../../../dev/seed/ApiCaller';
import type { FarmRecords } from '../../../src/domain/records/farmRecords';
import { QUICK_ACTION_RULES, REQUIRED_LOCATION_KINDS } from '../../../src/domain/transitions';
import {
  zEventType,
  zStatusAction,
  type EventPayload,
  type NetStatus,
} from '../../../src/generated/zod.gen';

/** Mostly a location where a net with `status` may be. */
export function pickLocationId(
  values: RandomValues,
  records: FarmRecords,
  status: NetStatus,
): string {
  const locations = [...records.locations.values()];
  const suitableLocations = locations.filter(
    ({ kind, deleted }) => !deleted && kind === (REQUIRED_LOCATION_KINDS[status] ?? kind),
  );
  return values.pickId(values.getBoolean(80) ? suitableLocations : locations);
}

function createStatusChange(
  values: RandomValues,
  records: FarmRecords,
  status: NetStatus,
): EventInput {
  const validActions = zStatusAction.options.filter((action) =>
    QUICK_ACTION_RULES[action].fromStatuses.includes(status),
  );
  const statusAction = values.pickItem(
    values.getBoolean(85) ? validActions : zStatusAction.options,
  );
  const { toStatus, takesLocation } = QUICK_ACTION_RULES[statusAction];
  const destination = { toLocationId: pickLocationId(values, records, toStatus) };
  return {
    type: 'status_change',
    statusAction,
    ...values.pickFields(destination, takesLocation ? 80 : 3),
  };
}

function createEventInput(
  values: RandomValues,
  records: FarmRecords,
  status: NetStatus,
): EventInput {
  const type = values.getBoolean(30) ? 'status_change' : values.pickItem(zEventType.options);
  const findings = { repairNote: values.getOptionalText(), holesFound: values.getInteger(0, 3) };
  switch (type) {
    case 'scan':
    case 'wash':
      return { type };
    case 'treatment':
      return { type, chemical: values.getName(), dosage: values.getOptionalText() };
    case 'repair':
      return {
        type,
        ...values.pickFields({ ...findings, repairFinished: values.getBoolean(70) }, 70),
      };
    case 'inspection':
      return { type, ...values.pickFields(findings) };
    case 'strength_test':
      return { type, breakingStrengthKg: values.getStrengthKg() };
    case 'move':
      return { type, toLocationId: pickLocationId(values, records, status) };
    case 'status_change':
      return createStatusChange(values, records, status);
  }
}

export function createEventPayload(values: RandomValues, records: FarmRecords): EventPayload {
  const netId = values.pickId(records.nets.values());
  const input = createEventInput(values, records, records.nets.get(netId)?.status ?? 'clean');
  return {
    ...input,
    id: values.getBoolean(2) ? pickEventId(values, records) : values.createId(),
    netId,
    at: values.getTimestamp(),
    ...values.pickFields({ isHistoryOnly: values.getBoolean(70) }, 10),
    ...values.pickFields({ note: values.getOptionalText() }, input.type === 'scan' ? 5 : 60),
  };
}

export function pickEventId(values: RandomValues, records: FarmRecords): string {
  return values.pickId(records.eventsByNetId.get(values.pickId(records.nets.values())) ?? [], 2);
}
