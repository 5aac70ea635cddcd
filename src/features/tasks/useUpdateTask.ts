import { useConfirmSaved } from '../../components/hooks/useConfirmSaved';
import type { TaskUpdatePayload } from '../../generated/zod.gen';
import { useAppDispatch } from '../../store/hooks';
import { enqueueOperation } from '../../store/outbox/outboxThunks';

/** Returns a function that stores `changes` to the task, and then shows `savedMessage`. */
export function useUpdateTask(taskId: string) {
  const dispatch = useAppDispatch();
  const confirmSaved = useConfirmSaved();
  return async (changes: Omit<TaskUpdatePayload, 'id'>, savedMessage: string): Promise<void> => {
    await dispatch(enqueueOperation({ op: 'task.update', payload: { id: taskId, ...changes } }));
    confirmSaved(savedMessage);
  };
}
