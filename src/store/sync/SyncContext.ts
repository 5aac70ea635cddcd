import type { Dispatch } from '@reduxjs/toolkit';

import type { ApiClient } from '../../api/createApiClient';
import type { Services } from '../../services/Services';
import type { CacheStorage } from '../cache/CacheStorage';
import type { OutboxStorage } from '../outbox/OutboxStorage';
import type { RootState } from '../rootReducer';
import type { SerialQueue } from '../SerialQueue';

export interface SyncContext {
  memberId: string;
  api: ApiClient;
  cacheStorage: CacheStorage;
  outboxStorage: OutboxStorage;
  outboxQueue: SerialQueue;
  services: Services;
  dispatch: Dispatch;
  getState: () => RootState;
}
