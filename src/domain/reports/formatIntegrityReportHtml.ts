import {
  formatDocument,
  renderFacts,
  renderFlag,
  renderSecondaryText,
  renderSection,
} from './html/documentParts';
import { ENTRY_TABLE } from './html/entryTable';
import { markup, type Content, type Markup } from './html/markup';
import { renderTables, type TableLayout } from './html/renderTables';
import type { ReportTheme } from './html/stylesheet';
import { listMetadataFacts, type ReportMetadata } from './reportMetadata';
import { EXCEPTION_FLAGS, INTEGRITY_SECTIONS } from './reportText';
import type {
  CountGroup,
  IntegrityReport,
  NetCondition,
  ReportEntry,
  ReportException,
  ReportNet,
} from './types';
import { hasFailedTest } from '../dueDates';
import { STATUS_LABELS } from '../labels';

function renderCountGroup({ title, counts }: CountGroup): Markup {
  const tiles = counts.map(
    ({ label, count, tone }) => markup`<div class="count ${tone}"><b>${count}</b>${label}</div>`,
  );
  return markup`<h3>${title}</h3><div class="counts">${tiles}</div>`;
}

function renderIdentity({ net }: NetCondition): Content {
  return markup`<b>${net.code}</b>${renderSecondaryText(net.name)}`;
}

function renderStatus({ net, locationText }: NetCondition): Content {
  return [STATUS_LABELS[net.status], renderSecondaryText(locationText)];
}

function renderLastTest({ net, lastTestText, testResultText }: NetCondition): Markup {
  const className = hasFailedTest(net) ? 'secondary failed' : 'secondary';
  return markup`${lastTestText}<p class="${className}">${testResultText}</p>`;
}

function renderFlagsAndOrigin({ flags, originFacts }: ReportNet): Markup {
  const originText = originFacts.map(({ label, value }) => `${label}: ${value}`).join(' · ');
  return markup`${flags.map(renderFlag)}${renderSecondaryText(originText || 'Origin not recorded')}`;
}

const EXCEPTION_TABLE: TableLayout<ReportException> = {
  columns: [
    {
      heading: 'Exception',
      widthPercent: 19,
      renderCell: ({ kind }) => renderFlag(EXCEPTION_FLAGS[kind]),
    },
    {
      heading: 'Net',
      widthPercent: 15,
      renderCell: ({ condition }) => markup`<b>${condition.net.code}</b>`,
    },
    { heading: 'Status', widthPercent: 22, renderCell: ({ condition }) => renderStatus(condition) },
    { heading: 'Details', renderCell: ({ details }) => details },
  ],
};

const NET_TABLE: TableLayout<ReportNet> = {
  columns: [
    { heading: 'Net', renderCell: renderIdentity },
    { heading: 'Status', widthPercent: 21, renderCell: renderStatus },
    { heading: 'Last test', widthPercent: 28, renderCell: renderLastTest },
    {
      heading: 'Last treatment',
      widthPercent: 18,
      renderCell: (row) => [row.lastTreatmentText, renderSecondaryText(row.lastChemical)],
    },
    { heading: 'Repairs', widthPercent: 8, renderCell: ({ repairCount }) => repairCount },
  ],
  renderNote: renderFlagsAndOrigin,
};

const NET_ENTRY_TABLE: TableLayout<ReportEntry> = {
  ...ENTRY_TABLE,
  columns: [
    { heading: 'Net', widthPercent: 11, renderCell: ({ netCode }) => markup`<b>${netCode}</b>` },
    ...ENTRY_TABLE.columns,
  ],
};

export function formatIntegrityReportHtml(
  report: IntegrityReport,
  metadata: ReportMetadata,
  theme: ReportTheme,
): string {
  const { summary, exceptions, nets, work, voided } = INTEGRITY_SECTIONS;
  const body = [
    renderFacts([...report.facts, ...listMetadataFacts(metadata)]),
    renderSection(summary, report.summary.map(renderCountGroup)),
    renderSection(exceptions, renderTables(EXCEPTION_TABLE, report.exceptions)),
    renderSection(nets, renderTables(NET_TABLE, report.nets)),
    renderSection(work, renderTables(NET_ENTRY_TABLE, report.workEntries)),
    renderSection(voided, renderTables(NET_ENTRY_TABLE, report.voidedEntries)),
  ];
  const { organisationName } = metadata;
  return formatDocument(
    { organisationName, title: 'Net integrity report', subject: report.siteName, body },
    theme,
  );
}
