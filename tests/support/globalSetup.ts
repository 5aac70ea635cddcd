import { checkDatabaseAccess } from '../../dev/backend/databases';
import { readDatabaseUrl } from '../../dev/backend/databaseUrl';
import { buildGoServer } from '../../dev/backend/goToolchain';

/** NETLOFT_SERVER_BINARY names a server that is already built, and skips both steps. */
export default async function prepareGoServer(): Promise<void> {
  if (process.env.NETLOFT_SERVER_BINARY) return;
  await checkDatabaseAccess(readDatabaseUrl());
  buildGoServer();
}
