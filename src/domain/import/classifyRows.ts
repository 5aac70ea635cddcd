import { isBlankCell } from './cellText';
import type { Table } from './readTable';
import { listFilledCells } from './splitRows';
import type { TableRow } from './types';

interface ClassifiedRows {
  dataRows: TableRow[];
  /** Totals, notes and section titles. */
  ignoredRows: TableRow[];
}

const TOTAL_LABEL_PATTERN = /^((grand |sub-? ?)?totals?($|[\s:])|(sum|count|average):?$)/i;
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
  const entries = rows
    .filter((row) => !isRepeatedHeader(row, header))
    .map((row) => {
      const cells = listFilledCells(row);
      return { row, isTotal: isTotalRow(cells), isSparse: cells.length <= maxNoteCellCount };
    });

  // A row with nothing but a code is a net, so a sparse row is compared with the other rows' codes.
  const isProse = createProseTest(
    entries
      .filter(({ isTotal, isSparse }) => !isTotal && !isSparse)
      .map(({ row }) => row.cells[codeIndex] ?? '')
      .filter((code) => code !== ''),
  );

  const result: ClassifiedRows = { dataRows: [], ignoredRows: [] };
  for (const { row, isTotal, isSparse } of entries) {
    const text = row.cells[codeIndex] || row.cells[0] || '';
    const isNote = isSparse && text !== '' && isProse(text);
    (isTotal || isNote ? result.ignoredRows : result.dataRows).push(row);
  }
  return result;
}
