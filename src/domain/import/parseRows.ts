import { normalizeNetCode } from '../netCodes';
import { parseCell, type CellContext, type FieldResult } from './parseCell';
import type { RegisterField } from './registerFields';
import type { MappedColumn, NetRow, RegisterError, RegisterNet, TableRow } from './types';

interface ParsedRows {
  /** The rows that have no error. */
  netRows: NetRow[];
  errors: RegisterError[];
}

type CellParser = (cell: string) => FieldResult;

/** For a column in which no value may repeat: the code or the tag UID. */
function createUniqueParser(column: MappedColumn, context: CellContext): CellParser {
  const isCode = column.field === 'code';
  const usedKeys = new Set<string>();
  return (cell) => {
    const result = parseCell(cell, column, context);
    if ('errorCode' in result) return result;
    if (result.value === undefined) return isCode ? { errorCode: 'missing_code' } : result;
    const key = normalizeNetCode(String(result.value));
    if (usedKeys.has(key)) return { errorCode: isCode ? 'duplicate_code' : 'duplicate_tag' };
    usedKeys.add(key);
    return result;
  };
}

/** Most columns repeat a few values, so each distinct cell is parsed once. */
function createCachingParser(column: MappedColumn, context: CellContext): CellParser {
  const resultsByCell = new Map<string, FieldResult>();
  return (cell) => {
    let result = resultsByCell.get(cell);
    if (!result) {
      result = parseCell(cell, column, context);
      resultsByCell.set(cell, result);
    }
    return result;
  };
}

/** `headingCount` is the number of cells in the header, empty ones included. */
export function parseRows(
  rows: readonly TableRow[],
  columns: readonly MappedColumn[],
  context: CellContext & { headingCount: number },
): ParsedRows {
  const columnParsers = columns.map((column) => {
    const isUnique = column.field === 'code' || column.field === 'tagUid';
    const createParser = isUnique ? createUniqueParser : createCachingParser;
    return { ...column, parse: createParser(column, context) };
  });

  // An unquoted separator in a value shifts the cells after it. Surplus cells are harmless only
  // when they are empty and every row has them, as when each line ends with a separator.
  const { headingCount } = context;
  const isEveryRowLonger = rows.every(({ cells }) => cells.length > headingCount);
  const isShifted = (cells: string[]) =>
    isEveryRowLonger ? cells.slice(headingCount).some(Boolean) : cells.length > headingCount;

  const netRows: NetRow[] = [];
  const errors: RegisterError[] = [];
  for (const { rowNumber, cells } of rows) {
    if (isShifted(cells)) {
      errors.push({ rowNumber, columnName: '', errorCode: 'extra_cells' });
      continue;
    }
    const previousErrorCount = errors.length;
    const values: Partial<Record<RegisterField, unknown>> = {};
    for (const { index, name, field, parse } of columnParsers) {
      const cell = cells[index] ?? '';
      const result = parse(cell);
      if ('errorCode' in result) {
        errors.push({ rowNumber, columnName: name, field, cell, ...result });
      } else if (result.value !== undefined) {
        values[field] = result.value;
      }
    }
    if (errors.length === previousErrorCount) {
      netRows.push({ rowNumber, net: values as RegisterNet });
    }
  }
  return { netRows, errors };
}
