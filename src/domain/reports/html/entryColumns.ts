import { renderFlag } from './documentParts';
import { markup, type Content } from './markup';
import type { Column } from './renderTables';
import type { ReportEntry } from '../types';

function renderDescription({ description, isFailedTest, voidText }: ReportEntry): Content {
  if (voidText !== undefined) return markup`<s>${description}</s>`;
  return isFailedTest ? markup`<span class="failed">${description}</span>` : description;
}

function renderDetails({ flags, details, voidText }: ReportEntry): Content {
  if (flags.length === 0 && voidText === undefined) return details;
  return [flags.map(renderFlag), details, voidText && markup`<p><b>${voidText}</b></p>`];
}

export const ENTRY_COLUMNS: readonly Column<ReportEntry>[] = [
  { heading: 'Date', widthPercent: 17, renderCell: ({ dateText }) => dateText },
  { heading: 'Entry and result', widthPercent: 25, renderCell: renderDescription },
  { heading: 'Details', renderCell: renderDetails },
  { heading: 'Person', widthPercent: 16, renderCell: ({ personName }) => personName },
];
