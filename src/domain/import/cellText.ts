import { FORMULA_PATTERN } from '../export/formatCsv';

const PLACEHOLDERS = String.raw`[-–—?]+|#?n/a|n\.?a\.?|none|nil|null|nan|unknown|not known|tb[acd]`;
const PLACEHOLDER_PATTERN = new RegExp(`^(?:${PLACEHOLDERS})$`, 'i');
const ESCAPABLE_PLACEHOLDER_PATTERN = new RegExp(`^'*(?:${PLACEHOLDERS})$`, 'i');

/** Whether a trimmed cell is empty, or holds what people type for "no value", such as n/a. */
export function isBlankCell(cell: string): boolean {
  return cell === '' || PLACEHOLDER_PATTERN.test(cell);
}

/**
 * Gives a leading apostrophe to text that an import would take for a placeholder. `formatCsv` does
 * the same for formulas.
 */
export function escapePlaceholder(text: string): string {
  const needsEscape = ESCAPABLE_PLACEHOLDER_PATTERN.test(text) && !FORMULA_PATTERN.test(text);
  return needsEscape ? `'${text}` : text;
}

/** Removes the one apostrophe that an export put before a formula or a placeholder. */
function unescapeCell(cell: string): string {
  const isEscaped =
    cell.startsWith("'") &&
    (FORMULA_PATTERN.test(cell) || ESCAPABLE_PLACEHOLDER_PATTERN.test(cell));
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
