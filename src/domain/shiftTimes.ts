import { addHours, differenceInMinutes, max, min } from 'date-fns';

import { formatDuration, formatShiftDay, formatShiftTimes } from './shifts';
import type { Shift } from '../generated/zod.gen';

const USUAL_SHIFT_HOURS = 8;

/** Where the picker starts for a shift that has no finish yet. */
export function suggestFinishTime(inAt: Date, now: Date): Date {
  return min([addHours(inAt, USUAL_SHIFT_HOURS), now]);
}

export function describeShiftLength(inAt: Date, outAt: Date): string {
  return `That makes a shift of ${formatDuration(Math.max(0, outAt.getTime() - inAt.getTime()))}.`;
}

// The operations clamp an impossible time, which would hide a wrong entry. Forms therefore run
// these checks first. Each returns the message to show, or undefined.

export function validateStartTime(inAt: Date, now: Date): string | undefined {
  return inAt > now ? 'The start cannot be in the future.' : undefined;
}

export function validateFinishTime(inAt: Date, outAt: Date, now: Date): string | undefined {
  if (outAt < inAt) return 'The finish cannot be before the start.';
  return outAt > now ? 'The finish cannot be in the future.' : undefined;
}

/**
 * An open shift lasts until `now`. An overlap of under a minute is accepted, because a recorded
 * time has seconds and a picked time does not show them.
 */
export function validateNoOverlap(
  { inAt, outAt }: { inAt: Date; outAt: Date | null },
  otherShifts: readonly Shift[],
  now: Date,
): string | undefined {
  const overlappedShift = otherShifts.find((other) => {
    const overlapStart = max([inAt, other.inAt]);
    const overlapEnd = min([outAt ?? now, other.outAt ?? now]);
    return differenceInMinutes(overlapEnd, overlapStart) >= 1;
  });
  if (!overlappedShift) return undefined;
  return `These times overlap another shift: ${formatShiftDay(overlappedShift.inAt)} · ${formatShiftTimes(overlappedShift)}.`;
}
