import { createTemporaryDatabase, dropDatabase } from '../../dev/backend/databases';
import { readDatabaseUrl } from '../../dev/backend/databaseUrl';
import { spawnGoServer } from '../../dev/backend/goServer';
import { Mailbox } from '../../dev/backend/Mailbox';
import type { ServerAccess } from '../../dev/seed/accountFlows';
import { createMemoryServer, type MemoryServer } from '../../dev/server/memoryServer';

export interface TestServer extends ServerAccess {
  stop: () => Promise<void>;
}

export type MemoryTestServer = TestServer & MemoryServer;

export interface GoTestServer extends TestServer {
  databaseUrl: string;
  processId: number;
}

export async function startMemoryServer(): Promise<MemoryTestServer> {
  const { addMail, readVerificationCode } = new Mailbox();
  return { ...(await createMemoryServer({ onMail: addMail })), readVerificationCode };
}

/** Starts the binary that globalSetup built, on a new database. `env` overrides its configuration. */
export async function startGoServer(
  options: { env?: Record<string, string> } = {},
): Promise<GoTestServer> {
  const variables: NodeJS.Dict<string> = process.env;
  const { addMail, readVerificationCode } = new Mailbox();
  const databaseUrl = await createTemporaryDatabase(readDatabaseUrl());
  const server = await spawnGoServer({
    databaseUrl,
    binaryPath: variables.NETLOFT_SERVER_BINARY,
    env: { AUTH_RATE_LIMIT: '1000000', ...options.env },
    onMail: addMail,
  }).catch(async (error: unknown) => {
    await dropDatabase(databaseUrl);
    throw error;
  });

  server.exit.catch(console.error);
  return {
    baseUrl: server.baseUrl,
    databaseUrl,
    processId: server.processId,
    readVerificationCode,
    stop: async () => {
      await server.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
