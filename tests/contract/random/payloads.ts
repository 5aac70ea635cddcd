import { createEventPayload, pickEventId, pickLocationId } from './eventPayloads';
import { FUTURE_TIMESTAMP, type RandomValues } from './RandomValues';
import type { FarmRecords } from '../../../src/domain/records/farmRecords';
import {
  zLocationKind,
  zNetStatus,
  zRole,
  zTaskType,
  type Operation,
} from '../../../src/generated/zod.gen';
import { TEST_IDS } from '../../support/records';

interface PayloadContext {
  values: RandomValues;
  records: FarmRecords;
}

type PayloadFactories = {
  [Variant in Operation as Variant['op']]: (context: PayloadContext) => Variant['payload'];
};

const TAG_UIDS = [
  '04A1B2C3',
  '04a1b2c3',
  '08A1B2C3',
  '08A1B2C3D4E5F6',
  'E00401007E113CAD',
  '04FFEE01',
];

/** Rarely the id of an existing row. */
function createRowId(values: RandomValues, table: ReadonlyMap<string, { id: string }>): string {
  return values.getBoolean(5) ? values.pickId(table.values()) : values.createId();
}

function pickNet({ values, records }: PayloadContext) {
  return { id: values.pickId(records.nets.values()) };
}

function pickMemberId({ values }: PayloadContext): string {
  return TEST_IDS[values.pickItem(zRole.options)];
}

function createNetFields(values: RandomValues) {
  const pickOrClear = <Value>(value: Value) => (values.getBoolean(75) ? value : null);
  const pickInitialTime = () =>
    values.getBoolean(80) ? values.getPastTimestamp() : FUTURE_TIMESTAMP;
  return {
    name: values.getOptionalText(),
    material: values.getOptionalText(),
    meshMm: pickOrClear(22.5),
    circumferenceM: pickOrClear(160),
    depthM: pickOrClear(0.1),
    testIntervalDays: pickOrClear(values.getInteger(1, 3650)),
    treatmentIntervalDays: pickOrClear(values.getInteger(1, 3650)),
    minimumStrengthKg: values.getStrengthKg(),
    initialTestAt: pickOrClear(pickInitialTime()),
    initialTestResultKg: pickOrClear(values.getStrengthKg()),
    initialTreatmentAt: pickOrClear(pickInitialTime()),
    manufacturer: values.getOptionalText(),
    supplier: values.getOptionalText(),
    serialNumber: values.getOptionalText(),
    purchaseDate: pickOrClear(values.getCalendarDate()),
    note: values.getOptionalText(),
  };
}

function createClockFields(values: RandomValues) {
  const position = values.pickItem([
    { locationDenied: false, lat: 63.7712, lon: 8.5234 },
    { locationDenied: false, lat: 0, lon: -180 },
    { locationDenied: false },
    { locationDenied: true },
  ]);
  return { at: values.getTimestamp(), ...position };
}

export const PAYLOAD_FACTORIES: PayloadFactories = {
  'site.create': ({ values, records }) => ({
    id: createRowId(values, records.sites),
    name: values.getName(),
    ...values.pickFields({ licenceNumber: values.getOptionalText() }),
  }),
  'site.update': ({ values, records }) => ({
    id: values.pickId(records.sites.values()),
    ...values.pickFields({ name: values.getName(), licenceNumber: values.getOptionalText() }),
  }),
  'site.delete': ({ values, records }) => ({ id: values.pickId(records.sites.values()) }),
  'location.create': ({ values, records }) => ({
    id: createRowId(values, records.locations),
    siteId: values.pickId(records.sites.values()),
    name: values.getName(),
    kind: values.pickItem(zLocationKind.options),
  }),
  'location.update': ({ values, records }) => ({
    id: values.pickId(records.locations.values()),
    ...values.pickFields({ name: values.getName(), kind: values.pickItem(zLocationKind.options) }),
  }),
  'location.delete': ({ values, records }) => ({ id: values.pickId(records.locations.values()) }),
  'net.create': ({ values, records }) => {
    const status = values.pickItem(zNetStatus.options);
    return {
      id: createRowId(values, records.nets),
      code: values.getNetCode(),
      locationId: pickLocationId(values, records, status),
      ...values.pickFields({ ...createNetFields(values), status }, 70),
    };
  },
  'net.update': (context) => {
    const { values, records } = context;
    const locationId = pickLocationId(values, records, 'clean');
    const fields = { ...createNetFields(values), code: values.getNetCode(), locationId };
    return { ...pickNet(context), ...values.pickFields(fields, 30) };
  },
  'net.link_tag': (context) => ({ ...pickNet(context), tagUid: context.values.pickItem(TAG_UIDS) }),
  'net.unlink_tag': pickNet,
  'net.archive': pickNet,
  'net.restore': pickNet,
  'event.create': ({ values, records }) => createEventPayload(values, records),
  'event.void': ({ values, records }) => ({
    id: pickEventId(values, records),
    voidReason: values.getName(),
  }),
  'task.create': (context) => {
    const { values, records } = context;
    return {
      id: createRowId(values, records.tasks),
      netId: pickNet(context).id,
      type: values.pickItem(zTaskType.options),
      assigneeId: pickMemberId(context),
      dueDate: values.getCalendarDate(),
      ...values.pickFields({ note: values.getOptionalText() }),
    };
  },
  'task.update': (context) => {
    const { values, records } = context;
    const status = values.pickItem(['open', 'in_progress', 'in_progress', 'cancelled'] as const);
    const assignment = { assigneeId: pickMemberId(context), dueDate: values.getCalendarDate() };
    return {
      id: values.pickId(records.tasks.values()),
      ...values.pickFields({ status }, 80),
      ...values.pickFields(assignment, 25),
    };
  },
  'shift.clock_in': ({ values, records }) => ({
    id: createRowId(values, records.shifts),
    ...createClockFields(values),
  }),
  'shift.clock_out': ({ values, records }) => ({
    id: values.pickId(records.shifts.values()),
    ...createClockFields(values),
  }),
  'shift.correct': ({ values, records }) => ({
    id: values.pickId(records.shifts.values()),
    inAt: values.getTimestamp(),
    correctionReason: values.getName(),
    ...values.pickFields({ outAt: values.getTimestamp() }),
  }),
  // Nobody is promoted, so the founder remains the last manager and can always pull every record.
  'member.update': ({ values }) => {
    const originalRole = values.pickItem(zRole.options);
    const role = values.getBoolean(85) ? originalRole : 'diver';
    return {
      id: values.getBoolean(90) ? TEST_IDS[originalRole] : values.createId(),
      ...values.pickFields({ name: values.getName(), role, active: values.getBoolean(85) }, 60),
    };
  },
};
