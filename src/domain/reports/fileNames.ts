import { toCalendarDate, type DateRange } from '../calendarDates';

// Leaves room for the dates within the 80 characters that a shared file's name can have.
const MAX_SUBJECT_LENGTH = 36;

/** Keeps only the letters, digits and hyphens of `subject`, which every file system accepts. */
function formatFileName(title: string, subject: string, dateText: string): string {
  const words = subject.slice(0, MAX_SUBJECT_LENGTH).match(/[\p{L}\p{M}\p{N}-]+/gu) ?? [];
  return `${[title, ...words, dateText].join(' ')}.pdf`;
}

export function formatIntegrityReportFileName(siteName: string, range: DateRange): string {
  return formatFileName('Integrity report', siteName, `${range.startDate} to ${range.endDate}`);
}

export function formatServiceRecordFileName(netCode: string, createdAtMs: number): string {
  return formatFileName('Service record', netCode, toCalendarDate(createdAtMs));
}
