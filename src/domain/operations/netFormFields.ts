import type { Net, NetUpdatePayload } from '../../generated/zod.gen';
import { findNetByCode, getNetEvents } from '../records/queries';
import { getEarlierTimestamp, isEarlier } from '../timestamps';
import { findLastLoggedTest, recomputeLastMaintenance } from './lastMaintenance';
import { RuleError } from './RuleError';
import type { RuleContext } from './types';
import { updateFields } from './updateFields';

type FormFields = Omit<NetUpdatePayload, 'locationId'>;

const LAST_MAINTENANCE_INPUTS = [
  'initialTestAt',
  'initialTestResultKg',
  'initialTreatmentAt',
  'minimumStrengthKg',
] as const;

function mergeFields({ createdAt }: RuleContext, net: Net, fields: FormFields): Net {
  const {
    testIntervalDays = net.testIntervalDays,
    treatmentIntervalDays = net.treatmentIntervalDays,
    initialTestAt,
    initialTreatmentAt,
    ...otherFields
  } = fields;
  const updatedNet = updateFields(net, {
    ...otherFields,
    // A time in the future is clamped to createdAt, because now would still hide the tests that
    // were logged while the operation waited in the outbox.
    initialTestAt: initialTestAt && getEarlierTimestamp(initialTestAt, createdAt),
    initialTreatmentAt: initialTreatmentAt && getEarlierTimestamp(initialTreatmentAt, createdAt),
  });
  // A null interval is stored as null ("Not required"), whereas updateFields would remove it.
  return { ...updatedNet, testIntervalDays, treatmentIntervalDays };
}

/** Applies the Net form's fields other than the location. */
export function applyFormFields(context: RuleContext, previousNet: Net, fields: FormFields): Net {
  const { records } = context;
  const codeOwner = fields.code === undefined ? undefined : findNetByCode(records, fields.code);
  if (codeOwner && codeOwner.id !== previousNet.id) throw new RuleError('duplicate_code', 'code');

  const net = mergeFields(context, previousNet, fields);
  if (LAST_MAINTENANCE_INPUTS.every((name) => fields[name] === undefined)) return net;

  const events = getNetEvents(records, net.id);
  const lastTest = findLastLoggedTest(previousNet, events);
  // An edit leaves no event, so only a later test or a void may clear a logged failure.
  if (lastTest?.passed === false && isEarlier(lastTest.at, net.initialTestAt)) {
    throw new RuleError('failed_test', 'initialTestAt');
  }
  return recomputeLastMaintenance(net, events);
}
