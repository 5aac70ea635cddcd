import type { RegisterField } from './registerFields';
import type { LocationKind, Net, NetStatus } from '../../generated/zod.gen';

/** A net as a register describes it. A value that the file does not give is omitted. */
export interface RegisterNet extends Partial<Pick<Net, RegisterField & keyof Net>> {
  code: string;
  siteName?: string;
  locationName?: string;
  locationKind?: LocationKind;
}

export interface TableRow {
  /** As a spreadsheet shows it: from 1, counting title and empty rows. */
  rowNumber: number;
  /** Trimmed. */
  cells: string[];
}

export interface NetRow {
  rowNumber: number;
  net: RegisterNet;
}

export interface RegisterColumn {
  index: number;
  /** The heading, or a name such as "Column C" where there is none. */
  name: string;
  /** The unit that the heading or a row of units gives, as written. */
  unit?: string;
  /** The column's first few distinct values. */
  sampleValues: string[];
  /** Undefined when the column is not imported. */
  field?: RegisterField;
}

export type MappedColumn = RegisterColumn & { field: RegisterField };

/** The status for each unknown word, by its keyword. Null leaves the word's rows out. */
export type StatusAnswers = ReadonlyMap<string, NetStatus | null>;

export type RegisterErrorCode =
  // The whole file
  | 'no_rows'
  | 'too_many_rows'
  | 'too_many_columns'
  | 'unclosed_quote'
  | 'missing_code_column'
  // One cell
  | 'formula_error'
  | 'scientific_notation'
  | 'invalid_text'
  | 'text_too_long'
  | 'invalid_number'
  | 'ambiguous_number'
  | 'number_is_date'
  | 'unknown_unit'
  | 'number_too_small'
  | 'number_too_large'
  | 'number_not_integer'
  | 'invalid_date'
  | 'ambiguous_date'
  | 'date_order_mismatch'
  | 'future_date'
  | 'unknown_status'
  | 'unknown_location_kind'
  | 'invalid_boolean'
  | 'invalid_tag_uid'
  // A row, against its other cells, the other rows or the organisation's records
  | 'extra_cells'
  | 'missing_code'
  | 'missing_value'
  | 'duplicate_code'
  | 'duplicate_tag'
  | 'archived_while_deployed'
  | 'cage_required'
  | 'warehouse_required';

interface CellError {
  errorCode: RegisterErrorCode;
  /** The API's limit that the value breaks. */
  limit?: number;
}

export type CellResult<Value> = { value: Value } | CellError;

export interface RegisterError extends CellError {
  rowNumber: number;
  /** Empty when the error concerns a whole row or the whole file. */
  columnName: string;
  field?: RegisterField;
  /** The text of the cell. */
  cell?: string;
}
