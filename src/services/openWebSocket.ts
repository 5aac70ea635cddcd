import type { Socket, SocketHandlers } from './Network';

/** Connects `handlers` to a WebSocket that was just constructed. */
export function openWebSocket(webSocket: WebSocket, handlers: SocketHandlers): Socket {
  webSocket.onopen = () => handlers.onOpen();
  webSocket.onmessage = (event) => handlers.onMessage(String(event.data));
  webSocket.onclose = (event) => handlers.onClose(event.code);
  // A close event follows every error.
  webSocket.onerror = () => undefined;

  return {
    send: (data) => webSocket.send(data),
    close: () => {
      // Android ignores close() while connecting, so it is repeated if the socket still opens.
      webSocket.onopen = () => webSocket.close();
      webSocket.onmessage = null;
      webSocket.onclose = null;
      webSocket.close();
    },
  };
}
