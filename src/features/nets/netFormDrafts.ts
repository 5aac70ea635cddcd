import type { NetFormOutput } from './netFormSchema';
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
