/** Undefined unless `bytes` is UTF-8 text. */
export function decodeUtf8Text(bytes: Uint8Array): string | undefined {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    // NUL is valid UTF-8, but only binary files and UTF-16 contain it.
    return text.includes('\0') ? undefined : text;
  } catch {
    return undefined;
  }
}
