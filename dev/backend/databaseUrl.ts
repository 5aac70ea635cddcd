import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { URL } from 'node:url';
import { parseEnv } from 'node:util';

import { PROJECT_ROOT } from './projectRoot';
import { SetupError } from './SetupError';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/netloft_dev';

function readEnvFile(): NodeJS.Dict<string> {
  const envPath = path.join(PROJECT_ROOT, '.env');
  return existsSync(envPath) ? parseEnv(readFileSync(envPath, 'utf8')) : {};
}

// pg and pgx choose different defaults for a missing host, user or database.
function isCompleteDatabaseUrl(databaseUrl: string): boolean {
  if (!URL.canParse(databaseUrl)) return false;
  const { protocol, hostname, username, pathname } = new URL(databaseUrl);
  return (
    /^postgres(ql)?:$/.test(protocol) && hostname !== '' && username !== '' && pathname.length > 1
  );
}

/** DATABASE_URL from the environment, else from .env, else the default. */
export function readDatabaseUrl(): string {
  const variables: NodeJS.Dict<string> = { ...readEnvFile(), ...process.env };
  const databaseUrl = variables.DATABASE_URL ?? DEFAULT_DATABASE_URL;
  if (!isCompleteDatabaseUrl(databaseUrl)) {
    throw new SetupError(
      'DATABASE_URL must name a user, a host and a database, with special characters ' +
        'percent-encoded: postgres://user:password@127.0.0.1:5432/netloft_dev',
    );
  }
  return databaseUrl;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Omits the password and the query, which can hold a password too. */
export function redactDatabaseUrl(databaseUrl: string): string {
  const { protocol, username, host, pathname } = new URL(databaseUrl);
  return `${protocol}//${username}@${host}${pathname}`;
}
