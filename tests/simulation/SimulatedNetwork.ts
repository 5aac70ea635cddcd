import axios, { type AxiosAdapter, type InternalAxiosRequestConfig, type Method } from 'axios';

import type { ApiGateway } from './ApiGateway';
import type { AppProcess } from './AppProcess';
import type { Environment } from './Environment';
import type { FarmRequest } from './farmApi';
import { ABNORMAL_CLOSE_CODE } from '../../dev/fakes/FakeNetwork';
import { ListenerSet } from '../../dev/fakes/ListenerSet';
import type { ApiResponse } from '../../dev/server/state';
import { MAX_PAGE_SIZE } from '../../src/api/limits';
import type { Network, Socket, SocketHandlers } from '../../src/services/Network';
import {
  CAPTIVE_PORTAL_RESPONSE,
  createNetworkError,
  createTimeoutError,
  parseRequestBody,
  settleRequest,
} from '../sync/support/httpMessages';

/** Beyond the app's timeout, so that a request can arrive after the app has sent it again. */
const MAX_DELAY_MS = 40_000;
/** A farm this small needs small pages for a pull to be interrupted between two of them. */
const PAGE_SIZES = [4, 20, MAX_PAGE_SIZE];

/** One process's connection, which loses, delays and duplicates messages. */
export class SimulatedNetwork implements Network {
  readonly apiBaseUrl = 'http://localhost';
  private readonly reconnectListeners = new ListenerSet();

  readonly onReconnect = this.reconnectListeners.addListener;

  constructor(
    private readonly environment: Environment,
    private readonly appProcess: AppProcess,
    private readonly gateway: ApiGateway,
    private readonly isOffline: () => boolean,
  ) {}

  readonly httpAdapter: AxiosAdapter = async (config) => {
    if (this.isOffline()) throw createNetworkError(config);
    const response = await new Promise<ApiResponse | undefined>((resolve) => {
      if (config.timeout) this.appProcess.setTimeout(() => resolve(undefined), config.timeout);
      this.sendRequest(this.toFarmRequest(config), resolve);
    });
    if (!response) throw createTimeoutError(config);
    return settleRequest(config, response);
  };

  reportReconnect(): void {
    this.reconnectListeners.notifyListeners();
  }

  openSocket(_url: string, handlers: SocketHandlers): Socket {
    const { changeListeners, faults } = this.environment;
    let isOpen = true;
    const closeSocket = () => {
      isOpen = false;
      unsubscribe();
    };
    const deliverNotification = () => {
      if (!isOpen || faults.shouldInject('lostNotification')) return;
      if (this.isOffline()) {
        closeSocket();
        handlers.onClose(ABNORMAL_CLOSE_CODE);
      } else {
        handlers.onMessage('{"type":"changed"}');
      }
    };
    const sendNotification = () => {
      this.appProcess.setTimeout(deliverNotification, this.getLatencyMs(false));
    };
    const unsubscribe = changeListeners.addListener(sendNotification);
    // As on both servers, this covers a change between the app's last pull and its subscription.
    sendNotification();
    return { send: () => undefined, close: closeSocket };
  }

  private sendRequest(request: FarmRequest, onResponse: (response: ApiResponse) => void): void {
    const { faults, scheduler } = this.environment;
    const sendResponse = (response: ApiResponse) => {
      if (this.isOffline() || faults.shouldInject('lostResponse')) return;
      const latencyMs = this.getLatencyMs(faults.shouldInject('delayedResponse'));
      this.appProcess.setTimeout(() => onResponse(response), latencyMs);
    };
    if (faults.shouldInject('lostRequest')) return;
    if (faults.shouldInject('captivePortal')) {
      sendResponse(CAPTIVE_PORTAL_RESPONSE);
      return;
    }

    // The scheduler's own timers, because a request outlives the process that sent it.
    scheduler.setTimeout(
      async () => sendResponse(await this.gateway.handleRequest(request)),
      this.getLatencyMs(faults.shouldInject('delayedRequest')),
    );
    if (faults.shouldInject('duplicateRequest')) {
      scheduler.setTimeout(async () => {
        await this.gateway.handleRequest(request);
      }, this.getLatencyMs(true));
    }
  }

  private getLatencyMs(isDelayed: boolean): number {
    return this.environment.random.getInteger(5, isDelayed ? MAX_DELAY_MS : 200);
  }

  private toFarmRequest(config: InternalAxiosRequestConfig): FarmRequest {
    const query = config.params as { since?: string; limit: number } | undefined;
    const params = query && {
      ...query,
      limit: Math.min(query.limit, this.environment.random.pickItem(PAGE_SIZES)),
    };
    return {
      method: config.method?.toUpperCase() as Method,
      url: axios.getUri({ url: config.url, params }),
      accessToken: config.headers.get('Authorization', /^Bearer (.+)$/)?.[1],
      body: parseRequestBody(config),
    };
  }
}
