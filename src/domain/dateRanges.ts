import {
  addDays,
  endOfDay,
  endOfMonth,
  endOfYear,
  startOfMonth,
  startOfYear,
  subDays,
  subMonths,
  subYears,
} from 'date-fns';

import { parseCalendarDate, toCalendarDate, type DateRange } from './calendarDates';
import { formatShortCalendarDate } from './format';

function createRange(start: Date, end: Date): DateRange {
  return { startDate: toCalendarDate(start), endDate: toCalendarDate(end) };
}

/** Ranges that people ask for often, keyed by their label. */
export function getDateRangePresets(now: Date) {
  const lastMonth = subMonths(now, 1);
  const lastYear = subYears(now, 1);
  return {
    Today: createRange(now, now),
    'Last 7 days': createRange(subDays(now, 6), now),
    'Last 30 days': createRange(subDays(now, 29), now),
    'Last month': createRange(startOfMonth(lastMonth), endOfMonth(lastMonth)),
    'Last 12 months': createRange(addDays(lastYear, 1), now),
    'Last year': createRange(startOfYear(lastYear), endOfYear(lastYear)),
  };
}

/** The range's instants in the phone's time zone: `startMs <= instant < endMs`. */
export function getRangeBounds({ startDate, endDate }: DateRange): {
  startMs: number;
  endMs: number;
} {
  return {
    startMs: parseCalendarDate(startDate).getTime(),
    endMs: endOfDay(parseCalendarDate(endDate)).getTime() + 1,
  };
}

export function formatDateRange({ startDate, endDate }: DateRange): string {
  const start = formatShortCalendarDate(startDate);
  return startDate === endDate ? start : `${start} – ${formatShortCalendarDate(endDate)}`;
}
