import { isOverlongShift, MAX_SHIFT_HOURS } from './shifts';
import { isEarlier } from './timestamps';
import type { Shift } from '../generated/zod.gen';

export const SHIFT_FLAGS = ['open', 'overlong', 'no_location', 'corrected'] as const;

export type ShiftFlag = (typeof SHIFT_FLAGS)[number];

export const SHIFT_FLAG_LABELS: Record<ShiftFlag, string> = {
  open: 'On shift',
  overlong: `Over ${MAX_SHIFT_HOURS} hours`,
  no_location: 'No location',
  corrected: 'Corrected',
};

/** False for an open shift, and for one that a manager's correction ended. */
function hasClockOut({ outAt, originalOutAt, correctedAt }: Shift): boolean {
  if (outAt === undefined) return false;
  return correctedAt === undefined || originalOutAt !== undefined || isEarlier(correctedAt, outAt);
}

function isLocationMissing(shift: Shift): boolean {
  return (
    shift.locationDenied ||
    shift.inLat === undefined ||
    (shift.outLat === undefined && hasClockOut(shift))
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
