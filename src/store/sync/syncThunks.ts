import type { AppThunk } from '../createStore';

/** Loads the cached events, then starts the sync loop. Resolves after the first cycle. */
export function startSync(): AppThunk {
  return async (_dispatch, _getState, { session }) => {
    await session?.syncLoop.start();
  };
}

/** Resolves after a full cycle. A failure is reported through `selectSyncFailure`. */
export function requestSync(): AppThunk {
  return async (_dispatch, _getState, { session }) => {
    await session?.syncLoop.requestSync();
  };
}
