import type { SyncFailure } from '../store/sync/syncSlice';

export const SYNC_FAILURE_TITLES: Record<SyncFailure, string> = {
  connection: 'No connection',
  server: 'Server not available',
  storage: 'Phone storage is full',
};
