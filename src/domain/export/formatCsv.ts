import Papa from 'papaparse';

export type CsvCell = string | number | undefined;

/**
 * Text that a spreadsheet would run as a formula gets a leading apostrophe. So does such text that
 * already has one, which lets the import remove exactly one.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** The byte-order mark makes Excel read the file as UTF-8. */
export function formatCsv(headings: string[], rows: CsvCell[][]): string {
  return (
    Papa.BYTE_ORDER_MARK + Papa.unparse([headings, ...rows], { escapeFormulae: FORMULA_PATTERN })
  );
}
