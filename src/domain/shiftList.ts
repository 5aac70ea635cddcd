import { addDays, differenceInCalendarISOWeeks, format, startOfISOWeek } from 'date-fns';

import type { DateRange } from './calendarDates';
import { getRangeBounds } from './dateRanges';
import { formatDate } from './format';
import { hasShiftFlag, type ShiftFlag } from './shiftFlags';
import { getShiftDurationMs, isClockOutMissed } from './shifts';
import type { Shift } from '../generated/zod.gen';

// A shift belongs, whole, to the day and the week in which it started.

export interface ShiftFilter {
  memberId?: string;
  range?: DateRange;
  flag?: ShiftFlag;
}

export interface ShiftWeek {
  /** The start of the week's Monday in the phone's time zone. */
  startMs: number;
  /** Without any shift whose clock-out was missed, because its length is unknown. */
  durationMs: number;
  shifts: Shift[];
}

export function sortShiftsNewestFirst(shifts: Iterable<Shift>): Shift[] {
  return Array.from(shifts, (shift) => ({ shift, inMs: Date.parse(shift.inAt) }))
    .sort((left, right) => right.inMs - left.inMs)
    .map(({ shift }) => shift);
}

function isStartInBounds(shift: Shift, bounds: { startMs: number; endMs: number }): boolean {
  const inMs = Date.parse(shift.inAt);
  return inMs >= bounds.startMs && inMs < bounds.endMs;
}

export function filterShifts(
  shifts: readonly Shift[],
  { memberId, range, flag }: ShiftFilter,
  nowMs: number,
): Shift[] {
  const bounds = range && getRangeBounds(range);
  return shifts.filter(
    (shift) =>
      (memberId === undefined || shift.memberId === memberId) &&
      (bounds === undefined || isStartInBounds(shift, bounds)) &&
      (flag === undefined || hasShiftFlag(shift, flag, nowMs)),
  );
}

/** `sortedShifts` must be newest first. */
export function groupShiftsByWeek(sortedShifts: readonly Shift[], nowMs: number): ShiftWeek[] {
  const weeks: ShiftWeek[] = [];
  let week: ShiftWeek | undefined;
  for (const shift of sortedShifts) {
    const inMs = Date.parse(shift.inAt);
    if (!week || inMs < week.startMs) {
      week = { startMs: startOfISOWeek(inMs).getTime(), durationMs: 0, shifts: [] };
      weeks.push(week);
    }
    if (!isClockOutMissed(shift, nowMs)) week.durationMs += getShiftDurationMs(shift, nowMs);
    week.shifts.push(shift);
  }
  return weeks;
}

/** "This week", "Last week" or "14 Dec – 20 Dec 2026". */
export function describeWeek({ startMs }: ShiftWeek, nowMs: number): string {
  const weeksAgo = differenceInCalendarISOWeeks(nowMs, startMs);
  if (weeksAgo === 0) return 'This week';
  if (weeksAgo === 1) return 'Last week';
  return `${format(startMs, 'd MMM')} – ${formatDate(addDays(startMs, 6))}`;
}
