import { formatCount } from '../../domain/format';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../../domain/import/fileLimits';
import { getNumberReadings } from '../../domain/import/numberCells';
import type { RegisterError } from '../../domain/import/types';
import { FIELD_UNITS, type Unit } from '../../domain/import/units';

const MAX_QUOTED_LENGTH = 40;

const UNIT_CHOICES: Record<Unit['dimension'], string> = {
  length: 'mm, cm, m, in or ft',
  strength: 'kg, lb, N or kN',
  duration: 'days, weeks, months or years',
};

export function quoteCell(cell: string): string {
  return cell.length > MAX_QUOTED_LENGTH ? `“${cell.slice(0, MAX_QUOTED_LENGTH)}…”` : `“${cell}”`;
}

function describeAmbiguousNumber(cell: string): string {
  const { point = 0, comma = 0 } = getNumberReadings(cell);
  const spellings = `${Math.max(point, comma)} or ${Math.min(point, comma).toFixed(4)}`;
  return `${quoteCell(cell)} can be read in two ways. Write it as ${spellings}.`;
}

/** Such as "Row 3, Last test". */
export function describeErrorPosition({ rowNumber, columnName }: RegisterError): string {
  return columnName === '' ? `Row ${rowNumber}` : `Row ${rowNumber}, ${columnName}`;
}

/** The cause and the fix, in the users' words. */
export function describeRegisterError(error: RegisterError): string {
  const { errorCode, rowNumber, field, cell = '', limit = 0 } = error;
  const value = quoteCell(cell);
  const { dimension = 'length', symbol = '' } = (field && FIELD_UNITS[field]) ?? {};
  const limitText = `${limit} ${limit === 1 ? symbol.replace(/s$/, '') : symbol}`;
  switch (errorCode) {
    case 'no_rows':
      return 'This file has no nets. It needs a row of headings, then one row for each net.';
    case 'too_many_rows':
      return `This file has more than ${formatCount(MAX_ROW_COUNT, 'row')}. Split it into smaller files and import each one.`;
    case 'too_many_columns':
      return `This file has more than ${MAX_COLUMN_COUNT} columns. Delete those that you do not need.`;
    case 'unclosed_quote':
      return `Row ${rowNumber} has a stray quotation mark ("). Remove it and choose the file again.`;
    case 'missing_code_column':
      return 'No column holds the codes of the nets.';
    case 'formula_error':
      return `${value} comes from a broken formula. Type the value in its place.`;
    case 'scientific_notation':
      return `The spreadsheet shortened this to ${value}. Format the column to show every digit, and save it again.`;
    case 'invalid_text':
      return 'This has a character that cannot be saved. Type it again.';
    case 'text_too_long':
      return `${value} is too long. Use at most ${limit} characters.`;
    case 'invalid_number':
      return `${value} is not a number. Enter one number, or leave the cell empty.`;
    case 'ambiguous_number':
      return describeAmbiguousNumber(cell);
    case 'number_is_date':
      return `The spreadsheet turned this into the date ${value}. Format the cell as a number, and type it again.`;
    case 'unknown_unit':
      return `The unit of ${value} is not known. Use ${UNIT_CHOICES[dimension]}, in the cell or its heading.`;
    case 'number_too_small':
      return `${value} is too small. Enter ${limitText} or more${dimension === 'duration' ? ', or “Not required”' : ''}.`;
    case 'number_too_large':
      return `${value} is too large. Enter ${limitText} or less.`;
    case 'number_not_integer':
      return `${value} is not a whole number of days.`;
    case 'invalid_date':
      return `${value} is not a real date. Write it like 14 March 2026.`;
    case 'ambiguous_date':
      return `${value} can be read in two ways. Write it like 14 March 2026.`;
    case 'date_order_mismatch':
      return `${value} does not fit the date order that you chose. Write it like 14 March 2026.`;
    case 'future_date':
      return `${value} is in the future. Enter the day on which the work was done.`;
    case 'unknown_status':
      return `You chose no status for ${value}. To import this row, go back and choose one.`;
    case 'unknown_location_kind':
      return `${value} is not a location type. Use Cage, Warehouse or Washing station.`;
    case 'invalid_boolean':
      return `${value} is neither Yes nor No.`;
    case 'invalid_tag_uid':
      return `${value} is not a usable tag UID. Empty the cell, and scan the tag later.`;
    case 'extra_cells':
      return 'This row has more cells than there are headings. Check for a value that is split in two.';
    case 'missing_code':
      return 'Every net needs a code.';
    case 'missing_value':
      return 'This cell is empty. Fill it in, or go back and choose a value.';
    case 'duplicate_code':
      return `An earlier row already has the code ${value}.`;
    case 'duplicate_tag':
      return `Another net already has the tag ${value}. Empty the cell, and scan the tag later.`;
    case 'archived_while_deployed':
      return 'A deployed net cannot be archived.';
    case 'cage_required':
      return `A deployed net must be at a cage, and ${value} is not one.`;
    case 'warehouse_required':
      return `A stored net must be in a warehouse, and ${value} is not one.`;
  }
}
