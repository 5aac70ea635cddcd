import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { PROJECT_ROOT } from './projectRoot';
import { SetupError } from './SetupError';

export const SERVER_BINARY_PATH = path.join(PROJECT_ROOT, 'build', 'netloft');

/** Runs `go` in server/, with its output on the terminal. */
export function runGoCommand(args: string[], env: Record<string, string> = {}): void {
  const { error, status, signal } = spawnSync('go', args, {
    cwd: path.join(PROJECT_ROOT, 'server'),
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  if (error) {
    throw new SetupError(`Cannot run go: ${error.message}\nInstall Go 1.26 and put it on PATH.`);
  }
  if (status !== 0) {
    throw new SetupError(
      `\`go ${args.join(' ')}\` failed: exit status ${String(status ?? signal)}`,
    );
  }
}

export function buildGoServer(): void {
  runGoCommand(['build', '-o', SERVER_BINARY_PATH, './cmd/netloft']);
}
