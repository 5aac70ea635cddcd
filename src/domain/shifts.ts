import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Shift } from '../generated/zod.gen';

export const MAX_SHIFT_HOURS = 16;

/** An open shift counts up to `nowMs`. */
export function getShiftDurationMs({ inAt, outAt }: Shift, nowMs: number): number {
  return Math.max(0, (outAt === undefined ? nowMs : Date.parse(outAt)) - Date.parse(inAt));
}

export function isOverlongShift(shift: Shift, nowMs: number): boolean {
  return getShiftDurationMs(shift, nowMs) > MAX_SHIFT_HOURS * millisecondsInHour;
}

/** "45 min", "8 h" or "16 h 30 min". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / millisecondsInMinute);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
