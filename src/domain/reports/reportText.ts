import type { ExceptionKind, ReportFlag } from './types';
import { NET_FLAG_LABELS } from '../labels';

export const NOT_RECORDED = 'Not recorded';

/** In the order that a report lists them. */
export const EXCEPTION_KINDS = ['failed', 'overdue', 'never_tested', 'override'] as const;

export const EXCEPTION_FLAGS: Record<ExceptionKind, ReportFlag> = {
  failed: { label: NET_FLAG_LABELS.failed, tone: 'danger' },
  overdue: { label: NET_FLAG_LABELS.overdue, tone: 'danger' },
  never_tested: { label: 'Never tested', tone: 'warning' },
  override: { label: 'Deployed by override', tone: 'danger' },
};

export interface SectionText {
  title: string;
  description?: string;
  emptyMessage?: string;
}

export const INTEGRITY_SECTIONS = {
  summary: {
    title: 'Summary',
    description:
      'Covers the nets now at this site, and those that were there at any time in the period. Statuses and flags are as at the report’s date.',
  },
  exceptions: {
    title: 'Exceptions',
    emptyMessage: 'The records show no exceptions.',
  },
  nets: {
    title: 'Nets',
    description:
      'The minimum is the one that applied to that test. Repairs are those in the period.',
    emptyMessage: 'No nets were at this site.',
  },
  work: {
    title: 'Inspections, tests, repairs and treatments',
    description:
      'By net, then by date, wherever the work was done. Any entry marked “Not applied” conflicted with another change: it did not change the net, and is not counted.',
    emptyMessage: 'None were recorded in this period.',
  },
  voided: {
    title: 'Voided entries',
    description: 'A site manager withdrew these entries. They are not counted.',
    emptyMessage: 'No entry from this period was voided.',
  },
} satisfies Record<string, SectionText>;
