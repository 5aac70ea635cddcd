import { useAppDispatch } from '../../store/hooks';
import { recordClockAction, type ClockAction } from '../../store/shifts/clockThunks';
import { useConfirmSaved } from '../hooks/useConfirmSaved';

/** Returns a function that clocks in or out, and confirms it once it is stored. */
export function useRecordClockAction(): (action: ClockAction) => Promise<void> {
  const dispatch = useAppDispatch();
  const confirmSaved = useConfirmSaved();
  return async (action) => {
    const position = await dispatch(recordClockAction(action));
    const message = action.op === 'shift.clock_in' ? 'Clocked in' : 'Clocked out';
    confirmSaved(position.status === 'available' ? message : `${message}, with no location`);
  };
}
