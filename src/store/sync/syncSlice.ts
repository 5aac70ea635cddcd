import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Net } from '../../generated/zod.gen';
import { pullCompleted } from '../cache/cacheSlice';
import { sessionEnded } from '../session/sessionSlice';

export type SyncFailure = 'connection' | 'server' | 'storage';

interface SyncState {
  isSyncing: boolean;
  /** Why the last cycle failed. Absent after a successful one. */
  failure?: SyncFailure;
  /** The records received so far by a pull that has not finished. */
  pulledRecordCount: number;
  /** Nets on which the member's work lost its effect, as the server returned them. Oldest first. */
  conflictedNets: Net[];
}

const initialState: SyncState = { isSyncing: false, pulledRecordCount: 0, conflictedNets: [] };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted: (state) => {
      state.isSyncing = true;
    },
    syncFinished: (state, { payload }: PayloadAction<SyncFailure | undefined>) => {
      state.isSyncing = false;
      state.failure = payload;
    },
    pullProgressed: (state, { payload }: PayloadAction<number>) => {
      state.pulledRecordCount = payload;
    },
    conflictDetected: (state, { payload: net }: PayloadAction<Net>) => {
      state.conflictedNets = [...state.conflictedNets.filter(({ id }) => id !== net.id), net];
    },
    conflictsAcknowledged: (state) => {
      state.conflictedNets = [];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(pullCompleted, (state) => {
      state.pulledRecordCount = 0;
    });
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectIsSyncing: (state) => state.isSyncing,
    selectSyncFailure: (state) => state.failure,
    selectPulledRecordCount: (state) => state.pulledRecordCount,
    selectConflictedNets: (state) => state.conflictedNets,
  },
});

export const {
  syncStarted,
  syncFinished,
  pullProgressed,
  conflictDetected,
  conflictsAcknowledged,
} = syncSlice.actions;
export const { selectIsSyncing, selectSyncFailure, selectPulledRecordCount, selectConflictedNets } =
  syncSlice.selectors;
