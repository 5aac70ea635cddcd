import {
  formatDocument,
  renderFacts,
  renderFlag,
  renderSecondaryText,
  renderSection,
} from './html/documentParts';
import { ENTRY_COLUMNS } from './html/entryColumns';
import { markup, type Content, type Markup } from './html/markup';
import { renderTables, type Column } from './html/renderTables';
import type { ReportTheme } from './html/stylesheet';
import { listMetadataFacts, type ReportMetadata } from './reportMetadata';
import { EXCEPTION_FLAGS, INTEGRITY_SECTIONS, NOT_RECORDED } from './reportText';
import type {
  CountGroup,
  IntegrityReport,
  NetCondition,
  ReportEntry,
  ReportException,
  ReportNet,
} from './types';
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

function renderOrigin({ originFacts }: ReportNet): Content {
  if (originFacts.length === 0) return NOT_RECORDED;
  const lines = originFacts.map(({ label, value }) => markup`<p>${label}: ${value}</p>`);
  return markup`<div class="secondary">${lines}</div>`;
}

const EXCEPTION_COLUMNS: readonly Column<ReportException>[] = [
  {
    heading: 'Exception',
    widthPercent: 19,
    renderCell: ({ kind }) => renderFlag(EXCEPTION_FLAGS[kind]),
  },
  { heading: 'Net', widthPercent: 18, renderCell: ({ condition }) => renderIdentity(condition) },
  { heading: 'Status', widthPercent: 22, renderCell: ({ condition }) => renderStatus(condition) },
  { heading: 'Details', renderCell: ({ details }) => details },
];

const NET_COLUMNS: readonly Column<ReportNet>[] = [
  { heading: 'Net', widthPercent: 13, renderCell: renderIdentity },
  {
    heading: 'Status and flags',
    widthPercent: 23,
    renderCell: (row) => [renderStatus(row), row.flags.map(renderFlag)],
  },
  {
    heading: 'Last test',
    widthPercent: 20,
    renderCell: (row) => markup`${row.lastTestText}<p>${row.testResultText}</p>`,
  },
  { heading: 'Last treatment', widthPercent: 13, renderCell: (row) => row.lastTreatmentText },
  { heading: 'Repairs in period', widthPercent: 8, renderCell: ({ repairCount }) => repairCount },
  { heading: 'Origin', renderCell: renderOrigin },
];

const NET_ENTRY_COLUMNS: readonly Column<ReportEntry>[] = [
  { heading: 'Net', widthPercent: 11, renderCell: ({ netCode }) => markup`<b>${netCode}</b>` },
  ...ENTRY_COLUMNS,
];

export function formatIntegrityReportHtml(
  report: IntegrityReport,
  metadata: ReportMetadata,
  theme: ReportTheme,
): string {
  const { summary, exceptions, nets, work, voided } = INTEGRITY_SECTIONS;
  const body = [
    renderFacts([...report.facts, ...listMetadataFacts(metadata)]),
    renderSection(summary, report.summary.map(renderCountGroup)),
    renderSection(exceptions, renderTables(EXCEPTION_COLUMNS, report.exceptions)),
    renderSection(nets, renderTables(NET_COLUMNS, report.nets)),
    renderSection(work, renderTables(NET_ENTRY_COLUMNS, report.workEntries)),
    renderSection(voided, renderTables(NET_ENTRY_COLUMNS, report.voidedEntries)),
  ];
  const { organisationName } = metadata;
  return formatDocument(
    { organisationName, title: 'Net integrity report', subject: report.siteName, body },
    theme,
  );
}
