import { findMonthNumber, splitDateParts } from './dateParts';
import { listDistinctValues, type Readings } from './notations';
import type { CellResult } from './types';
import { convertUnit, findUnit, INCH, type Unit } from './units';

export const DECIMAL_MARKS = ['point', 'comma'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

interface NumberFormat {
  decimalMarks: readonly DecimalMark[];
  /** The unit of a cell that names none, as the file writes it. Defaults to `targetUnit`. */
  columnUnit?: string;
  targetUnit: Unit;
}

const POINT_PATTERN = /^[+-]?(\d*|[1-9]\d{0,2}([, '’]\d{3})+)(\.\d+)?(e[+-]?\d+)?$/i;
const COMMA_PATTERN = /^[+-]?(\d*|[1-9]\d{0,2}([. '’]\d{3})+)(,\d+)?(e[+-]?\d+)?$/i;
const INCH_FRACTION_PATTERN = /^(?:(\d+)[ -])?(\d+)\/(2|4|8|16|32)$/;

/** The unit is whatever follows the last digit. */
function splitQuantity(cell: string) {
  const numberText = /^.*\d/.exec(cell)?.[0] ?? '';
  return { numberText, unitText: cell.slice(numberText.length).trim() };
}

function toFiniteNumber(text: string): number | undefined {
  const value = Number.parseFloat(text);
  return Number.isFinite(value) ? value : undefined;
}

export function getNumberReadings(cell: string): Readings<DecimalMark, number> {
  const { numberText } = splitQuantity(cell);
  return {
    point: POINT_PATTERN.test(numberText)
      ? toFiniteNumber(numberText.replace(/[, '’]/g, ''))
      : undefined,
    comma: COMMA_PATTERN.test(numberText)
      ? toFiniteNumber(numberText.replace(/[. '’]/g, '').replace(',', '.'))
      : undefined,
  };
}

/** Reads "3/4" and "1 1/2". */
function parseInchFraction(numberText: string): number | undefined {
  const [, whole = 0, numerator, denominator] = INCH_FRACTION_PATTERN.exec(numberText) ?? [];
  const fraction = Number(numerator) / Number(denominator);
  return fraction < 1 ? Number(whole) + fraction : undefined;
}

/** Reads a number with an optional unit, and converts it to `targetUnit`. */
export function parseNumberCell(cell: string, format: NumberFormat): CellResult<number> {
  const { decimalMarks, columnUnit, targetUnit } = format;
  const { numberText, unitText } = splitQuantity(cell);
  const statedUnit = unitText || columnUnit;
  const unit = statedUnit ? findUnit(statedUnit) : targetUnit;
  // Where dates have dots, Excel turns a typed 22.5 into "22.mai".
  if (!unit && splitDateParts(cell).some(findMonthNumber)) return { errorCode: 'number_is_date' };

  const values = listDistinctValues(getNumberReadings(cell), decimalMarks);
  if (values.length > 1) return { errorCode: 'ambiguous_number' };
  const value = values[0] ?? (unit === INCH ? parseInchFraction(numberText) : undefined);
  if (value === undefined) return { errorCode: 'invalid_number' };
  if (unit?.dimension !== targetUnit.dimension) return { errorCode: 'unknown_unit' };
  return { value: convertUnit(value, unit, targetUnit) };
}
