import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SyncTime } from './SyncTime';
import { EMPTY_RECORDS, type FarmRecords } from '../../domain/records/farmRecords';
import { sessionEnded } from '../session/sessionSlice';

export interface CachedData {
  /** The server's records as of the last completed pull. Screens use `selectRecords` instead. */
  records: FarmRecords;
  syncTime?: SyncTime;
}

interface CacheState extends CachedData {
  /** False while `records` lacks stored events: they load after Home is on screen. */
  isHistoryLoaded: boolean;
}

const initialState: CacheState = { records: EMPTY_RECORDS, isHistoryLoaded: false };

// Immer skips a frozen object. It would otherwise visit every record on each update.
function createState({ records, syncTime }: CachedData, isHistoryLoaded: boolean): CacheState {
  return { records: Object.freeze(records), syncTime, isHistoryLoaded };
}

export const cacheSlice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    cacheLoaded: (_state, { payload }: PayloadAction<CachedData>) => createState(payload, false),
    historyLoaded: (_state, { payload }: PayloadAction<CachedData>) => createState(payload, true),
    pullCompleted: (
      _state,
      { payload }: PayloadAction<CachedData & { acceptedSequences: number[] }>,
    ) => createState(payload, true),
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectIsHistoryLoaded: (state) => state.isHistoryLoaded,
    selectSyncTime: (state) => state.syncTime,
  },
});

export const { cacheLoaded, historyLoaded, pullCompleted } = cacheSlice.actions;
export const { selectIsHistoryLoaded, selectSyncTime } = cacheSlice.selectors;
