import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';

import { PROJECT_ROOT } from '../../dev/backend/projectRoot';

export const RELEASE_API_URL = 'https://netloft.example.com';

export interface BuildVariables {
  APP_VARIANT?: string;
  NETLOFT_API_URL?: string;
}

/** Runs the Expo CLI offline, with `variables` in place of those in the shell and in .env. */
export function spawnExpo(commandArguments: string[], variables: BuildVariables) {
  return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    env: {
      ...process.env,
      CI: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      APP_VARIANT: variables.APP_VARIANT,
      NETLOFT_API_URL: variables.NETLOFT_API_URL,
    },
  });
}

/** Returns the command's standard output, and throws when it fails. */
export function runExpo(
  commandArguments: string[],
  variables: BuildVariables = { NETLOFT_API_URL: RELEASE_API_URL },
): string {
  const { status, stdout, stderr } = spawnExpo(commandArguments, variables);
  assert.ok(status === 0, `expo ${commandArguments.join(' ')} failed:\n${stdout}${stderr}`);
  return stdout;
}
