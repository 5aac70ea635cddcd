import type * as z from 'zod';

import { zName, zNetCreatePayload, zTagUid } from '../../generated/zod.gen';
import { convertCalendarDateToTimestamp } from '../calendarDates';
import { isRandomTagUid } from '../tagUids';
import {
  getCellText,
  isBlankCell,
  isFormulaError,
  isScientificNumber,
  normalizeKeyword,
} from './cellText';
import { parseDateCell, type DateOrder } from './dateCells';
import { findBoolean, findIntervalDays, findLocationKind, findStatus } from './keywords';
import { parseNumberCell, type DecimalMark } from './numberCells';
import { DATE_FIELDS, type RegisterField } from './registerFields';
import type {
  CellResult,
  MappedColumn,
  RegisterErrorCode,
  RegisterNet,
  StatusAnswers,
} from './types';
import { FIELD_UNITS } from './units';

/** What holds for every cell of one file. */
export interface CellContext {
  decimalMarks: readonly DecimalMark[];
  dateOrders: readonly DateOrder[];
  statusesByKeyword?: StatusAnswers;
  now: Date;
}

export type FieldResult = CellResult<RegisterNet[RegisterField]>;

const FIELD_LIMITS: Partial<Record<RegisterField, z.ZodType>> = {
  ...zNetCreatePayload.shape,
  siteName: zName,
  locationName: zName,
};

const NEVER_DONE_PATTERN = /^(never|not yet|(never |not |not yet |un)(tested|treated|coated))$/i;

function checkLimits(value: string | number, field: RegisterField): FieldResult {
  const issue = FIELD_LIMITS[field]?.safeParse(value).error?.issues[0];
  if (!issue) return { value };
  const isText = typeof value === 'string';
  if (issue.code === 'too_big') {
    const errorCode = isText ? 'text_too_long' : 'number_too_large';
    return { errorCode, limit: Number(issue.maximum) };
  }
  if (isText) return { errorCode: 'invalid_text' };
  return issue.code === 'too_small'
    ? { errorCode: 'number_too_small', limit: Number(issue.minimum) }
    : { errorCode: 'number_not_integer' };
}

function requireKeyword(value: RegisterNet[RegisterField], errorCode: RegisterErrorCode) {
  return value === undefined || value === null ? { errorCode } : { value };
}

function parseDateField(cell: string, field: RegisterField, context: CellContext): FieldResult {
  const result = parseDateCell(cell, context.dateOrders);
  // A net can be on order, so only work on it cannot lie in the future.
  if ('errorCode' in result || field === 'purchaseDate') return result;
  const timestamp = convertCalendarDateToTimestamp(result.value, context.now);
  const isFuture = Date.parse(timestamp) > context.now.getTime();
  return isFuture ? { errorCode: 'future_date' } : { value: timestamp };
}

function parseTagUid(cell: string): FieldResult {
  const tagUid = cell.replace(/[: -]/g, '').toUpperCase();
  const isValid = zTagUid.safeParse(tagUid).success && !isRandomTagUid(tagUid);
  return isValid ? { value: tagUid } : { errorCode: 'invalid_tag_uid' };
}

/** Reads a trimmed cell as its column's field. The value is undefined when the cell gives none. */
export function parseCell(cell: string, column: MappedColumn, context: CellContext): FieldResult {
  const { field } = column;
  const targetUnit = FIELD_UNITS[field];
  const isDate = DATE_FIELDS.includes(field);

  // Before the test for blanks: as an interval, "none" means "Not required".
  const intervalDays = targetUnit?.dimension === 'duration' ? findIntervalDays(cell) : undefined;
  if (intervalDays !== undefined) return { value: intervalDays };
  const isNeverDone = (isDate || field === 'initialTestResultKg') && NEVER_DONE_PATTERN.test(cell);
  if (isNeverDone || isBlankCell(cell)) return { value: undefined };
  if (isFormulaError(cell)) return { errorCode: 'formula_error' };

  if (isDate) return parseDateField(cell, field, context);
  if (targetUnit) {
    const { decimalMarks } = context;
    const result = parseNumberCell(cell, { decimalMarks, columnUnit: column.unit, targetUnit });
    return 'errorCode' in result ? result : checkLimits(result.value, field);
  }
  switch (field) {
    case 'status': {
      const status = findStatus(cell) ?? context.statusesByKeyword?.get(normalizeKeyword(cell));
      return requireKeyword(status, 'unknown_status');
    }
    case 'locationKind':
      return requireKeyword(findLocationKind(cell), 'unknown_location_kind');
    case 'archived':
      return requireKeyword(findBoolean(cell), 'invalid_boolean');
    case 'tagUid':
      return parseTagUid(cell);
    default:
      if (isScientificNumber(cell)) return { errorCode: 'scientific_notation' };
      return checkLimits(getCellText(cell), field);
  }
}
