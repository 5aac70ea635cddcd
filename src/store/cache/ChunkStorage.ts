import * as z from 'zod';

import {
  EMPTY_RECORDS,
  type FarmRecords,
  type RecordChanges,
} from '../../domain/records/farmRecords';
import { countRows, listRows } from '../../domain/records/recordChanges';
import { RecordsBuilder } from '../../domain/records/RecordsBuilder';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { throwStorageError } from '../StorageError';
import { encodeChunks, MAX_CHUNK_LENGTH } from './encodeChunks';
import { IdPool } from './IdPool';

const MAX_SMALL_CHUNK_COUNT = 32;

export const chunkListSchema = z.object({
  /** Oldest first. A row in a later chunk replaces the same row in an earlier one. */
  chunkIds: z.array(z.int()),
  /** How many chunks at the end of the list are less than half full. */
  smallChunkCount: z.int(),
  /** How many rows were appended, replaced ones included. */
  rowCount: z.int(),
});

export type ChunkList = z.infer<typeof chunkListSchema>;

export const EMPTY_CHUNK_LIST: ChunkList = { chunkIds: [], smallChunkCount: 0, rowCount: 0 };

/** Immutable chunks of rows under `<keyPrefix><chunkId>`. An id is never written twice. */
export class ChunkStorage {
  private storedChunkIds = new Set<number>();
  private lastChunkId = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {}

  /** `storedLists` can name removed chunks. Reusing those ids would make a stale list readable. */
  registerStoredKeys(storedKeys: readonly string[], storedLists: readonly ChunkList[]): void {
    const keys = storedKeys.filter((key) => key.startsWith(this.keyPrefix));
    this.storedChunkIds = new Set(keys.map((key) => Number(key.slice(this.keyPrefix.length))));
    const listedIds = storedLists.flatMap((list) => list.chunkIds);
    this.lastChunkId = Math.max(0, ...this.storedChunkIds, ...listedIds);
  }

  /** Returns `base` with the chunks' rows. Parses one chunk at a time, to keep the UI responsive. */
  async readChunks(chunkIds: readonly number[], base = EMPTY_RECORDS): Promise<FarmRecords> {
    const builder = new RecordsBuilder(base);
    const idPool = new IdPool();
    let pendingRead: Promise<string | null> | undefined;
    for (const [index, chunkId] of chunkIds.entries()) {
      const text = await (pendingRead ?? this.storage.getItem(this.getKey(chunkId)));
      if (text === null) throw new Error(`cache chunk is missing: chunkId=${chunkId}`);
      const nextChunkId = chunkIds[index + 1];
      if (nextChunkId !== undefined) {
        // The next chunk is read while this one is parsed. Its error surfaces at the await above.
        pendingRead = this.storage.getItem(this.getKey(nextChunkId));
        pendingRead.catch(() => undefined);
      }
      // The rows were validated when they were pulled.
      const changes = JSON.parse(text) as RecordChanges;
      idPool.internEventIds(changes.events ?? []);
      builder.upsert(changes);
    }
    return builder.records;
  }

  async appendRows(list: ChunkList, changes: RecordChanges): Promise<ChunkList> {
    const chunkIds = [...list.chunkIds];
    let { smallChunkCount } = list;
    for (const text of encodeChunks(changes)) {
      this.lastChunkId += 1;
      const chunkId = this.lastChunkId;
      this.storedChunkIds.add(chunkId);
      await this.storage.setItem(this.getKey(chunkId), text).catch(throwStorageError);
      chunkIds.push(chunkId);
      smallChunkCount = text.length < MAX_CHUNK_LENGTH / 2 ? smallChunkCount + 1 : 0;
    }
    return { chunkIds, smallChunkCount, rowCount: list.rowCount + countRows(changes) };
  }

  /** Rewrites the small chunks at the end of `list` as larger ones, once there are many. */
  async mergeSmallChunks(list: ChunkList): Promise<ChunkList> {
    const { chunkIds, smallChunkCount, rowCount } = list;
    if (smallChunkCount < MAX_SMALL_CHUNK_COUNT) return list;
    const records = await this.readChunks(chunkIds.slice(-smallChunkCount)).catch(() => undefined);
    // An unreadable chunk must not block pulls. The next start finds it and pulls everything again.
    if (!records) return list;
    const keptList = { ...EMPTY_CHUNK_LIST, chunkIds: chunkIds.slice(0, -smallChunkCount) };
    return { ...(await this.appendRows(keptList, listRows(records))), rowCount };
  }

  async removeUnreferencedChunks(lists: readonly ChunkList[]): Promise<void> {
    const referencedIds = new Set(lists.flatMap((list) => list.chunkIds));
    const keys = [...this.storedChunkIds]
      .filter((chunkId) => !referencedIds.has(chunkId))
      .map((chunkId) => this.getKey(chunkId));
    await this.storage.removeItems(keys).catch(throwStorageError);
    this.storedChunkIds = referencedIds;
  }

  private getKey(chunkId: number): string {
    return `${this.keyPrefix}${chunkId}`;
  }
}
