import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { checkDatabaseAccess } from '../../dev/backend/databases';
import { readDatabaseUrl } from '../../dev/backend/databaseUrl';

async function findClosedPort(): Promise<number> {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

afterEach(() => jest.restoreAllMocks());

it.each(['', 'postgres:///netloft', 'postgres://127.0.0.1/netloft', 'postgres://dag@127.0.0.1'])(
  'refuses the incomplete DATABASE_URL %j',
  (databaseUrl) => {
    jest.replaceProperty(process, 'env', { ...process.env, DATABASE_URL: databaseUrl });

    expect(readDatabaseUrl).toThrow('DATABASE_URL must name a user, a host and a database');
  },
);

it('names the address without its password, and the remedy, when PostgreSQL is not running', async () => {
  const address = `127.0.0.1:${await findClosedPort()}`;

  const actual = checkDatabaseAccess(`postgres://dag:secret@${address}/netloft`);

  const expectedLines = [
    `Cannot use PostgreSQL at DATABASE_URL=postgres://dag@${address}/netloft`,
    `Error code ECONNREFUSED: connect ECONNREFUSED ${address}`,
    'Start PostgreSQL, or set DATABASE_URL in the environment or .env (see .env.example).',
  ];
  await expect(actual).rejects.toMatchObject({ message: expectedLines.join('\n') });
});
