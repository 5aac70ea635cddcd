import type { NetFormOutput, NetFormValues } from './netFormSchema';
import { convertCalendarDateToTimestamp } from '../../domain/calendarDates';
import type { OperationDraft } from '../../domain/operations/drafts';

/** The form's output with its days as the timestamps that the API takes. */
export function toPayloadFields(output: NetFormOutput, now: Date): NetFormOutput {
  const { initialTestAt, initialTreatmentAt } = output;
  return {
    ...output,
    initialTestAt: initialTestAt && convertCalendarDateToTimestamp(initialTestAt, now),
    initialTreatmentAt:
      initialTreatmentAt && convertCalendarDateToTimestamp(initialTreatmentAt, now),
  };
}

export function buildCreateDrafts(
  id: string,
  fields: NetFormOutput,
  tagUid: string | undefined,
): OperationDraft[] {
  const createDraft: OperationDraft = { op: 'net.create', payload: { id, ...fields } };
  if (tagUid === undefined) return [createDraft];
  return [createDraft, { op: 'net.link_tag', payload: { id, tagUid } }];
}

export function listChangedFieldNames(initialValues: NetFormValues, values: NetFormValues) {
  const fieldNames = Object.keys(initialValues) as (keyof NetFormValues)[];
  return fieldNames.filter((name) => values[name] !== initialValues[name]);
}

/**
 * Holds only `changedFieldNames`, so that the edit neither overwrites another member's change nor
 * moves the timestamp of an untouched day to noon.
 */
export function buildUpdateDraft(
  id: string,
  fields: NetFormOutput,
  changedFieldNames: readonly (keyof NetFormOutput)[],
): OperationDraft {
  const changes = Object.fromEntries(changedFieldNames.map((name) => [name, fields[name]]));
  return { op: 'net.update', payload: { ...changes, id } };
}
