import { isExists } from 'date-fns';

import type { CalendarDate } from '../../generated/zod.gen';
import { isInSupportedRange } from '../timestamps';
import { findMonthNumber, splitDateParts } from './dateParts';
import { listDistinctValues, type Readings } from './notations';
import type { CellResult } from './types';

export const DATE_ORDERS = ['day_first', 'month_first', 'year_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];
export type DateReadings = Readings<DateOrder, CalendarDate>;

/** Two-digit years lie in 1970 to 2069, since the API takes no earlier date. */
function expandYear(year: string): string {
  if (year.length !== 2) return year;
  return (Number(year) < 70 ? '20' : '19') + year;
}

/** Undefined unless the parts name a day that exists and that the API accepts. */
function buildDate(yearText: string, monthText: string, day: string): CalendarDate | undefined {
  const year = expandYear(yearText);
  const month = String(findMonthNumber(monthText) ?? monthText);
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const isValid =
    /^\d{4}-\d\d-\d\d$/.test(date) &&
    isExists(Number(year), Number(month) - 1, Number(day)) &&
    isInSupportedRange(date);
  return isValid ? date : undefined;
}

function createFixedReadings(date: CalendarDate | undefined): DateReadings {
  return { day_first: date, month_first: date, year_first: date };
}

export function getDateReadings(cell: string): DateReadings {
  const [first, second, third, extraPart] = splitDateParts(cell);
  if (!first || !second || !third || extraPart) return {};
  if (/^\d{4}$/.test(first)) return createFixedReadings(buildDate(first, second, third));
  if (/^\D/.test(first)) return createFixedReadings(buildDate(third, first, second));
  if (/^\D/.test(second)) return createFixedReadings(buildDate(third, second, first));
  return {
    day_first: buildDate(third, second, first),
    month_first: buildDate(third, first, second),
    // Only the short form of an ISO date, 26-03-14, starts with a two-digit year.
    year_first: /^\d\d-\d\d-/.test(cell) ? buildDate(first, second, third) : undefined,
  };
}

/** `dateOrders` are the orders that the file can be in. */
export function parseDateCell(
  cell: string,
  dateOrders: readonly DateOrder[],
): CellResult<CalendarDate> {
  const readings = getDateReadings(cell);
  const [date, otherDate] = listDistinctValues(readings, dateOrders);
  if (otherDate) return { errorCode: 'ambiguous_date' };
  if (date) return { value: date };
  const hasOtherOrder = listDistinctValues(readings, DATE_ORDERS).length > 0;
  return { errorCode: hasOtherOrder ? 'date_order_mismatch' : 'invalid_date' };
}
