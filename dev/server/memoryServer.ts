import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { URL } from 'node:url';

import { WebSocketServer } from 'ws';

import { ApiError } from './ApiError';
import { closeAsUnauthorized, handleNotificationSocket } from './notifications';
import { findHandler, SWITCHES_PATH } from './routes';
import { createServerState, type ApiResponse, type ServerState } from './state';
import type { Switches } from './switches';
import { DEV_ORIGINS, LOOPBACK_HOST } from '../backend/addresses';
import type { Mail } from '../backend/Mailbox';

interface MemoryServerOptions {
  host?: string;
  /** The default, 0, takes a free port. */
  port?: number;
  onMail: (mail: Mail) => void;
}

export interface MemoryServer {
  baseUrl: string;
  switches: Switches;
  /** Tokens have no lifetime here: they stay valid until one of these two is called. */
  expireAccessTokens: () => void;
  expireAllTokens: () => void;
  stop: () => Promise<void>;
}

function setCorsHeaders({ headers: { origin } }: IncomingMessage, response: ServerResponse): void {
  if (origin === undefined || !DEV_ORIGINS.includes(origin)) return;
  response.setHeader('Access-Control-Allow-Origin', origin);
  response.setHeader('Access-Control-Allow-Methods', 'GET, POST, PUT, DELETE');
  response.setHeader('Access-Control-Allow-Headers', 'Authorization, Content-Type');
}

async function readJsonBody(request: IncomingMessage): Promise<unknown> {
  if (request.method === 'GET' || request.method === 'DELETE') return undefined;
  try {
    return JSON.parse(await text(request));
  } catch {
    throw new ApiError('malformed_request');
  }
}

/** Returns undefined when the offline switch drops the request. */
async function dispatchRequest(
  state: ServerState,
  request: IncomingMessage,
): Promise<ApiResponse | undefined> {
  const { method = 'GET', url = '/', headers } = request;
  if (method === 'OPTIONS') return { status: 204 };
  const { pathname, searchParams } = new URL(url, 'http://localhost');
  const handler = findHandler(method, pathname);
  const body = await readJsonBody(request);
  if (pathname !== SWITCHES_PATH) {
    if (state.switches.delayMs > 0) await sleep(state.switches.delayMs, undefined, { ref: false });
    if (state.switches.isOffline) return undefined;
  }
  const accessToken = headers.authorization?.replace(/^Bearer /, '') ?? '';
  return handler(state, { accessToken, pathname, query: searchParams, body });
}

function toErrorResponse(error: unknown): ApiResponse {
  if (error instanceof ApiError) return error;
  console.error(error);
  return new ApiError('internal_error');
}

async function serveRequest(
  state: ServerState,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  setCorsHeaders(request, response);
  const result = await dispatchRequest(state, request).catch(toErrorResponse);
  if (!result) {
    response.destroy();
  } else if (result.body === undefined) {
    response.writeHead(result.status).end();
  } else {
    response.writeHead(result.status, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(result.body));
  }
}

export async function createMemoryServer({
  host = LOOPBACK_HOST,
  port = 0,
  onMail,
}: MemoryServerOptions): Promise<MemoryServer> {
  const state = createServerState(onMail);
  const httpServer = createServer((request, response) => {
    void serveRequest(state, request, response);
  });
  // With the default of 5 s, a busy test process can reuse a connection just as the server closes it.
  httpServer.keepAliveTimeout = 0;
  await once(httpServer.listen(port, host), 'listening');

  const socketServer = new WebSocketServer({ server: httpServer, path: '/sync/notifications' });
  socketServer.on('connection', (socket) => {
    if (state.switches.isOffline) socket.terminate();
    else handleNotificationSocket(state, socket);
  });

  const expireAccessTokens = () => {
    state.accountsByAccessToken.clear();
    socketServer.clients.forEach(closeAsUnauthorized);
  };
  return {
    baseUrl: `http://${LOOPBACK_HOST}:${(httpServer.address() as AddressInfo).port}`,
    switches: state.switches,
    expireAccessTokens,
    expireAllTokens: () => {
      state.accountsByRefreshToken.clear();
      expireAccessTokens();
    },
    stop: async () => {
      for (const socket of socketServer.clients) socket.terminate();
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
