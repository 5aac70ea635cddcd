import { zOperation, type ClockPayload, type Operation } from '../../generated/zod.gen';
import { isInSupportedRange } from '../timestamps';
import { QUICK_ACTION_RULES } from '../transitions';
import { RuleError } from './RuleError';

const DATE_FIELD_NAMES = new Set([
  'at',
  'inAt',
  'outAt',
  'dueDate',
  'purchaseDate',
  'initialTestAt',
  'initialTreatmentAt',
]);

function findOutOfRangeDateField(operation: Operation): string | undefined {
  if (!isInSupportedRange(operation.createdAt)) return 'createdAt';
  return Object.entries(operation.payload).find(
    ([name, value]) =>
      DATE_FIELD_NAMES.has(name) && typeof value === 'string' && !isInSupportedRange(value),
  )?.[0];
}

function findInvalidPositionField({ lat, lon, locationDenied }: ClockPayload): string | undefined {
  if (lat === undefined) return lon === undefined ? undefined : 'lat';
  if (lon === undefined) return 'lon';
  return locationDenied ? 'locationDenied' : undefined;
}

/** The checks between fields, which the generated schema cannot express. */
function findInconsistentField({ op, payload }: Operation): string | undefined {
  if (op === 'shift.clock_in' || op === 'shift.clock_out') return findInvalidPositionField(payload);
  if (op === 'event.create' && payload.type === 'status_change') {
    const { takesLocation } = QUICK_ACTION_RULES[payload.statusAction];
    if (!takesLocation && payload.toLocationId !== undefined) return 'toLocationId';
  }
  return undefined;
}

/** Checks `input` against the API's shapes and limits. Throws a RuleError that names the field. */
export function validateOperation(input: unknown): Operation {
  const result = zOperation.safeParse(input);
  if (!result.success) {
    const [issue] = result.error.issues;
    const fieldName = issue?.code === 'unrecognized_keys' ? issue.keys[0] : issue?.path.at(-1);
    throw new RuleError('validation_failed', fieldName?.toString());
  }
  const fieldName = findOutOfRangeDateField(result.data) ?? findInconsistentField(result.data);
  if (fieldName !== undefined) throw new RuleError('validation_failed', fieldName);
  return result.data;
}
