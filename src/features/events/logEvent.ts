import { describeEvent } from '../../domain/describeEvent';
import { EVENT_TYPE_LABELS } from '../../domain/labels';
import { createEventDraft, type EventDraft } from '../../domain/operations/drafts';
import { getNetEvents, listNetTasks } from '../../domain/records/queries';
import type { AppThunk } from '../../store/createStore';
import { enqueueOperations } from '../../store/outbox/outboxThunks';
import { selectRecords } from '../../store/selectors';

/** Stores the event, and resolves with the text that confirms it. */
export function logEvent(draft: EventDraft): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const [operation] = await dispatch(enqueueOperations([createEventDraft(draft)]));
    const records = selectRecords(getState());
    const event = getNetEvents(records, draft.netId).find(({ id }) => id === operation?.payload.id);
    if (event?.type === 'strength_test') return describeEvent(event, records.locations);

    const hasCompletedTask = listNetTasks(records, draft.netId).some(
      ({ doneEventId }) => doneEventId === operation?.payload.id,
    );
    const message = `${EVENT_TYPE_LABELS[draft.type]} saved`;
    return hasCompletedTask ? `${message}. Your task is done.` : message;
  };
}
