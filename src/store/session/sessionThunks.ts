import {
  readCredentials,
  removeCredentials,
  saveCredentials,
  toCredentials,
  type Credentials,
} from './credentials';
import { requireSession } from './MemberSession';
import { sessionEnded, sessionRestoreFailed, sessionStarted } from './sessionSlice';
import { createApiClient } from '../../api/createApiClient';
import { createAuthClient } from '../../api/createAuthClient';
import type { SessionEndReason } from '../../api/createAuthorizedHttpClient';
import type { Tokens } from '../../generated/zod.gen';
import { cacheLoaded } from '../cache/cacheSlice';
import { CacheStorage, removeAllCaches } from '../cache/CacheStorage';
import type { AppThunk } from '../createStore';
import { outboxLoaded } from '../outbox/outboxSlice';
import { OutboxStorage } from '../outbox/OutboxStorage';
import { SerialQueue } from '../SerialQueue';
import { SyncLoop } from '../sync/SyncLoop';

/** Loads the member's outbox and cache, without the events and without any request. */
function openSession(credentials: Credentials): AppThunk {
  return async (dispatch, getState, extra) => {
    const { services } = extra;
    const { memberId, hasOrganisation } = credentials;
    const outboxStorage = new OutboxStorage(services.storage, memberId);
    const cacheStorage = new CacheStorage(services.storage, memberId);
    const storedKeys = await services.storage.getAllKeys();
    const [outbox, cache] = await Promise.all([
      outboxStorage.load(storedKeys),
      cacheStorage.load(storedKeys),
    ]);

    const abortController = new AbortController();
    const api = createApiClient(services.network, {
      ...credentials,
      signal: abortController.signal,
      onSessionEnd: (reason) => void dispatch(endSession(reason)),
    });
    const dependencies = { api, cacheStorage, outboxStorage, outboxQueue: new SerialQueue() };
    const syncLoop = new SyncLoop({ ...dependencies, memberId, services, dispatch, getState });
    extra.session = {
      ...dependencies,
      credentials,
      abortController,
      syncLoop,
      alertQueue: new SerialQueue(),
    };

    dispatch(outboxLoaded(outbox));
    dispatch(cacheLoaded(cache));
    dispatch(sessionStarted({ memberId, hasOrganisation }));
  };
}

/** Stops the session's requests and timers, and resolves once it makes no more writes. */
export function closeSession(): AppThunk {
  return async (_dispatch, _getState, extra) => {
    const { session } = extra;
    if (!session) return;
    extra.session = undefined;
    const loopStopped = session.syncLoop.stop();
    session.abortController.abort();
    await Promise.all([
      loopStopped,
      session.outboxQueue.waitUntilIdle(),
      session.alertQueue.waitUntilIdle(),
    ]);
  };
}

/** Removes the tokens, the cache and the notifications. The outbox stays for the member's return. */
function endSession(reason?: SessionEndReason): AppThunk {
  return async (dispatch, _getState, { session, services }) => {
    if (!session) return;
    await dispatch(closeSession());
    // A failed clean-up must not keep a member signed in. The next sign-out repeats it.
    await Promise.allSettled([
      removeCredentials(services),
      removeAllCaches(services.storage),
      services.pushGateway.cancelAll(),
    ]);
    dispatch(sessionEnded(reason));
  };
}

export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    try {
      const credentials = await readCredentials(services);
      if (credentials) await dispatch(openSession(credentials));
      else dispatch(sessionEnded());
    } catch {
      dispatch(sessionRestoreFailed());
    }
  };
}

export function startSession(tokens: Tokens): AppThunk {
  return (dispatch, _getState, extra) =>
    extra.signInQueue.run(async () => {
      // A slow sign-in can finish after one from another screen. Both sessions would share the
      // store, and the first would send the second member's outbox with its own tokens.
      if (extra.session) return;
      const credentials = toCredentials(tokens);
      await saveCredentials(extra.services, credentials);
      await dispatch(openSession(credentials));
    });
}

export function signOut(): AppThunk {
  return async (dispatch, _getState, extra) => {
    const { credentials, runningClockAction } = requireSession(extra);
    await runningClockAction?.catch(() => undefined);
    // If the tokens cannot be removed, the next start would sign in again, so the user is told.
    await removeCredentials(extra.services);
    await dispatch(endSession());
    // Signing out works offline; the server's copy of the token then expires unused.
    createAuthClient(extra.services.network)
      .signOut(credentials.refreshToken)
      .catch(() => undefined);
  };
}
