import { getHeadingUnit, matchHeadings } from './headings';
import type { Table } from './readTable';
import type { RegisterField } from './registerFields';
import type { RegisterColumn, TableRow } from './types';

/** The field of each column, by column index. A column with no entry is not imported. */
export type ColumnMapping = Readonly<Record<number, RegisterField | undefined>>;

const SAMPLE_VALUE_COUNT = 3;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** As a spreadsheet names it: A for index 0, and AA for index 26. */
function getColumnLetters(index: number): string {
  const prefixIndex = Math.floor(index / LETTERS.length) - 1;
  const prefix = prefixIndex < 0 ? '' : getColumnLetters(prefixIndex);
  return prefix + LETTERS.charAt(index % LETTERS.length);
}

function listSampleValues(rows: readonly TableRow[], columnIndex: number): string[] {
  const values = new Set<string>();
  for (const { cells } of rows) {
    const cell = cells[columnIndex];
    if (cell) values.add(cell);
    if (values.size === SAMPLE_VALUE_COUNT) break;
  }
  return [...values];
}

/** The columns that have a heading or a value. */
export function listColumns(
  { header, units, rows }: Table,
  mapping: ColumnMapping = matchHeadings(header.cells),
): RegisterColumn[] {
  return header.cells.flatMap((heading, index) => {
    const sampleValues = listSampleValues(rows, index);
    if (heading === '' && sampleValues.length === 0) return [];
    return {
      index,
      name: heading.replace(/\s+/g, ' ') || `Column ${getColumnLetters(index)}`,
      unit: units[index] || getHeadingUnit(heading),
      sampleValues,
      field: mapping[index],
    };
  });
}

/** The mapping of `columns` with `field` at `columnIndex`, and at no other column. */
export function assignField(
  columns: readonly RegisterColumn[],
  columnIndex: number,
  field: RegisterField | undefined,
): ColumnMapping {
  const otherColumns = columns.filter((column) => column.field !== field);
  return {
    ...Object.fromEntries(otherColumns.map((column) => [column.index, column.field])),
    [columnIndex]: field,
  };
}
