import * as z from 'zod';

import {
  EMPTY_RECORDS,
  type FarmRecords,
  type RecordChanges,
} from '../../domain/records/farmRecords';
import { countRows, listRowsWithoutEvents } from '../../domain/records/recordChanges';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { parseStoredValue } from '../parseStoredValue';
import { throwStorageError } from '../StorageError';
import type { CachedData } from './cacheSlice';
import { chunkListSchema, ChunkStorage, EMPTY_CHUNK_LIST, type ChunkList } from './ChunkStorage';
import { syncTimeSchema, type SyncTime } from './SyncTime';

const FORMAT_VERSION = 1;
const CACHE_KEY_PREFIX = 'cache/';
/** Replaced rows slow the start, so they are dropped once they add this share to the live ones. */
const MAX_REPLACED_ROW_RATIO = 0.5;

const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  cursor: z.string().optional(),
  recordChunks: chunkListSchema,
  eventChunks: chunkListSchema,
});

export type Manifest = z.infer<typeof manifestSchema>;

export const EMPTY_MANIFEST: Manifest = {
  formatVersion: FORMAT_VERSION,
  recordChunks: EMPTY_CHUNK_LIST,
  eventChunks: EMPTY_CHUNK_LIST,
};

/**
 * One member's copy of the server's records. Storage cannot write several keys atomically, so an
 * update writes new chunks, then the one manifest that names them, and then removes the old chunks.
 */
export class CacheStorage {
  /** The last committed manifest. It is empty when everything must be pulled. */
  manifest = EMPTY_MANIFEST;
  /** Also set when some of its chunks are unreadable. The others are all that an offline start has. */
  private storedManifest = EMPTY_MANIFEST;
  private readonly chunks: ChunkStorage;
  private readonly manifestKey: string;
  private readonly syncTimeKey: string;

  constructor(
    private readonly storage: KeyValueStorage,
    memberId: string,
  ) {
    const keyPrefix = `${CACHE_KEY_PREFIX}${memberId}/`;
    this.chunks = new ChunkStorage(storage, `${keyPrefix}chunk/`);
    this.manifestKey = `${keyPrefix}manifest`;
    this.syncTimeKey = `${keyPrefix}syncTime`;
  }

  /** Reads everything but the events. An unreadable cache has no cursor, so it is pulled again. */
  async load(storedKeys: readonly string[]): Promise<CachedData> {
    const texts = await this.storage.getItems([this.manifestKey, this.syncTimeKey]);
    const manifest = parseStoredValue(manifestSchema, texts[0]) ?? EMPTY_MANIFEST;
    const syncTime = parseStoredValue(syncTimeSchema, texts[1]);
    this.storedManifest = manifest;
    this.chunks.registerStoredKeys(storedKeys, [manifest.recordChunks, manifest.eventChunks]);
    const records = await this.readList(manifest.recordChunks, EMPTY_RECORDS);
    this.manifest = records ? manifest : EMPTY_MANIFEST;
    return { records: records ?? EMPTY_RECORDS, syncTime };
  }

  /** Returns `records` with the stored events, or undefined when everything must be pulled again. */
  async loadEvents(records: FarmRecords): Promise<FarmRecords | undefined> {
    const recordsWithEvents = await this.readList(this.manifest.eventChunks, records);
    if (!recordsWithEvents) this.manifest = EMPTY_MANIFEST;
    return recordsWithEvents;
  }

  /** Stores pulled rows, and returns a manifest that includes them. It is not yet committed. */
  async stageRows(manifest: Manifest, rows: RecordChanges): Promise<Manifest> {
    const { events = [], ...otherRows } = rows;
    return {
      ...manifest,
      recordChunks: await this.chunks.appendRows(manifest.recordChunks, otherRows),
      eventChunks: await this.chunks.appendRows(manifest.eventChunks, { events }),
    };
  }

  /** `records` holds the rows of `stagedManifest`. */
  async commitManifest(stagedManifest: Manifest, records: FarmRecords): Promise<void> {
    if (stagedManifest.cursor === this.manifest.cursor) return;
    const manifest = {
      ...stagedManifest,
      recordChunks: await this.compactRecordChunks(stagedManifest.recordChunks, records),
      eventChunks: await this.chunks.mergeSmallChunks(stagedManifest.eventChunks),
    };
    await this.storage.setItem(this.manifestKey, JSON.stringify(manifest)).catch(throwStorageError);
    this.manifest = manifest;
    this.storedManifest = manifest;
  }

  /** Kept outside the manifest, so that a pull with no changes writes only these few bytes. */
  saveSyncTime(syncTime: SyncTime): Promise<void> {
    return this.storage
      .setItem(this.syncTimeKey, JSON.stringify(syncTime))
      .catch(throwStorageError);
  }

  /** Keeps the chunks of the stored manifest and of `stagedManifest`. */
  removeUnreferencedChunks(stagedManifest = EMPTY_MANIFEST): Promise<void> {
    return this.chunks.removeUnreferencedChunks(
      [this.storedManifest, stagedManifest].flatMap(({ recordChunks, eventChunks }) => [
        recordChunks,
        eventChunks,
      ]),
    );
  }

  /** Tries twice, because a crew with no signal cannot pull what one failed read would discard. */
  private readList({ chunkIds }: ChunkList, base: FarmRecords): Promise<FarmRecords | undefined> {
    const readChunks = () => this.chunks.readChunks(chunkIds, base);
    return readChunks()
      .catch(readChunks)
      .catch(() => undefined);
  }

  private compactRecordChunks(list: ChunkList, records: FarmRecords): Promise<ChunkList> {
    const liveRows = listRowsWithoutEvents(records);
    return list.rowCount > countRows(liveRows) * (1 + MAX_REPLACED_ROW_RATIO)
      ? this.chunks.appendRows(EMPTY_CHUNK_LIST, liveRows)
      : this.chunks.mergeSmallChunks(list);
  }
}

export async function removeAllCaches(storage: KeyValueStorage): Promise<void> {
  const storedKeys = await storage.getAllKeys();
  await storage.removeItems(storedKeys.filter((key) => key.startsWith(CACHE_KEY_PREFIX)));
}
