import type { RecordChanges } from '../../domain/records/farmRecords';

/** In UTF-16 code units. Even at 3 bytes each, a chunk stays far below Android's 2 MB per value. */
export const MAX_CHUNK_LENGTH = 250_000;

/**
 * Encodes rows as JSON texts that each parse to a RecordChanges with one table. It yields one at a
 * time, so that a caller who stores each of them never blocks the UI for a whole table.
 */
export function* encodeChunks(changes: RecordChanges): Generator<string> {
  for (const [tableName, rows] of Object.entries(changes)) {
    const joinRows = (texts: string[]) => `{"${tableName}":[${texts.join(',')}]}`;
    let rowTexts: string[] = [];
    let length = 0;
    for (const row of rows) {
      const rowText = JSON.stringify(row);
      if (rowTexts.length > 0 && length + rowText.length > MAX_CHUNK_LENGTH) {
        yield joinRows(rowTexts);
        rowTexts = [];
        length = 0;
      }
      rowTexts.push(rowText);
      length += rowText.length + 1;
    }
    if (rowTexts.length > 0) yield joinRows(rowTexts);
  }
}
