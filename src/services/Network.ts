import type { AxiosAdapter } from 'axios';

import type { Unsubscribe } from './Unsubscribe';

export interface SocketHandlers {
  onOpen(): void;
  onMessage(data: string): void;
  /** Called once, also when connecting fails. */
  onClose(code: number): void;
}

export interface Socket {
  send(data: string): void;
  /** Safe in any state. No handler is called afterwards. */
  close(): void;
}

export interface Network {
  apiBaseUrl: string;
  /** Carries the API client's requests. */
  httpAdapter: AxiosAdapter;
  openSocket(url: string, handlers: SocketHandlers): Socket;
  /** A hint to sync now. It never gates a request: Android reports a barge's LAN as unreachable. */
  onReconnect(listener: () => void): Unsubscribe;
}
