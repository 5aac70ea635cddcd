import { classifyRows } from './classifyRows';
import type { DateOrder } from './dateCells';
import { detectDateOrders, detectDecimalMarks, type AmbiguousDate } from './detectNotations';
import { listColumns, type ColumnMapping } from './listColumns';
import { listUnknownStatuses, type UnknownStatus } from './listUnknownStatuses';
import { parseRows } from './parseRows';
import { readTable } from './readTable';
import { REGISTER_HEADINGS } from './registerFields';
import type {
  MappedColumn,
  NetRow,
  RegisterColumn,
  RegisterError,
  RegisterNet,
  StatusAnswers,
  TableRow,
} from './types';

export interface RegisterOptions {
  /** Replaces the mapping that the headings suggest. */
  columnMapping?: ColumnMapping;
  /** False when the first row is a net. Defaults to true. */
  hasHeader?: boolean;
  /** The answer to `ambiguousDate`. Ignored when the file's own dates settle the order. */
  dateOrder?: DateOrder;
  /** The answers to `unknownStatuses`. A row whose word has no status is an error. */
  statusesByKeyword?: StatusAnswers;
  /** With it, a last test or treatment after today is an error. */
  now?: Date;
}

export interface NetRegister {
  /** The nets of the rows that have no error, in the file's order. */
  nets: RegisterNet[];
  /** The same nets, with their row numbers. */
  netRows: NetRow[];
  errors: RegisterError[];
  /** The names of the columns that have dates which cannot be read without `dateOrder`. */
  ambiguousDateColumns: string[];
  /** Empty when the file holds no usable table. `errors` then has the one cause. */
  columns: RegisterColumn[];
  /** Totals, notes and section titles. */
  ignoredRows: TableRow[];
  /** Present when the file leaves the date order open, whether or not `dateOrder` answers it. */
  ambiguousDate?: AmbiguousDate;
  /** Includes those that `statusesByKeyword` answers. */
  unknownStatuses: UnknownStatus[];
}

/** Later than any date that the API accepts. */
const DISTANT_FUTURE = new Date(2200, 0);

function createFailedRegister(error: RegisterError, columns: RegisterColumn[] = []): NetRegister {
  return {
    nets: [],
    netRows: [],
    errors: [error],
    ambiguousDateColumns: [],
    columns,
    ignoredRows: [],
    unknownStatuses: [],
  };
}

/** Reads the text of a CSV file. A value with two readings is an error, never a guess. */
export function parseNetRegister(text: string, options: RegisterOptions = {}): NetRegister {
  const { hasHeader = true, dateOrder, statusesByKeyword, now = DISTANT_FUTURE } = options;
  const table = readTable(text, hasHeader);
  if ('errorCode' in table) return createFailedRegister(table);

  const columns = listColumns(table, options.columnMapping);
  const mappedColumns = columns.filter((column): column is MappedColumn => Boolean(column.field));
  const codeColumn = mappedColumns.find(({ field }) => field === 'code');
  if (!codeColumn) {
    const position = { rowNumber: table.header.rowNumber, columnName: REGISTER_HEADINGS.code };
    return createFailedRegister({ ...position, errorCode: 'missing_code_column' }, columns);
  }

  const { dataRows, ignoredRows } = classifyRows(table, codeColumn.index);
  const { dateOrders, ambiguousDate } = detectDateOrders(dataRows, mappedColumns);
  const { netRows, errors } = parseRows(dataRows, mappedColumns, {
    headingCount: table.header.cells.length,
    decimalMarks: detectDecimalMarks(dataRows, mappedColumns),
    dateOrders: ambiguousDate && dateOrder ? [dateOrder] : dateOrders,
    statusesByKeyword,
    now,
  });
  const ambiguousDateErrors = errors.filter(({ errorCode }) => errorCode === 'ambiguous_date');
  return {
    nets: netRows.map(({ net }) => net),
    netRows,
    errors,
    ambiguousDateColumns: [...new Set(ambiguousDateErrors.map(({ columnName }) => columnName))],
    columns,
    ignoredRows,
    ambiguousDate,
    unknownStatuses: listUnknownStatuses(dataRows, mappedColumns),
  };
}
