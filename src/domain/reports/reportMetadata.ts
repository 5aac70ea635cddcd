import { NOT_RECORDED } from './reportText';
import type { ReportFact } from './types';
import { formatCount, formatDateTime } from '../format';

/** Who made a report, and how current their phone's records were. */
export interface ReportMetadata {
  organisationName: string;
  authorName: string;
  createdAtMs: number;
  /** The phone's IANA time zone, in which every date and time is printed. */
  timeZone: string;
  lastSyncMs: number | undefined;
  pendingCount: number;
  notSentCount: number;
}

function describeChanges(changeCount: number, inclusionText: string): string {
  return changeCount === 0 ? 'None' : `${formatCount(changeCount, 'change')}, ${inclusionText}`;
}

export function listMetadataFacts(metadata: ReportMetadata): ReportFact[] {
  const { lastSyncMs, pendingCount, notSentCount } = metadata;
  const lastSyncText = lastSyncMs === undefined ? NOT_RECORDED : formatDateTime(lastSyncMs);
  const facts = [
    { label: 'Made by', value: metadata.authorName },
    { label: 'Made on', value: formatDateTime(metadata.createdAtMs) },
    { label: 'Time zone', value: metadata.timeZone },
    { label: 'Last sync', value: lastSyncText },
    { label: 'Pending sync', value: describeChanges(pendingCount, 'included') },
  ];
  if (notSentCount > 0) {
    facts.push({ label: 'Not sent', value: describeChanges(notSentCount, 'not included') });
  }
  return facts;
}
