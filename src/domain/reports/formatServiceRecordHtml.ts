import { formatDocument, renderFacts, renderFlag, renderSection } from './html/documentParts';
import { ENTRY_TABLE } from './html/entryTable';
import { markup } from './html/markup';
import { renderTables } from './html/renderTables';
import type { ReportTheme } from './html/stylesheet';
import { listMetadataFacts, type ReportMetadata } from './reportMetadata';
import type { SectionText } from './reportText';
import type { ServiceRecord } from './types';

const HISTORY_SECTION: SectionText = {
  title: 'History',
  description:
    'Every entry, oldest first. A voided entry is struck through. One marked “Not applied” conflicted with another change, and did not change the net.',
  emptyMessage: 'Nothing has been recorded for this net.',
};

export function formatServiceRecordHtml(
  record: ServiceRecord,
  metadata: ReportMetadata,
  theme: ReportTheme,
): string {
  const { code, name, note } = record.net;
  const condition = markup`${record.flags.map(renderFlag)}${renderFacts(record.conditionFacts)}`;
  const body = [
    renderFacts(listMetadataFacts(metadata)),
    renderSection({ title: 'Identity' }, [renderFacts(record.identityFacts)]),
    renderSection({ title: 'Origin' }, [renderFacts(record.originFacts)]),
    renderSection({ title: 'Current condition' }, [condition]),
    note !== undefined && renderSection({ title: 'Note' }, [markup`<p>${note}</p>`]),
    renderSection(HISTORY_SECTION, renderTables(ENTRY_TABLE, record.entries)),
  ];
  const { organisationName } = metadata;
  const subject = [code, name].filter(Boolean).join(' · ');
  return formatDocument({ organisationName, title: 'Net service record', subject, body }, theme);
}
