import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { URL } from 'node:url';

import { startTcpProxy } from './tcpProxy';
import { LOOPBACK_HOST } from '../../../dev/backend/addresses';
import {
  createDatabaseIfAbsent,
  createTemporaryDatabase,
  dropDatabase,
} from '../../../dev/backend/databases';
import { readDatabaseUrl } from '../../../dev/backend/databaseUrl';
import { Mailbox } from '../../../dev/backend/Mailbox';
import { spawnTestServer } from '../../support/servers';

const DEFAULT_POSTGRES_PORT = 5432;

/** The Go server, with a database that a test can disconnect, dump and restore. */
export async function startProxiedGoServer() {
  const { addMail, readVerificationCode } = new Mailbox();
  const jwtSecret = randomBytes(32).toString('hex');
  const databaseUrl = await createTemporaryDatabase(readDatabaseUrl());
  const proxiedUrl = new URL(databaseUrl);
  const proxy = await startTcpProxy(
    proxiedUrl.hostname,
    Number(proxiedUrl.port) || DEFAULT_POSTGRES_PORT,
  );
  proxiedUrl.host = proxy.address;

  const spawnServer = (listenAddress: string) =>
    spawnTestServer(proxiedUrl.href, addMail, {
      JWT_SECRET: jwtSecret,
      LISTEN_ADDRESS: listenAddress,
    });
  let server = await spawnServer(`${LOOPBACK_HOST}:0`);
  const { baseUrl } = server;

  return {
    baseUrl,
    readVerificationCode,
    setDatabaseOffline: proxy.setOffline,
    dumpDatabase: () => execFileSync('pg_dump', ['--format=custom', databaseUrl]),
    /** Follows the procedure in docs/server.md, and listens on the same address afterwards. */
    restoreDatabase: async (dump: Buffer) => {
      await server.stop();
      await dropDatabase(databaseUrl);
      await createDatabaseIfAbsent(databaseUrl);
      const options = ['--no-owner', '--single-transaction', '--dbname', databaseUrl];
      execFileSync('pg_restore', options, { input: dump });
      server = await spawnServer(new URL(baseUrl).host);
    },
    stop: async () => {
      await server.stop();
      await proxy.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
