import { parseArgs } from 'node:util';

import { API_PORT, EXPO_PORT, LOOPBACK_HOST } from './backend/addresses';
import { startDemoGoServer, startDemoMemoryServer } from './backend/demoServer';
import { spawnExpo } from './backend/expo';
import { checkPortIsFree, getLanAddress } from './backend/network';
import { reportFatalError, SetupError } from './backend/SetupError';
import { DEMO_LOGINS, DEMO_PASSWORD } from './seed/demoLogins';

const LAN_WARNING =
  'Warning: anyone on this network can reach the API over plain HTTP and use the test logins.';

function parseFlags() {
  const flag = { type: 'boolean' } as const;
  try {
    const { values } = parseArgs({ options: { lan: flag, device: flag, memory: flag } });
    const { lan = false, device = false, memory = false } = values;
    return { isLan: lan || device, isDevice: device, isMemory: memory };
  } catch (error) {
    const usage = 'Usage: npm run dev -- [--lan] [--device] [--memory]';
    throw new SetupError(`${(error as Error).message}\n${usage}`);
  }
}

function waitForSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });
}

function printTestLogins(): void {
  console.log(`\nTest logins, each with the password ${DEMO_PASSWORD}`);
  for (const { role, email } of DEMO_LOGINS) console.log(`  ${role.padEnd(10)} ${email}`);
  console.log();
}

async function runDevelopmentServers(): Promise<void> {
  const { isLan, isDevice, isMemory } = parseFlags();
  const listenHost = isLan ? '0.0.0.0' : LOOPBACK_HOST;
  const apiUrl = `http://${isLan ? getLanAddress() : LOOPBACK_HOST}:${API_PORT}`;
  await checkPortIsFree(listenHost, API_PORT);
  await checkPortIsFree(listenHost, EXPO_PORT);

  // Registered before the first child starts, so that an early signal leaves no orphan process.
  const signalReceived = waitForSignal();
  const server = await (isMemory ? startDemoMemoryServer : startDemoGoServer)(listenHost);
  console.log(`API: ${apiUrl} (${isMemory ? 'in memory' : 'Go and PostgreSQL'})`);
  if (!isDevice) console.log(`Browser preview: http://localhost:${EXPO_PORT}`);
  if (isLan) console.warn(LAN_WARNING);
  printTestLogins();
  const expo = spawnExpo({ isLan, productionApiUrl: isDevice ? apiUrl : undefined });

  const children = [expo, server];
  try {
    await Promise.race([signalReceived, ...children.flatMap(({ exit }) => exit ?? [])]);
  } finally {
    await Promise.all(children.map((child) => child.stop()));
  }
}

runDevelopmentServers().catch(reportFatalError);
