import { API_PORT } from './addresses';
import { createDatabaseIfAbsent, dropDatabase } from './databases';
import { readDatabaseUrl } from './databaseUrl';
import { spawnGoServer } from './goServer';
import { buildGoServer } from './goToolchain';
import { Mailbox, type Mail } from './Mailbox';
import { seedDemoFarm } from '../seed/seedDemoFarm';
import { createMemoryServer } from '../server/memoryServer';

interface DemoServer {
  baseUrl: string;
  /** Absent for the in-memory server, which has no process of its own. */
  exit?: Promise<void>;
  stop: () => Promise<void>;
}

function printMail({ to, subject, text }: Mail): void {
  console.log(`\nMail to ${to}: ${subject}\n${text.trim().replace(/^/gm, '  ')}\n`);
}

async function startAndSeed(
  startServer: (onMail: (mail: Mail) => void) => Promise<DemoServer>,
): Promise<DemoServer> {
  const { addMail, readVerificationCode } = new Mailbox();
  let isSeeded = false;
  const server = await startServer((mail) => (isSeeded ? printMail(mail) : addMail(mail)));
  try {
    await seedDemoFarm({ baseUrl: server.baseUrl, readVerificationCode });
  } catch (error) {
    await server.stop();
    throw error;
  }
  isSeeded = true;
  return server;
}

export function startDemoMemoryServer(host: string): Promise<DemoServer> {
  return startAndSeed((onMail) => createMemoryServer({ host, port: API_PORT, onMail }));
}

export async function startDemoGoServer(host: string): Promise<DemoServer> {
  const databaseUrl = readDatabaseUrl();
  const isNewDatabase = await createDatabaseIfAbsent(databaseUrl);
  try {
    console.log('Building the server…');
    buildGoServer();
    const env = { LISTEN_ADDRESS: `${host}:${API_PORT}` };
    return await startAndSeed((onMail) =>
      spawnGoServer({ databaseUrl, env, onMail, onErrorLog: console.error }),
    );
  } catch (error) {
    // The next start would take a partly seeded farm for a complete one.
    if (isNewDatabase) await dropDatabase(databaseUrl);
    throw error;
  }
}
