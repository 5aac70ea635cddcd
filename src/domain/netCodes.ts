/** The form in which codes are compared: trimmed and in lower case, with leading zeros kept. */
export function normalizeNetCode(code: string): string {
  return code.trim().toLowerCase();
}
