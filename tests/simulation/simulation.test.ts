import { createHttpFarmApi, createMemoryFarmApi, type FarmApi } from './farmApi';
import { FAULT_KINDS } from './FaultInjector';
import { Simulation, sumCounts, type SimulationResult } from './Simulation';
import { FarmStore } from '../../dev/server/FarmStore';
import { setUpFarmFactory } from '../support/farmFixture';
import { startGoServer } from '../support/servers';

const MEMORY_SEED_COUNT = 40;
const FREQUENT_OUTCOMES = ['conflict', 'rejection', 'retry', 'historyOnlyEvent'] as const;

async function recordLog(seed: number): Promise<string[]> {
  const lines: string[] = [];
  await new Simulation(seed, createMemoryFarmApi(), (line) => lines.push(line)).run();
  return lines;
}

describe(`${MEMORY_SEED_COUNT} seeds on the in-memory server`, () => {
  const resultsBySeed = new Map<number, SimulationResult>();

  beforeAll(async () => {
    for (let seed = 1; seed <= MEMORY_SEED_COUNT; seed += 1) {
      resultsBySeed.set(seed, await new Simulation(seed, createMemoryFarmApi()).run());
    }
  });

  it('keep every invariant', () => {
    const actual = [...resultsBySeed].flatMap(([seed, { violations }]) =>
      violations.map((violation) => `seed=${seed} ${violation}`),
    );

    expect(actual).toEqual([]);
  });

  it.each([...FAULT_KINDS, ...FREQUENT_OUTCOMES])('include the case %s', (name) => {
    expect(sumCounts([...resultsBySeed.values()], name)).toBeGreaterThan(0);
  });
});

describe('on the Go server', () => {
  const createFarm = setUpFarmFactory(startGoServer);

  it.each([1, 2, 3])('seed %i keeps every invariant', async (seed) => {
    const { violations } = await new Simulation(seed, createHttpFarmApi(await createFarm())).run();

    expect(violations).toEqual([]);
  });
});

describe('the simulation', () => {
  it('repeats every tap, fault and outcome of a seed', async () => {
    const expected = await recordLog(1);

    expect(await recordLog(1)).toEqual(expected);
  });

  it('fails on a server without idempotency', async () => {
    const farm = new FarmStore();
    const api = createMemoryFarmApi(farm);
    const sendRequest: FarmApi['sendRequest'] = (request, timeMs) => {
      farm.outcomes.clear();
      return api.sendRequest(request, timeMs);
    };

    const { violations } = await new Simulation(1, { ...api, sendRequest }).run();

    expect(violations).toContainEqual(expect.stringMatching(/^surplus|^wrong number of changes/));
  });

  it('fails on a server that acknowledges an operation without storing it', async () => {
    const farm = new FarmStore();
    const commitChanges = farm.commitChanges.bind(farm);
    farm.commitChanges = (changes) => commitChanges({ ...changes, events: [] });

    const { violations } = await new Simulation(1, createMemoryFarmApi(farm)).run();

    expect(violations).toContainEqual(expect.stringMatching(/^missing record/));
  });
});
