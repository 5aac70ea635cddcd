import { DATE_ORDERS, getDateReadings, type DateOrder, type DateReadings } from './dateCells';
import { findPossibleNotations, listDistinctValues } from './notations';
import { DECIMAL_MARKS, getNumberReadings, type DecimalMark } from './numberCells';
import { DATE_FIELDS } from './registerFields';
import type { MappedColumn, TableRow } from './types';
import { FIELD_UNITS } from './units';

/** A date of the file, and what it means in each order that the file can be in. */
export interface AmbiguousDate {
  cell: string;
  readings: DateReadings;
}

function listDistinctCells(rows: readonly TableRow[], columns: readonly MappedColumn[]): string[] {
  return [...new Set(columns.flatMap(({ index }) => rows.map(({ cells }) => cells[index] ?? '')))];
}

export function detectDecimalMarks(
  rows: readonly TableRow[],
  columns: readonly MappedColumn[],
): readonly DecimalMark[] {
  const numberColumns = columns.filter(({ field }) => FIELD_UNITS[field]);
  const cellReadings = listDistinctCells(rows, numberColumns).map(getNumberReadings);
  return findPossibleNotations(DECIMAL_MARKS, cellReadings);
}

export function detectDateOrders(
  rows: readonly TableRow[],
  columns: readonly MappedColumn[],
): { dateOrders: readonly DateOrder[]; ambiguousDate?: AmbiguousDate } {
  const dateColumns = columns.filter(({ field }) => DATE_FIELDS.includes(field));
  const dates = listDistinctCells(rows, dateColumns).map((cell) => ({
    cell,
    readings: getDateReadings(cell),
  }));
  const dateOrders = findPossibleNotations(
    DATE_ORDERS,
    dates.map(({ readings }) => readings),
  );
  const example = dates.find(({ readings }) => listDistinctValues(readings, dateOrders).length > 1);
  if (!example) return { dateOrders };
  const readings = Object.fromEntries(dateOrders.map((order) => [order, example.readings[order]]));
  return { dateOrders, ambiguousDate: { cell: example.cell, readings } };
}
