import { lightFormat, parseISO, setHours } from 'date-fns';

import type { CalendarDate } from '../generated/zod.gen';

/** Both ends are included. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** The YYYY-MM-DD day of `instant` in the phone's time zone. */
export function toCalendarDate(instant: Date | number | string): CalendarDate {
  return lightFormat(new Date(instant), 'yyyy-MM-dd');
}

/** The start of `date` in the phone's time zone. `new Date(date)` would read it as UTC. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

/** The timestamp that a day in a form or an import stands for: local noon, or `now` for today. */
export function convertCalendarDateToTimestamp(date: CalendarDate, now: Date): string {
  const instant = date === toCalendarDate(now) ? now : setHours(parseCalendarDate(date), 12);
  return instant.toISOString();
}

function createDayFormat(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    // Hermes knows only the zones of the phone's system. The phone's own zone is the nearest match.
    return new Intl.DateTimeFormat('en');
  }
}

export function isSameDayInTimeZone(left: string, right: string, timeZone: string): boolean {
  const dayFormat = createDayFormat(timeZone);
  return dayFormat.format(new Date(left)) === dayFormat.format(new Date(right));
}
