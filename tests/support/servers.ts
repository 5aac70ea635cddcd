import { createTemporaryDatabase, dropDatabase } from '../../dev/backend/databases';
import { readDatabaseUrl } from '../../dev/backend/databaseUrl';
import { spawnGoServer } from '../../dev/backend/goServer';
import { Mailbox, type Mail } from '../../dev/backend/Mailbox';
import type { ServerAccess } from '../../dev/seed/accountFlows';
import { createMemoryServer, type MemoryServer } from '../../dev/server/memoryServer';

export interface TestServer extends ServerAccess {
  stop: () => Promise<void>;
}

export type MemoryTestServer = TestServer & MemoryServer;

export interface GoTestServer extends TestServer {
  processId: number;
}

export async function startMemoryServer(): Promise<MemoryTestServer> {
  const { addMail, readVerificationCode } = new Mailbox();
  return { ...(await createMemoryServer({ onMail: addMail })), readVerificationCode };
}

/** Starts the binary that globalSetup built. `env` overrides its configuration. */
export function spawnTestServer(
  databaseUrl: string,
  onMail: (mail: Mail) => void,
  env?: Record<string, string>,
) {
  const variables: NodeJS.Dict<string> = process.env;
  return spawnGoServer({
    databaseUrl,
    binaryPath: variables.NETLOFT_SERVER_BINARY,
    env: { AUTH_RATE_LIMIT: '1000000', ...env },
    onMail,
  });
}

/** Runs on a new database, which `stop` drops. */
export async function startGoServer(
  options: { env?: Record<string, string> } = {},
): Promise<GoTestServer> {
  const { addMail, readVerificationCode } = new Mailbox();
  const databaseUrl = await createTemporaryDatabase(readDatabaseUrl());
  const server = await spawnTestServer(databaseUrl, addMail, options.env).catch(
    async (error: unknown) => {
      await dropDatabase(databaseUrl);
      throw error;
    },
  );

  server.exit.catch(console.error);
  return {
    baseUrl: server.baseUrl,
    processId: server.processId,
    readVerificationCode,
    stop: async () => {
      await server.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
