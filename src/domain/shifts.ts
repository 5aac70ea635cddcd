import { format, isSameDay } from 'date-fns';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { formatCount, formatTime } from './format';
import type { Shift } from '../generated/zod.gen';

export const MAX_SHIFT_HOURS = 16;

/** An open shift counts up to `nowMs`. */
export function getShiftDurationMs({ inAt, outAt }: Shift, nowMs: number): number {
  return Math.max(0, (outAt === undefined ? nowMs : Date.parse(outAt)) - Date.parse(inAt));
}

export function isOverlongShift(shift: Shift, nowMs: number): boolean {
  return getShiftDurationMs(shift, nowMs) > MAX_SHIFT_HOURS * millisecondsInHour;
}

/** Whether the shift has been open for so long that its member must have forgotten to clock out. */
export function isClockOutMissed(shift: Shift, nowMs: number): boolean {
  return shift.outAt === undefined && isOverlongShift(shift, nowMs);
}

/** "45 min", "8 h" or "16 h 30 min". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / millisecondsInMinute);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  const hoursText = formatCount(hours, 'h', 'h');
  return minutes === 0 ? hoursText : `${hoursText} ${minutes} min`;
}

/** Such as "Mon 4 Jan". */
export function formatShiftDay(timestamp: string): string {
  return format(new Date(timestamp), 'EEE d MMM');
}

/** Such as "06:10 – 15:00". A finish on a later day names that day. */
export function formatShiftTimes({ inAt, outAt }: Shift): string {
  if (outAt === undefined) return `Since ${formatTime(inAt)}`;
  const timesText = `${formatTime(inAt)} – ${formatTime(outAt)}`;
  return isSameDay(inAt, outAt) ? timesText : `${timesText} (${formatShiftDay(outAt)})`;
}

/** Five decimals are about a metre. */
export function formatDegrees(degrees: number): string {
  return degrees.toFixed(5);
}

export function formatCoordinates(lat?: number, lon?: number): string | undefined {
  if (lat === undefined || lon === undefined) return undefined;
  return `${formatDegrees(lat)}, ${formatDegrees(lon)}`;
}
