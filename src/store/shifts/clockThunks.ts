import type { PositionResult } from '../../services/GeolocationProvider';
import type { AppThunk } from '../createStore';
import { enqueueOperation } from '../outbox/outboxThunks';
import { requireSession, type MemberSession } from '../session/MemberSession';

const POSITION_TIMEOUT_MS = 8000;

export interface ClockAction {
  op: 'shift.clock_in' | 'shift.clock_out';
  shiftId: string;
  /** The time of the tap, or the finish time that the member entered. */
  at: Date;
}

const runningActions = new WeakMap<MemberSession, Promise<PositionResult>>();

function enqueueWithPosition({ op, shiftId, at }: ClockAction): AppThunk<Promise<PositionResult>> {
  return async (dispatch, _getState, { services }) => {
    const position = await services.geolocation.getPosition(POSITION_TIMEOUT_MS);
    const payload = {
      id: shiftId,
      at: at.toISOString(),
      locationDenied: position.status === 'denied',
      ...(position.status === 'available' && { lat: position.lat, lon: position.lon }),
    };
    await dispatch(enqueueOperation({ op, payload }));
    return position;
  };
}

/**
 * Clocks in or out, and resolves to the position that was stored. A call made while another waits
 * for its position shares that one's result, so taps on two screens record one action.
 */
export function recordClockAction(action: ClockAction): AppThunk<Promise<PositionResult>> {
  return (dispatch, _getState, extra) => {
    const session = requireSession(extra);
    const runningAction =
      runningActions.get(session) ??
      dispatch(enqueueWithPosition(action)).finally(() => runningActions.delete(session));
    runningActions.set(session, runningAction);
    return runningAction;
  };
}
