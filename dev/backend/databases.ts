import { randomBytes } from 'node:crypto';

import { Client, escapeIdentifier } from 'pg';

import { getDatabaseName, redactDatabaseUrl, replaceDatabaseName } from './databaseUrl';
import { SetupError } from './SetupError';

const CONNECTION_TIMEOUT_MS = 5000;

const CREATE_ROLE_REMEDY =
  'Create a role that may create databases with `sudo -u postgres createuser -dP netloft`, ' +
  'and put its URL in .env as DATABASE_URL (see .env.example).';
const DEFAULT_REMEDY =
  'Check the address and the password in DATABASE_URL, in the environment or .env (see .env.example).';
const REMEDIES_BY_ERROR_CODE: Record<string, string> = {
  ECONNREFUSED:
    'Start PostgreSQL, or set DATABASE_URL in the environment or .env (see .env.example).',
  '28000': 'Create the role with `createuser -s postgres`, or name your own role in DATABASE_URL.',
  '28P01': CREATE_ROLE_REMEDY,
  '42501': CREATE_ROLE_REMEDY,
};

function toSetupError(databaseUrl: string, error: unknown): SetupError {
  // pg's message is empty when every address of a host refuses the connection.
  const { code = 'none', message } = error as NodeJS.ErrnoException;
  return new SetupError(
    [
      `Cannot use PostgreSQL at DATABASE_URL=${redactDatabaseUrl(databaseUrl)}`,
      `Error code ${code}: ${message}`,
      REMEDIES_BY_ERROR_CODE[code] ?? DEFAULT_REMEDY,
    ].join('\n'),
  );
}

/** Connects to the `postgres` database, because the one in `databaseUrl` may not exist. */
async function runAdminQuery(databaseUrl: string, sql: string, values: string[] = []) {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await client.query(sql, values);
  } catch (error) {
    throw toSetupError(databaseUrl, error);
  } finally {
    await client.end();
  }
}

/** Returns false when the database already exists. */
export async function createDatabaseIfAbsent(databaseUrl: string): Promise<boolean> {
  const name = getDatabaseName(databaseUrl);
  const lookupSql = 'SELECT 1 FROM pg_database WHERE datname = $1';
  if ((await runAdminQuery(databaseUrl, lookupSql, [name])).rowCount === 1) return false;
  await runAdminQuery(databaseUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
  return true;
}

/** Creates an empty database with a random name on the server of `databaseUrl`, and returns its URL. */
export async function createTemporaryDatabase(databaseUrl: string): Promise<string> {
  const name = `netloft_test_${randomBytes(8).toString('hex')}`;
  await runAdminQuery(databaseUrl, `CREATE DATABASE ${name}`);
  return replaceDatabaseName(databaseUrl, name);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  // WITH (FORCE) fails for an ordinary role while an autovacuum worker is in the database.
  const disconnectSql =
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user';
  await runAdminQuery(databaseUrl, disconnectSql, [name]);
  await runAdminQuery(databaseUrl, `DROP DATABASE IF EXISTS ${escapeIdentifier(name)}`);
}

/** Throws a SetupError unless the role in `databaseUrl` can connect and create databases. */
export async function checkDatabaseAccess(databaseUrl: string): Promise<void> {
  await dropDatabase(await createTemporaryDatabase(databaseUrl));
}
