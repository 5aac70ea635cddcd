import { AdaptiveSize } from './AdaptiveSize';
import type { SyncContext } from './SyncContext';
import { pullProgressed } from './syncSlice';
import { ApiError } from '../../api/errors';
import { MAX_PAGE_SIZE } from '../../api/limits';
import type { SlicedSyncPage } from '../../api/readSyncPage';
import {
  EMPTY_RECORDS,
  type FarmRecords,
  type RecordChanges,
} from '../../domain/records/farmRecords';
import { countRows } from '../../domain/records/recordChanges';
import { RecordsBuilder } from '../../domain/records/RecordsBuilder';
import { pullCompleted } from '../cache/cacheSlice';
import { EMPTY_MANIFEST, type Manifest } from '../cache/CacheStorage';
import { IdPool } from '../cache/IdPool';
import type { SyncTime } from '../cache/SyncTime';
import { selectAcceptedEntries } from '../outbox/outboxSlice';

/** Pages that screens cannot see yet, because an event can arrive before its net. */
interface StagedPull {
  manifest: Manifest;
  builder: RecordsBuilder;
  rowCount: number;
}

function createStagedPull(manifest: Manifest, cachedRecords: FarmRecords): StagedPull {
  const base = manifest.cursor === undefined ? EMPTY_RECORDS : cachedRecords;
  return { manifest, builder: new RecordsBuilder(base), rowCount: 0 };
}

export class ChangePuller {
  readonly pageSize = new AdaptiveSize(MAX_PAGE_SIZE);
  /** Kept after a failure, so that a long pull on a poor link resumes where it stopped. */
  private stagedPull: StagedPull | undefined;
  private readonly idPool = new IdPool();

  constructor(private readonly context: SyncContext) {}

  /** Pulls to the last page, then updates the cache and removes the accepted entries. */
  async pullChanges(): Promise<void> {
    try {
      await this.pullPages();
    } finally {
      // After a failure too, or the chunks of each attempt would add up until storage is full.
      await this.context.cacheStorage.removeUnreferencedChunks(this.stagedPull?.manifest);
    }
  }

  private async pullPages(): Promise<void> {
    const { cacheStorage, dispatch, getState } = this.context;
    this.stagedPull ??= createStagedPull(cacheStorage.manifest, getState().cache.records);
    let pageRequest = this.requestPage(this.stagedPull.manifest.cursor);
    for (;;) {
      const { page, syncTime } = await pageRequest;
      if (page.hasMore) {
        // The next page downloads while this one is stored. Its error surfaces at the await above.
        pageRequest = this.requestPage(page.cursor);
        pageRequest.catch(() => undefined);
      }
      if (page.isCacheReset) this.stagedPull = createStagedPull(EMPTY_MANIFEST, EMPTY_RECORDS);
      await this.stagePage(this.stagedPull, page);
      if (!page.hasMore) return this.commitPull(this.stagedPull, syncTime);
      dispatch(pullProgressed(this.stagedPull.rowCount));
    }
  }

  private async requestPage(cursor: string | undefined) {
    const limit = this.pageSize.value;
    try {
      const page = await this.getPageOrReset(cursor, limit);
      this.pageSize.recordSuccess();
      const serverTimeMs = Date.parse(page.serverTime);
      const clockOffsetMs = serverTimeMs - this.context.services.clock.getTime();
      return { page, syncTime: { serverTimeMs, clockOffsetMs } };
    } catch (error) {
      this.pageSize.recordFailure(limit);
      throw error;
    }
  }

  /** A cursor that the server refuses would block every later pull, so the cache starts again. */
  private async getPageOrReset(cursor: string | undefined, limit: number): Promise<SlicedSyncPage> {
    const { api } = this.context;
    try {
      return await api.getSyncPage(cursor, limit);
    } catch (error) {
      if (!(error instanceof ApiError) || error.body.errorCode !== 'invalid_cursor') throw error;
      return { ...(await api.getSyncPage(undefined, limit)), isCacheReset: true };
    }
  }

  /** Leaves `stagedPull` unchanged unless the whole page is valid and stored. */
  private async stagePage(stagedPull: StagedPull, page: SlicedSyncPage): Promise<void> {
    const slices: RecordChanges[] = [];
    let { manifest } = stagedPull;
    for (const slice of page.readSlices()) {
      this.idPool.internEventIds(slice.events ?? []);
      manifest = await this.context.cacheStorage.stageRows(manifest, slice);
      slices.push(slice);
    }

    stagedPull.manifest = { ...manifest, cursor: page.cursor };
    for (const slice of slices) {
      stagedPull.builder.upsert(slice);
      stagedPull.rowCount += countRows(slice);
    }
  }

  private async commitPull(stagedPull: StagedPull, syncTime: SyncTime): Promise<void> {
    const { cacheStorage, outboxStorage, dispatch, getState } = this.context;
    // Unchanged records keep their identity, so that an empty pull renders nothing.
    const records = stagedPull.rowCount > 0 ? stagedPull.builder.records : getState().cache.records;
    await cacheStorage.commitManifest(stagedPull.manifest, records);
    this.stagedPull = undefined;

    // Pushes and pulls never overlap, so the last page holds the effect of every accepted entry.
    const acceptedEntries = selectAcceptedEntries(getState());
    const acceptedSequences = acceptedEntries.map((entry) => entry.sequence);
    dispatch(pullCompleted({ records, syncTime, acceptedSequences }));

    await outboxStorage.removeEntries(acceptedEntries);
    await cacheStorage.saveSyncTime(syncTime);
  }
}
