import { isOverlongShift, MAX_SHIFT_HOURS } from './shifts';
import type { Shift } from '../generated/zod.gen';

export const SHIFT_FLAGS = ['open', 'overlong', 'no_location', 'corrected'] as const;

export type ShiftFlag = (typeof SHIFT_FLAGS)[number];

export const SHIFT_FLAG_LABELS: Record<ShiftFlag, string> = {
  open: 'On shift',
  overlong: `Over ${MAX_SHIFT_HOURS} hours`,
  no_location: 'No location',
  corrected: 'Corrected',
};

/** A shift that a manager's correction ended had no clock-out, so that position is not missing. */
function isLocationMissing(shift: Shift): boolean {
  const clockOutAt = shift.correctedAt === undefined ? shift.outAt : shift.originalOutAt;
  return (
    shift.locationDenied ||
    shift.inLat === undefined ||
    (clockOutAt !== undefined && shift.outLat === undefined)
  );
}

export function hasShiftFlag(shift: Shift, flag: ShiftFlag, nowMs: number): boolean {
  switch (flag) {
    case 'open':
      return shift.outAt === undefined;
    case 'overlong':
      return isOverlongShift(shift, nowMs);
    case 'no_location':
      return isLocationMissing(shift);
    case 'corrected':
      return shift.correctedAt !== undefined;
  }
}

export function listShiftFlags(shift: Shift, nowMs: number): ShiftFlag[] {
  return SHIFT_FLAGS.filter((flag) => hasShiftFlag(shift, flag, nowMs));
}

/** The flag's label, with the cause where the location is missing. */
export function describeShiftFlag(shift: Shift, flag: ShiftFlag): string {
  const label = SHIFT_FLAG_LABELS[flag];
  if (flag !== 'no_location') return label;
  return `${label} · ${shift.locationDenied ? 'permission denied' : 'no GPS fix'}`;
}
