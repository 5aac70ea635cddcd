import type { ChildProcess } from 'node:child_process';

import { SetupError } from './SetupError';

export interface ManagedProcess {
  /** Settles when the process ends, and rejects with a SetupError when it ended by failing. */
  exit: Promise<void>;
  /** Sends SIGTERM and waits for the end. Never rejects. */
  stop: () => Promise<void>;
}

/** `getOutputLines` adds the output that the terminal did not show to a failure's message. */
export function manageProcess(
  child: ChildProcess,
  name: string,
  getOutputLines: () => string[] = () => [],
): ManagedProcess {
  const exit = new Promise<void>((resolve, reject) => {
    child.on('error', ({ message }) => reject(new SetupError(`Cannot run ${name}: ${message}`)));
    child.on('close', (status, signal) => {
      const summary = `${name} failed: exit status ${String(status ?? signal)}`;
      // Ctrl-C sends SIGINT to every process of the terminal's group.
      if (status === 0 || child.killed || signal === 'SIGINT') resolve();
      else reject(new SetupError([summary, ...getOutputLines()].join('\n')));
    });
  });
  return {
    exit,
    stop: async () => {
      child.kill('SIGTERM');
      await Promise.allSettled([exit]);
    },
  };
}
