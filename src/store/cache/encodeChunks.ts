import type { RecordChanges } from '../../domain/records/farmRecords';

/** In UTF-16 code units. Even at 3 bytes each, a chunk stays far below Android's 2 MB per value. */
export const MAX_CHUNK_LENGTH = 250_000;

/** Encodes rows as JSON texts that each parse to a RecordChanges with one table. */
export function encodeChunks(changes: RecordChanges): string[] {
  const chunks: string[] = [];
  for (const [tableName, rows] of Object.entries(changes)) {
    let rowTexts: string[] = [];
    let length = 0;
    const closeChunk = () => {
      if (rowTexts.length > 0) chunks.push(`{"${tableName}":[${rowTexts.join(',')}]}`);
      rowTexts = [];
      length = 0;
    };
    for (const row of rows) {
      const rowText = JSON.stringify(row);
      if (length + rowText.length > MAX_CHUNK_LENGTH) closeChunk();
      rowTexts.push(rowText);
      length += rowText.length + 1;
    }
    closeChunk();
  }
  return chunks;
}
