import type { Credentials } from './credentials';
import type { ApiClient } from '../../api/createApiClient';
import type { PositionResult } from '../../services/GeolocationProvider';
import type { CacheStorage } from '../cache/CacheStorage';
import type { OutboxStorage } from '../outbox/OutboxStorage';
import type { SerialQueue } from '../SerialQueue';
import type { SyncLoop } from '../sync/SyncLoop';

/** The objects that belong to one signed-in member, and are discarded when the session ends. */
export interface MemberSession {
  credentials: Credentials;
  api: ApiClient;
  abortController: AbortController;
  cacheStorage: CacheStorage;
  outboxStorage: OutboxStorage;
  /** Orders the user's and the sync loop's changes to the outbox, so each sees those before it. */
  outboxQueue: SerialQueue;
  /** Orders the updates of the phone's notifications, so that none is shown twice. */
  alertQueue: SerialQueue;
  syncLoop: SyncLoop;
  /** A clock-in or clock-out that is not in the outbox yet, because it waits for its position. */
  runningClockAction?: Promise<PositionResult>;
}

export function requireSession({ session }: { session?: MemberSession }): MemberSession {
  if (!session) throw new Error('no member session is active');
  return session;
}
