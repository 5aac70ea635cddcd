import { getDayNumber } from '../dueDates';
import { formatDate, formatTime } from '../format';

/**
 * Formats each day and each minute of the day once, because date-fns is too slow on a phone to call
 * for every entry. Use one instance per report: the phone's time zone can change between reports.
 */
export class DateFormatter {
  private readonly datesByDayNumber: Record<number, string> = {};
  private readonly timesByMinute: Record<number, string> = {};

  formatDate(instant: Date): string {
    return (this.datesByDayNumber[getDayNumber(instant)] ??= formatDate(instant));
  }

  formatDateTime(instant: Date): string {
    const minute = instant.getHours() * 60 + instant.getMinutes();
    const time = (this.timesByMinute[minute] ??= formatTime(instant));
    return `${this.formatDate(instant)}, ${time}`;
  }
}
