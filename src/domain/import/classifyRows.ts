import { isBlankCell } from './cellText';
import type { Table } from './readTable';
import { listFilledCells } from './splitRows';
import type { TableRow } from './types';

interface ClassifiedRows {
  dataRows: TableRow[];
  /** Totals, notes and section titles. */
  ignoredRows: TableRow[];
}

const TOTAL_LABEL_PATTERN = /^((grand |sub-? ?)?total[st]?($|[\s:])|(suma?|count|average):?$)/i;
/** Matches 1,334.5 and 1.334,5, but no date. */
const FIGURE_PATTERN = /^\d+([ .,]\d{3})*([.,]\d+)? ?%?$/;
/** From this width, a row of two cells can be a note, such as "Checked by" and a name. */
const WIDE_TABLE_COLUMN_COUNT = 6;

function countWords(text: string): number {
  return text.split(' ').length;
}

function isRepeatedHeader({ cells }: TableRow, header: TableRow): boolean {
  return header.cells.every(
    (heading, index) => heading.toLowerCase() === (cells[index] ?? '').toLowerCase(),
  );
}

function isTotalRow([label = '', ...values]: string[]): boolean {
  return (
    TOTAL_LABEL_PATTERN.test(label) && values.every((cell) => /^\d/.test(cell) || isBlankCell(cell))
  );
}

/** A label with no digit, followed only by numbers, such as "Avg, 25.75, 667". */
function isLabelWithFigures([label = '', ...values]: string[]): boolean {
  return !/\d/.test(label) && values.every((cell) => FIGURE_PATTERN.test(cell));
}

function hasTextValue({ cells }: TableRow, codeIndex: number): boolean {
  return cells.some((cell, index) => index !== codeIndex && cell && !FIGURE_PATTERN.test(cell));
}

/** Returns a test for text that is unlike all of `codes`: it has more words, or lacks a digit. */
function createProseTest(codes: string[]): (text: string) => boolean {
  if (codes.length === 0) return () => false;
  const maxWordCount = codes.reduce((count, code) => Math.max(count, countWords(code)), 0);
  const isDigitUsual = codes.every((code) => /\d/.test(code));
  return (text) => countWords(text) > maxWordCount || (isDigitUsual && !/\d/.test(text));
}

/** Separates the rows that describe nets from what people write between and below them. */
export function classifyRows({ header, rows }: Table, codeIndex: number): ClassifiedRows {
  const maxNoteCellCount = header.cells.length >= WIDE_TABLE_COLUMN_COUNT ? 2 : 1;
  const bodyRows = rows.filter((row) => !isRepeatedHeader(row, header));
  // In a table of codes and numbers alone, every net is a label with figures.
  const hasTextValues = bodyRows.some((row) => hasTextValue(row, codeIndex));
  const entries = bodyRows.map((row) => {
    const cells = listFilledCells(row);
    const isSparse = cells.length <= maxNoteCellCount;
    const isPossibleNote = isSparse || (hasTextValues && isLabelWithFigures(cells));
    return { row, isTotal: isTotalRow(cells), isPossibleNote };
  });

  // A row with only a code is a net, so a possible note is compared with the other rows' codes.
  const isProse = createProseTest(
    entries
      .filter(({ isTotal, isPossibleNote }) => !isTotal && !isPossibleNote)
      .map(({ row }) => row.cells[codeIndex] ?? '')
      .filter((code) => code !== ''),
  );

  const result: ClassifiedRows = { dataRows: [], ignoredRows: [] };
  for (const { row, isTotal, isPossibleNote } of entries) {
    const text = row.cells[codeIndex] || row.cells[0] || '';
    const isNote = isPossibleNote && text !== '' && isProse(text);
    if (isTotal || isNote) result.ignoredRows.push(row);
    else result.dataRows.push(row);
  }
  return result;
}
