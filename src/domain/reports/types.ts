import type { EventType, Net } from '../../generated/zod.gen';
import type { DateRange } from '../calendarDates';

// A report holds finished text, so that the preview and the PDF cannot word a result differently.

export interface ReportFact {
  label: string;
  value: string;
}

export interface ReportFlag {
  label: string;
  tone: 'danger' | 'warning' | 'neutral';
}

/** One event, or a test or treatment from before the net was registered. */
export interface ReportEntry {
  id: string;
  type: EventType;
  netCode: string;
  timeMs: number;
  dateText: string;
  description: string;
  details: string;
  personName: string;
  isFailedTest: boolean;
  isHistoryOnly?: boolean;
  flags: ReportFlag[];
  /** Who voided the entry, when and why. */
  voidText?: string;
}

/** A net's state at the time of the report. */
export interface NetCondition {
  net: Net;
  locationText: string;
  lastTestText: string;
  /** The last result beside its minimum. Absent when the net was never tested. */
  testResultText?: string;
  lastTreatmentText: string;
  lastChemical?: string;
  flags: ReportFlag[];
}

export interface ReportNet extends NetCondition {
  id: string;
  originFacts: ReportFact[];
  repairCount: number;
}

export type ExceptionKind = 'failed' | 'overdue' | 'never_tested' | 'override';

export interface ReportException {
  id: string;
  kind: ExceptionKind;
  condition: NetCondition;
  details: string;
}

export interface CountGroup {
  title: string;
  counts: { label: string; count: number; tone?: ReportFlag['tone'] }[];
}

export interface IntegrityReport {
  siteName: string;
  range: DateRange;
  facts: ReportFact[];
  summary: CountGroup[];
  exceptions: ReportException[];
  nets: ReportNet[];
  workEntries: ReportEntry[];
  voidedEntries: ReportEntry[];
}

export interface ServiceRecord {
  net: Net;
  flags: ReportFlag[];
  identityFacts: ReportFact[];
  originFacts: ReportFact[];
  conditionFacts: ReportFact[];
  entries: ReportEntry[];
}
