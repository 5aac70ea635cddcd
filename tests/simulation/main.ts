import { fork } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import * as z from 'zod';

import { OUTCOME_KINDS } from './Environment';
import { createMemoryFarmApi } from './farmApi';
import { FAULT_KINDS } from './FaultInjector';
import { Simulation, sumCounts, type SimulationResult } from './Simulation';

const USAGE = `Usage: npm run test:simulation -- [--seeds COUNT | --replay SEED]
  --seeds COUNT  Runs the seeds from 1 to COUNT (default 1000)
  --replay SEED  Runs one seed, and prints each tap, fault and outcome`;
const PROCESS_COUNT = 2;
const PROGRESS_INTERVAL = 500;

const zPositiveInteger = z.coerce.number().int().positive();
const zOptions = z.object({
  seeds: zPositiveInteger.default(1000),
  replay: zPositiveInteger.optional(),
});

function parseOptions(): z.infer<typeof zOptions> {
  try {
    const options = { seeds: { type: 'string' }, replay: { type: 'string' } } as const;
    return zOptions.parse(parseArgs({ options }).values);
  } catch {
    console.error(USAGE);
    process.exit(2);
  }
}

function printViolations(seed: number, { violations }: SimulationResult): void {
  for (const violation of violations) console.error(`seed=${seed} ${violation}`);
}

/** Runs seeds in a child process until `remainingSeeds` is empty. */
async function runWorker(remainingSeeds: number[]): Promise<SimulationResult[]> {
  const worker = fork(require.resolve('./worker'), { serialization: 'advanced' });
  const results: SimulationResult[] = [];
  for (let seed = remainingSeeds.shift(); seed !== undefined; seed = remainingSeeds.shift()) {
    worker.send(seed);
    const [result] = (await once(worker, 'message')) as [SimulationResult];
    results.push(result);
    printViolations(seed, result);
    if (seed % PROGRESS_INTERVAL === 0) console.log(`seed=${seed} finished`);
  }
  worker.disconnect();
  return results;
}

async function runSeeds(seedCount: number): Promise<SimulationResult[]> {
  const remainingSeeds = Array.from({ length: seedCount }, (_, index) => index + 1);
  const workers = Array.from({ length: PROCESS_COUNT }, () => runWorker(remainingSeeds));
  return (await Promise.all(workers)).flat();
}

async function replaySeed(seed: number): Promise<SimulationResult> {
  const result = await new Simulation(seed, createMemoryFarmApi(), console.log).run();
  printViolations(seed, result);
  return result;
}

async function runCommand(): Promise<void> {
  const { seeds, replay } = parseOptions();
  const startMs = Date.now();
  // When a worker crashes, its result never comes, and Node exits with this code.
  process.exitCode = 1;
  const results = replay === undefined ? await runSeeds(seeds) : [await replaySeed(replay)];

  for (const name of [...OUTCOME_KINDS, ...FAULT_KINDS]) {
    console.log(`${name.padEnd(24)}${String(sumCounts(results, name)).padStart(10)}`);
  }
  const failedCount = results.filter(({ violations }) => violations.length > 0).length;
  const durationS = Math.round((Date.now() - startMs) / 1000);
  console.log(`${failedCount} of ${results.length} seeds failed, in ${durationS} s`);
  process.exitCode = failedCount > 0 ? 1 : 0;
}

void runCommand();
