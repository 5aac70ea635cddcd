import axios, { AxiosError, type AxiosAdapter } from 'axios';

import { ListenerSet } from './ListenerSet';
import type { Network, Socket, SocketHandlers } from '../../src/services/Network';
import { openWebSocket } from '../../src/services/openWebSocket';

export const ABNORMAL_CLOSE_CODE = 1006;

/** Real HTTP and WebSocket connections behind an airplane-mode switch. */
export class FakeNetwork implements Network {
  isOffline = false;
  /** The requests that left the device, such as "POST /outbox/batch". */
  readonly sentRequests: string[] = [];
  private readonly reconnectListeners = new ListenerSet();
  private readonly disconnectListeners = new ListenerSet();

  readonly onReconnect = this.reconnectListeners.addListener;

  constructor(
    readonly apiBaseUrl: string,
    private readonly createWebSocket: (url: string) => WebSocket,
  ) {}

  /** Carries the requests while online. A test wraps it to lose, delay or replace responses. */
  transport: AxiosAdapter = axios.getAdapter(['http', 'xhr']);

  readonly httpAdapter: AxiosAdapter = async (config) => {
    if (this.isOffline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    this.sentRequests.push(`${config.method?.toUpperCase() ?? ''} ${config.url ?? ''}`);
    return this.transport(config);
  };

  openSocket(url: string, handlers: SocketHandlers): Socket {
    if (this.isOffline) {
      const timeoutId = setTimeout(() => handlers.onClose(ABNORMAL_CLOSE_CODE));
      return { send: () => undefined, close: () => clearTimeout(timeoutId) };
    }
    const socket = openWebSocket(this.createWebSocket(url), {
      ...handlers,
      onClose: (code) => {
        unsubscribe();
        handlers.onClose(code);
      },
    });
    const closeSocket = () => {
      unsubscribe();
      socket.close();
    };
    const unsubscribe = this.disconnectListeners.addListener(() => {
      closeSocket();
      handlers.onClose(ABNORMAL_CLOSE_CODE);
    });
    return { ...socket, close: closeSocket };
  }

  setOffline(isOffline: boolean): void {
    this.isOffline = isOffline;
    (isOffline ? this.disconnectListeners : this.reconnectListeners).notifyListeners();
  }
}
