import * as z from 'zod';

import { zOperation, type ClockPayload, type Operation } from '../../generated/zod.gen';
import { isInSupportedRange } from '../timestamps';
import { QUICK_ACTION_RULES } from '../transitions';
import { RuleError } from './RuleError';

export const operationSchema = z.discriminatedUnion('op', zOperation.options);

const DATE_FIELD_NAMES = new Set([
  'at',
  'inAt',
  'outAt',
  'dueDate',
  'purchaseDate',
  'initialTestAt',
  'initialTreatmentAt',
]);

function getFieldName([issue]: z.core.$ZodIssue[]): string | undefined {
  if (issue?.code === 'unrecognized_keys') return issue.keys[0];
  if (issue?.code === 'invalid_union' && issue.path[0] === 'payload') {
    // An event payload has one list of issues per event type. The sent type's list names the field.
    const issues = issue.errors.find((list) => list.every(({ path }) => path[0] !== 'type'));
    return issues ? (getFieldName(issues) ?? 'payload') : 'type';
  }
  return issue?.path.at(-1)?.toString();
}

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
  const result = operationSchema.safeParse(input);
  if (!result.success) throw new RuleError('validation_failed', getFieldName(result.error.issues));
  const fieldName = findOutOfRangeDateField(result.data) ?? findInconsistentField(result.data);
  if (fieldName !== undefined) throw new RuleError('validation_failed', fieldName);
  return result.data;
}
