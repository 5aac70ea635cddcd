import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { LOOPBACK_HOST } from '../../../dev/backend/addresses';

/** Forwards a free loopback port to `host` and `port`, until `setOffline` cuts the connections. */
export async function startTcpProxy(host: string, port: number) {
  const sockets = new Set<Socket>();
  let isOffline = false;
  const server = createServer((socket) => {
    if (isOffline) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect(port, host), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  function setOffline(value: boolean): void {
    isOffline = value;
    if (isOffline) for (const socket of sockets) socket.destroy();
  }

  return {
    address: `${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    setOffline,
    stop: async () => {
      setOffline(true);
      await once(server.close(), 'close');
    },
  };
}
