import { spawn } from 'node:child_process';

import { EXPO_PORT } from './addresses';
import { manageProcess, type ManagedProcess } from './childProcess';
import { PROJECT_ROOT } from './projectRoot';

interface ExpoOptions {
  isLan: boolean;
  /** When set, Expo serves the production entry with this API address instead of the dev entry. */
  productionApiUrl?: string;
}

export function spawnExpo({ isLan, productionApiUrl }: ExpoOptions): ManagedProcess {
  const entryArgs = productionApiUrl ? ['--dev-client'] : ['dev', '--go'];
  const args = ['start', ...entryArgs, isLan ? '--lan' : '--localhost', '--port', `${EXPO_PORT}`];
  // Spawned without npx, which leaves Expo running when it is terminated.
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
    env: {
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DEPENDENCY_VALIDATION: '1',
      // The project uses none of Expo's hosted services.
      EXPO_OFFLINE: '1',
      // Without a terminal nobody can open the debugger, which Expo would download at start.
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
      ...(!isLan && { EXPO_UNSTABLE_BONJOUR: '0' }),
      ...(productionApiUrl && { APP_VARIANT: 'development', NETLOFT_API_URL: productionApiUrl }),
      ...process.env,
    },
  });
  return manageProcess(child, 'Expo');
}
