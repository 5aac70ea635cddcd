import type { PositionResult } from '../../services/GeolocationProvider';
import type { AppThunk } from '../createStore';
import { enqueueOperation } from '../outbox/outboxThunks';
import { requireSession } from '../session/MemberSession';

const POSITION_TIMEOUT_MS = 8000;

export interface ClockAction {
  op: 'shift.clock_in' | 'shift.clock_out';
  shiftId: string;
  /** The time of the tap, or the finish time that the member entered. */
  at: Date;
}

function enqueueWithPosition({ op, shiftId, at }: ClockAction): AppThunk<Promise<PositionResult>> {
  return async (dispatch, _getState, extra) => {
    const { services, session } = extra;
    const position = await services.geolocation.getPosition(POSITION_TIMEOUT_MS);
    if (extra.session !== session) throw new Error(`session ended before op=${op} was stored`);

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
    session.runningClockAction ??= dispatch(enqueueWithPosition(action)).finally(() => {
      session.runningClockAction = undefined;
    });
    return session.runningClockAction;
  };
}
