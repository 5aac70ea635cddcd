import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { LOOPBACK_HOST } from '../../../dev/backend/addresses';
import { PROJECT_ROOT } from '../../../dev/backend/projectRoot';

export const WEB_BUILD_DIRECTORY = path.join(PROJECT_ROOT, 'dev/dist');

export function exportWebBuild(outputDirectory: string): void {
  const args = ['export', '--platform', 'web', '--output-dir', outputDirectory, 'dev'];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export async function serveWebBuild(
  directory: string,
): Promise<{ port: number; stop: () => void }> {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', `http://${LOOPBACK_HOST}`);
    createReadStream(path.join(directory, pathname === '/' ? 'index.html' : pathname))
      .on('error', () => response.writeHead(404).end())
      .pipe(response);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return { port: (server.address() as AddressInfo).port, stop: () => server.close() };
}
