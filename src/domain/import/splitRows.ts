import Papa from 'papaparse';

import type { TableRow } from './types';

interface SplitResult {
  /** The rows that are not empty. */
  rows: TableRow[];
  /** The row of a quote that is never closed. Splitting stops there. */
  unclosedQuoteRowNumber?: number;
}

/** Papa Parse opens a quoted cell only directly after the separator, and people type `a, "b, c"`. */
function removeSpacesBeforeQuotes(text: string, separator: string): string {
  const quotedCell = new RegExp(`(^|[${separator}\n]) *("[^"]*(?:""[^"]*)*")`, 'g');
  return text.replace(quotedCell, '$1$2');
}

/** `text` must have "\n" line ends. Stops after `maxRowCount` rows that are not empty. */
export function splitRows(text: string, separator: string, maxRowCount: number): SplitResult {
  const result: SplitResult = { rows: [] };
  let rowNumber = 0;
  Papa.parse<string[]>(removeSpacesBeforeQuotes(text, separator), {
    delimiter: separator,
    newline: '\n',
    step: ({ data, errors }, parser) => {
      rowNumber += 1;
      const cells = data.map((cell) => cell.trim());
      if (cells.some((cell) => cell !== '')) result.rows.push({ rowNumber, cells });
      if (errors.length > 0) result.unclosedQuoteRowNumber = rowNumber;
      if (errors.length > 0 || result.rows.length >= maxRowCount) parser.abort();
    },
  });
  return result;
}

export function listFilledCells({ cells }: TableRow): string[] {
  return cells.filter((cell) => cell !== '');
}
