import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from './fileLimits';
import { matchHeadings } from './headings';
import { listFilledCells, splitRows } from './splitRows';
import type { RegisterError, RegisterErrorCode, TableRow } from './types';
import { findUnit } from './units';

export interface Table {
  header: TableRow;
  /** The cells of a row of units directly below the header. Empty when there is no such row. */
  units: string[];
  rows: TableRow[];
}

const SEPARATORS = [',', ';', '\t', '|'];
/** Excel reads this line and does not show it, so it has no row number. */
const SEPARATOR_LINE_PATTERN = /^"?sep=([,;\t|])"?[,;\t| ]*\n/i;
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_CHARACTER_COUNT = 50_000;

function normalizeText(text: string): string {
  return text
    .replace(/^\uFEFF/, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00A0\u202F]/g, ' ')
    .normalize('NFC');
}

function countKnownHeadings(row: TableRow): number {
  const fields = matchHeadings(row.cells).filter((field) => field !== undefined);
  // One match other than the code is more likely a title, such as "Site: Frøya", or a value.
  return fields.length > 1 || fields.includes('code') ? fields.length : 0;
}

/** The separator and row that give the most known headings or, failing that, the most cells. */
function findHeader(text: string, separators: string[]) {
  const leadingText = text.slice(0, HEADER_SEARCH_CHARACTER_COUNT);
  const candidates = separators.flatMap((separator) =>
    splitRows(leadingText, separator, HEADER_SEARCH_ROW_COUNT).rows.map((row, rowIndex) => ({
      separator,
      rowIndex,
      headingCount: countKnownHeadings(row),
      cellCount: listFilledCells(row).length,
    })),
  );
  return candidates.sort(
    (left, right) =>
      right.headingCount - left.headingCount ||
      right.cellCount - left.cellCount ||
      left.rowIndex - right.rowIndex,
  )[0];
}

function isUnitsRow(row: TableRow, header: TableRow): boolean {
  const codeIndex = Math.max(matchHeadings(header.cells).indexOf('code'), 0);
  const cells = listFilledCells(row);
  return (
    /^(units?:?|-)?$/i.test(row.cells[codeIndex] ?? '') &&
    cells.some((cell) => findUnit(cell)) &&
    !cells.some((cell) => /\d/.test(cell))
  );
}

function createFileError(errorCode: RegisterErrorCode, rowNumber = 1): RegisterError {
  return { rowNumber, columnName: '', errorCode };
}

/** Finds the table in the text of a CSV file. When `hasHeader` is false, its headings are empty. */
export function readTable(fileText: string, hasHeader: boolean): Table | RegisterError {
  const fullText = normalizeText(fileText);
  const statedSeparator = SEPARATOR_LINE_PATTERN.exec(fullText)?.[1];
  const text = fullText.replace(SEPARATOR_LINE_PATTERN, '');
  const position = findHeader(text, statedSeparator ? [statedSeparator] : SEPARATORS);
  if (!position) return createFileError('no_rows');
  if (position.cellCount > MAX_COLUMN_COUNT) return createFileError('too_many_columns');

  // The header, a row of units and one row too many are enough to know that a file is too long.
  const maxRowCount = position.rowIndex + MAX_ROW_COUNT + 3;
  const { rows, unclosedQuoteRowNumber } = splitRows(text, position.separator, maxRowCount);
  if (unclosedQuoteRowNumber) return createFileError('unclosed_quote', unclosedQuoteRowNumber);

  const [header, nextRow] = rows.slice(position.rowIndex);
  if (!header) return createFileError('no_rows');
  const units = nextRow && isUnitsRow(nextRow, header) ? nextRow.cells : [];
  const table = hasHeader
    ? { header, units, rows: rows.slice(position.rowIndex + (units.length > 0 ? 2 : 1)) }
    : { header: { ...header, cells: header.cells.map(() => '') }, units: [], rows };

  const firstExcessRow = table.rows[MAX_ROW_COUNT];
  if (firstExcessRow) return createFileError('too_many_rows', firstExcessRow.rowNumber);
  return table.rows.length === 0 ? createFileError('no_rows', header.rowNumber) : table;
}
