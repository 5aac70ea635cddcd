import { renderFlag } from './documentParts';
import { markup, type Content, type Markup } from './markup';
import type { TableLayout } from './renderTables';
import type { ReportEntry } from '../types';

const MAX_CELL_DETAILS_LENGTH = 100;

function hasLongDetails({ details }: ReportEntry): boolean {
  return details.length > MAX_CELL_DETAILS_LENGTH;
}

function renderDescription({ description, isFailedTest, voidText }: ReportEntry): Content {
  if (voidText !== undefined) return markup`<s>${description}</s>`;
  return isFailedTest ? markup`<span class="failed">${description}</span>` : description;
}

function renderDetails(entry: ReportEntry): Content {
  return [...entry.flags.map(renderFlag), !hasLongDetails(entry) && entry.details];
}

function renderNote(entry: ReportEntry): Markup | undefined {
  const details = hasLongDetails(entry) ? markup`<p>${entry.details}</p>` : undefined;
  return entry.voidText === undefined ? details : markup`${details}<b>${entry.voidText}</b>`;
}

export const ENTRY_TABLE: TableLayout<ReportEntry> = {
  columns: [
    { heading: 'Date', widthPercent: 18, renderCell: ({ dateText }) => dateText },
    { heading: 'Entry and result', widthPercent: 26, renderCell: renderDescription },
    { heading: 'Details', renderCell: renderDetails },
    { heading: 'Person', widthPercent: 16, renderCell: ({ personName }) => personName },
  ],
  renderNote,
};
