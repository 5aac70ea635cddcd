import { checkDatabaseAccess } from '../dev/backend/databases';
import { readDatabaseUrl } from '../dev/backend/databaseUrl';
import { runGoCommand } from '../dev/backend/goToolchain';
import { reportFatalError } from '../dev/backend/SetupError';

async function runServerTests(): Promise<void> {
  const databaseUrl = readDatabaseUrl();
  await checkDatabaseAccess(databaseUrl);
  runGoCommand(['test', '-race', '-count=1', './...'], { DATABASE_URL: databaseUrl });
}

runServerTests().catch(reportFatalError);
