import { format, lightFormat } from 'date-fns';

import { parseCalendarDate } from './calendarDates';
import type { CalendarDate } from '../generated/zod.gen';

// Dates and times are shown in the phone's time zone.
type Instant = Date | number | string;

export function formatDate(instant: Instant): string {
  return format(new Date(instant), 'd MMM yyyy');
}

export function formatTime(instant: Instant): string {
  return lightFormat(new Date(instant), 'HH:mm');
}

export function formatDateTime(instant: Instant): string {
  return `${formatDate(instant)}, ${formatTime(instant)}`;
}

export function formatCalendarDate(date: CalendarDate): string {
  return format(parseCalendarDate(date), 'd MMMM yyyy');
}

export function formatShortCalendarDate(date: CalendarDate): string {
  return formatDate(parseCalendarDate(date));
}

/** "1 net", "1,200 nets". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  const digits = String(count).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${digits} ${count === 1 ? singular : plural}`;
}
