import { isBlankCell, normalizeKeyword } from './cellText';
import { findStatus } from './keywords';
import type { MappedColumn, TableRow } from './types';

export interface UnknownStatus {
  /** The key of the manager's answer. Spellings such as "Spare" and "SPARE" share it. */
  keyword: string;
  /** As the file first spells it. */
  word: string;
  rowCount: number;
}

export function listUnknownStatuses(
  rows: readonly TableRow[],
  columns: readonly MappedColumn[],
): UnknownStatus[] {
  const statusColumn = columns.find(({ field }) => field === 'status');
  if (!statusColumn) return [];

  const rowCountsByWord = new Map<string, number>();
  for (const { cells } of rows) {
    const word = cells[statusColumn.index] ?? '';
    rowCountsByWord.set(word, (rowCountsByWord.get(word) ?? 0) + 1);
  }

  const statusesByKeyword = new Map<string, UnknownStatus>();
  for (const [word, rowCount] of rowCountsByWord) {
    if (isBlankCell(word) || findStatus(word)) continue;
    const keyword = normalizeKeyword(word);
    const status = statusesByKeyword.get(keyword) ?? { keyword, word, rowCount: 0 };
    status.rowCount += rowCount;
    statusesByKeyword.set(keyword, status);
  }
  return [...statusesByKeyword.values()];
}
