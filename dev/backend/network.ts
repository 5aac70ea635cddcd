import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import { SetupError } from './SetupError';

export async function checkPortIsFree(host: string, port: number): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    const { code = 'none' } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot listen on ${host}:${port}, error code ${code}.\n` +
        `Stop the program that uses the port; \`lsof -i :${port}\` names it.`,
    );
  }
  await once(server.close(), 'close');
}

/** This machine's address on the local network. */
export function getLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (address === undefined) {
    throw new SetupError(
      '--lan and --device need an IPv4 address. Join the same network as the phone.',
    );
  }
  return address;
}
