import type { WebSocket } from 'ws';
import * as z from 'zod';

import { authenticateMember, type ServerState } from './state';

const TOKEN_TIMEOUT_MS = 10_000;
const zTokenMessage = z.object({ accessToken: z.string() });

export function closeAsUnauthorized(socket: WebSocket): void {
  socket.close(4401, 'access token is missing, invalid or expired');
}

function subscribeToChanges(state: ServerState, socket: WebSocket, accessToken: string): void {
  const { farm } = authenticateMember(state, accessToken);
  const sendNotification = () => {
    try {
      // The change can be this member's deactivation.
      authenticateMember(state, accessToken);
      socket.send(JSON.stringify({ type: 'changed' }));
    } catch {
      closeAsUnauthorized(socket);
    }
  };
  farm.on('change', sendNotification);
  socket.on('close', () => farm.off('change', sendNotification));
  sendNotification();
}

export function handleNotificationSocket(state: ServerState, socket: WebSocket): void {
  const tokenTimer = setTimeout(() => closeAsUnauthorized(socket), TOKEN_TIMEOUT_MS);
  socket.on('close', () => clearTimeout(tokenTimer));
  socket.on('error', () => socket.terminate());
  socket.once('message', (message: Buffer) => {
    clearTimeout(tokenTimer);
    try {
      const { accessToken } = zTokenMessage.parse(JSON.parse(message.toString()));
      subscribeToChanges(state, socket, accessToken);
    } catch {
      closeAsUnauthorized(socket);
    }
  });
}
