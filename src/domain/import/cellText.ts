import { FORMULA_PATTERN } from '../export/formatCsv';

const PLACEHOLDERS = String.raw`[-–—?]+|#?n/a|#n/d|#i/t|n\.?a\.?|none|nil|null|nan|unknown|not known|tb[acd]`;
const FORMULA_ERRORS = String.raw`#[a-z¡¿][a-z/0]+[!?]`;
const SCIENTIFIC_NUMBERS = String.raw`\d([.,]\d+)?e\+\d\d`;

const PLACEHOLDER_PATTERN = new RegExp(`^(${PLACEHOLDERS})$`, 'i');
const FORMULA_ERROR_PATTERN = new RegExp(`^${FORMULA_ERRORS}$`, 'i');
const SCIENTIFIC_NUMBER_PATTERN = new RegExp(`^${SCIENTIFIC_NUMBERS}$`, 'i');
/** Text that the import does not take literally, after any number of apostrophes. */
const RESERVED_TEXT_PATTERN = new RegExp(
  `^'*(${PLACEHOLDERS}|${FORMULA_ERRORS}|${SCIENTIFIC_NUMBERS})$`,
  'i',
);

/** Whether a trimmed cell is empty, or holds what people type for "no value", such as n/a. */
export function isBlankCell(cell: string): boolean {
  return cell === '' || PLACEHOLDER_PATTERN.test(cell);
}

/** Such as #REF! or #NAME?, and their translations, such as #¡VALOR! */
export function isFormulaError(cell: string): boolean {
  return FORMULA_ERROR_PATTERN.test(cell);
}

/** Excel saves a number of 12 digits or more as 2.02601E+11, which loses its last digits. */
export function isScientificNumber(cell: string): boolean {
  return SCIENTIFIC_NUMBER_PATTERN.test(cell);
}

/** Gives reserved text a leading apostrophe. `formatCsv` does the same for formulas. */
export function escapeReservedText(text: string): string {
  const needsEscape = RESERVED_TEXT_PATTERN.test(text) && !FORMULA_PATTERN.test(text);
  return needsEscape ? `'${text}` : text;
}

/** Removes the one apostrophe that an export put before a formula or reserved text. */
function unescapeCell(cell: string): string {
  const isEscaped =
    cell.startsWith("'") && (FORMULA_PATTERN.test(cell) || RESERVED_TEXT_PATTERN.test(cell));
  return isEscaped ? cell.slice(1) : cell;
}

/** The text that a cell stands for. Some systems write `="007"` to keep a code's leading zeros. */
export function getCellText(cell: string): string {
  return /^="([^"]+)"$/.exec(cell)?.[1] ?? unescapeCell(cell);
}

/** The form in which keywords are compared: "In-Repair" and "in repair." are both "inrepair". */
export function normalizeKeyword(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_\-–.,:;/*?!()[\]]+/g, '');
}
