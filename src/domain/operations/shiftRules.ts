import type { ClockPayload, Shift, ShiftCorrectPayload } from '../../generated/zod.gen';
import type { FarmRecords, RecordChanges } from '../records/farmRecords';
import { findOpenShift } from '../records/queries';
import { getEarlierTimestamp, getLaterTimestamp } from '../timestamps';
import { requireUnusedId } from './preconditions';
import { RuleError } from './RuleError';
import type { RuleContext } from './types';
import { updateFields } from './updateFields';

function requireShift(records: FarmRecords, id: string): Shift {
  const shift = records.shifts.get(id);
  if (!shift) throw new RuleError('shift_not_found', 'id');
  return shift;
}

function clampOutAt(outAt: string, inAt: string, now: string): string {
  return getLaterTimestamp(getEarlierTimestamp(outAt, now), inAt);
}

export function clockIn(context: RuleContext, payload: ClockPayload): RecordChanges {
  const { records, member, now } = context;
  requireUnusedId(records.shifts, payload.id);
  if (findOpenShift(records.shifts, member.id)) throw new RuleError('shift_already_open');
  const shift: Shift = {
    id: payload.id,
    memberId: member.id,
    inAt: getEarlierTimestamp(payload.at, now),
    locationDenied: payload.locationDenied,
  };
  return { shifts: [updateFields(shift, { inLat: payload.lat, inLon: payload.lon })] };
}

export function clockOut({ records, now }: RuleContext, payload: ClockPayload): RecordChanges {
  const shift = requireShift(records, payload.id);
  if (shift.outAt !== undefined) throw new RuleError('shift_already_closed');
  const closedShift = updateFields(shift, {
    outAt: clampOutAt(payload.at, shift.inAt, now),
    outLat: payload.lat,
    outLon: payload.lon,
    locationDenied: shift.locationDenied || payload.locationDenied,
  });
  return { shifts: [closedShift] };
}

export function correctShift(context: RuleContext, payload: ShiftCorrectPayload): RecordChanges {
  const { records, member, createdAt, now } = context;
  const shift = requireShift(records, payload.id);
  const inAt = getEarlierTimestamp(payload.inAt, now);
  const outAt = payload.outAt ?? shift.outAt;
  const isFirstCorrection = shift.originalInAt === undefined;
  const correctedShift = updateFields(shift, {
    ...(isFirstCorrection && { originalInAt: shift.inAt, originalOutAt: shift.outAt }),
    inAt,
    outAt: outAt === undefined ? undefined : clampOutAt(outAt, inAt, now),
    correctedAt: createdAt,
    correctedBy: member.id,
    correctionReason: payload.correctionReason,
  });
  return { shifts: [correctedShift] };
}
