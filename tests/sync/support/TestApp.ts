import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import type { AxiosAdapter } from 'axios';

import {
  createNetworkError,
  listSentOperations,
  parseRequestBody,
  settleRequest,
} from './httpMessages';
import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { storeTokens } from '../../../dev/fakes/storeTokens';
import type { ApiResponse } from '../../../dev/server/state';
import type { OperationDraft } from '../../../src/domain/operations/drafts';
import type { Operation, Role } from '../../../src/generated/zod.gen';
import { createStore, type AppStore } from '../../../src/store/createStore';
import { selectPendingCount, selectRejectedEntries } from '../../../src/store/outbox/outboxSlice';
import { enqueueOperations, retryEntries } from '../../../src/store/outbox/outboxThunks';
import { selectRecords } from '../../../src/store/selectors';
import { signIn } from '../../../src/store/session/accountThunks';
import { closeSession, restoreSession } from '../../../src/store/session/sessionThunks';
import { requestSync, startSync } from '../../../src/store/sync/syncThunks';
import type { TestFarm } from '../../support/testFarm';
import { createTestServices } from '../../support/testServices';
import { waitForState } from '../../support/waitForState';

type RequestConfig = Parameters<AxiosAdapter>[0];
type Interceptor = (config: RequestConfig, sendRequest: AxiosAdapter) => ReturnType<AxiosAdapter>;

/**
 * The real store on one phone's fakes, with no screens. No timer runs by itself and the app starts
 * in the background, where it opens no WebSocket, so a test causes every sync cycle.
 */
export class TestApp {
  store: AppStore;
  readonly timers = new Set<{ callback: () => void; delayMs: number }>();
  /** The operations of each request to /outbox and /outbox/batch. */
  readonly sentBatches: Operation[][] = [];
  private interception: { pathPrefix: string; interceptor: Interceptor } | undefined;

  constructor(readonly services: FakeServices) {
    const { appLifecycle, clock, network } = services;
    appLifecycle.setForeground(false);
    clock.setTimeout = (callback, delayMs) => {
      const timer = { callback, delayMs };
      this.timers.add(timer);
      return () => this.timers.delete(timer);
    };
    const sendRequest = network.transport;
    network.transport = (config) => {
      const operations = listSentOperations({ url: config.url, body: parseRequestBody(config) });
      if (operations.length > 0) this.sentBatches.push(operations);
      return this.interception && config.url?.startsWith(this.interception.pathPrefix)
        ? this.interception.interceptor(config, sendRequest)
        : sendRequest(config);
    };
    this.store = createStore(services);
  }

  get state() {
    return this.store.getState();
  }

  get records() {
    return selectRecords(this.state);
  }

  get pendingCount() {
    return selectPendingCount(this.state);
  }

  get notSentEntries() {
    return selectRejectedEntries(this.state);
  }

  /** Closes the app if it is open, starts it, and resolves after the first cycle. */
  async restart(): Promise<void> {
    await this.store.dispatch(closeSession());
    this.store = createStore(this.services);
    await this.store.dispatch(restoreSession());
    await this.store.dispatch(startSync());
  }

  async signIn({ email, password }: { email: string; password: string }): Promise<void> {
    await this.store.dispatch(signIn({ email, password }));
    await this.store.dispatch(startSync());
  }

  /** Leaves the phone offline, with the operations pending. */
  async enqueueOffline(...drafts: OperationDraft[]): Promise<Operation[]> {
    this.services.network.setOffline(true);
    const operations = await this.store.dispatch(enqueueOperations(drafts));
    await this.runCycles();
    return operations;
  }

  /** Resolves after the one cycle that follows. */
  async reconnect(): Promise<void> {
    this.services.network.setOffline(false);
    await this.runCycles();
  }

  async runCycles(cycleCount = 1): Promise<void> {
    for (let index = 0; index < cycleCount; index += 1) await this.store.dispatch(requestSync());
  }

  async retryNotSentEntries(): Promise<void> {
    await this.store.dispatch(retryEntries(this.notSentEntries));
    await this.runCycles();
  }

  /** Resolves once the loop has finished a cycle, and set its timer for the next. */
  async waitForCycle(): Promise<void> {
    await waitForState(this.store, ({ sync }) => sync.isSyncing);
    await waitForState(this.store, ({ sync }) => !sync.isSyncing);
    await flushMicrotasks();
  }

  waitForSignOut(): Promise<void> {
    return waitForState(this.store, ({ session }) => session.status === 'signed_out');
  }

  interceptRequests(pathPrefix: string, interceptor: Interceptor): void {
    this.interception = { pathPrefix, interceptor };
  }

  /** The requests do not reach the server. */
  stubResponses(pathPrefix: string, response: ApiResponse): void {
    this.interceptRequests(pathPrefix, (config) => settleRequest(config, response));
  }

  /** The requests reach the server. */
  dropResponses(pathPrefix: string): void {
    this.interceptRequests(pathPrefix, async (config, sendRequest) => {
      await Promise.allSettled([sendRequest(config)]);
      throw createNetworkError(config);
    });
  }

  stopIntercepting(): void {
    this.interception = undefined;
  }
}

/** Returns a function that opens a synced app as a farm's member. The apps close after each test. */
export function setUpAppFactory() {
  const apps: TestApp[] = [];
  afterEach(() => Promise.all(apps.splice(0).map(({ store }) => store.dispatch(closeSession()))));

  return async (farm: TestFarm, role: Role): Promise<TestApp> => {
    const app = new TestApp(createTestServices(farm.server));
    apps.push(app);
    await storeTokens(app.services, farm.members[role].tokens);
    await app.restart();
    return app;
  };
}
