import { EVENT_TYPE_LABELS } from '../../domain/labels';
import { createEventDraft, type EventDraft } from '../../domain/operations/drafts';
import { listNetTasks } from '../../domain/records/queries';
import type { AppThunk } from '../../store/createStore';
import { enqueueOperations } from '../../store/outbox/outboxThunks';
import { selectRecords } from '../../store/selectors';

/** Stores the event, and resolves with the text that confirms it. */
export function logEvent(draft: EventDraft): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const [operation] = await dispatch(enqueueOperations([createEventDraft(draft)]));
    const hasCompletedTask = listNetTasks(selectRecords(getState()), draft.netId).some(
      ({ doneEventId }) => doneEventId === operation?.payload.id,
    );
    const message = `${EVENT_TYPE_LABELS[draft.type]} saved`;
    return hasCompletedTask ? `${message}. Your task is done.` : message;
  };
}
