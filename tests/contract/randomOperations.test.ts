import { setUpServer } from '../support/farmFixture';
import { ComparedFarm, type ComparedResult } from './random/ComparedFarm';
import {
  OPERATION_NAMES,
  RequestGenerator,
  type GeneratedRequest,
} from './random/RequestGenerator';
import { EMPTY_RECORDS } from '../../src/domain/records/farmRecords';
import { mergeRecords } from '../../src/domain/records/RecordsBuilder';
import {
  zErrorCode,
  zEventType,
  zRole,
  zStatusAction,
  type NetEvent,
  type Records,
} from '../../src/generated/zod.gen';
import { startGoServer, startMemoryServer, type TestServer } from '../support/servers';

const REQUESTS_PER_SEED = 300;
const DEFAULT_SEED_COUNT = 3;
// For a longer search: CONTRACT_SEED_COUNT=200 npx jest randomOperations
const SEED_COUNT = Number(process.env.CONTRACT_SEED_COUNT ?? DEFAULT_SEED_COUNT);

interface Exchange {
  request: GeneratedRequest;
  results: ComparedResult[];
  changes: Records;
}

function listSeeds(seedCount: number): number[] {
  return Array.from({ length: seedCount }, (_, index) => index + 1);
}

async function performExchange(farm: ComparedFarm, request: GeneratedRequest): Promise<Exchange> {
  return { request, results: await farm.sendRequest(request), changes: await farm.pullChanges() };
}

async function generateExchanges(server: TestServer, seed: number): Promise<Exchange[]> {
  const farm = await ComparedFarm.create(server);
  const generator = new RequestGenerator(seed);
  const exchanges: Exchange[] = [];
  let records = mergeRecords(EMPTY_RECORDS, await farm.pullChanges());
  while (exchanges.length < REQUESTS_PER_SEED) {
    const exchange = await performExchange(farm, generator.createRequest(records));
    records = mergeRecords(records, exchange.changes);
    exchanges.push(exchange);
  }
  return exchanges;
}

const getMemoryServer = setUpServer(startMemoryServer);

describe('the Go server', () => {
  // The long interval keeps the daily due summary, which only this server sends, out of the records.
  const getGoServer = setUpServer(() => startGoServer({ env: { JOB_INTERVAL: '24h' } }));

  it.each(listSeeds(SEED_COUNT))('agrees with the in-memory server on seed %i', async (seed) => {
    const goFarm = await ComparedFarm.create(getGoServer());
    await goFarm.pullChanges();

    for (const expected of await generateExchanges(getMemoryServer(), seed)) {
      // Jest's --expand flag prints the request along with the difference.
      expect(await performExchange(goFarm, expected.request)).toEqual(expected);
    }
  });
});

describe('the operations of the default seeds', () => {
  const exchanges: Exchange[] = [];
  beforeAll(async () => {
    for (const seed of listSeeds(DEFAULT_SEED_COUNT)) {
      exchanges.push(...(await generateExchanges(getMemoryServer(), seed)));
    }
  });

  const listEvents = () => exchanges.flatMap(({ changes }) => changes.events);
  const listOutcomes = () =>
    exchanges.flatMap(({ request: { sender, operations }, results }) =>
      results.map((result, index) => ({ ...result, sender, op: operations[index]?.op })),
    );

  it.each([200, 403, 422])('reach status %i with every operation', (status) => {
    const outcomes = listOutcomes().filter((outcome) => outcome.status === status);

    expect(new Set(outcomes.map(({ op }) => op))).toEqual(new Set(OPERATION_NAMES));
  });

  it.each(zRole.options)('are accepted, in conflict and rejected for the %s', (role) => {
    const outcomes = listOutcomes().filter(({ sender }) => sender === role);

    expect(outcomes.map(({ status }) => status)).toEqual(expect.arrayContaining([200, 409, 422]));
  });

  it('reach every error code of an operation', () => {
    const ruleCodes = zErrorCode.options.slice(zErrorCode.options.indexOf('version_conflict'));
    const expected = ['validation_failed', 'forbidden', 'member_deactivated', ...ruleCodes];

    const actual = listOutcomes().flatMap(({ errorCode }) => errorCode ?? []);

    expect(new Set(actual)).toEqual(new Set(expected));
  });

  it('apply every event type and status action', () => {
    const events = listEvents().filter(({ isHistoryOnly }) => !isHistoryOnly);

    const actual = events.flatMap(({ type, statusAction }) => [type, statusAction ?? type]);

    expect(new Set(actual)).toEqual(new Set([...zEventType.options, ...zStatusAction.options]));
  });

  it.each<[string, (event: NetEvent) => unknown]>([
    ['an event sent as history', (event) => event.isHistoryOnly && !event.netVersion],
    ['a superseded event', (event) => event.isHistoryOnly && event.netVersion],
    ['a backdated wash', (event) => event.type === 'wash' && event.netVersion && !event.toStatus],
    ['a failed test', (event) => event.passed === false && event.toStatus],
    ["a manager's override", (event) => event.isFailedTestOverride],
    ['a voided status change', (event) => event.voidedAt && event.toStatus],
  ])('store %s', (_, isMatch) => {
    expect(listEvents().some(isMatch)).toBe(true);
  });

  it('complete a task', () => {
    const tasks = exchanges.flatMap(({ changes }) => changes.tasks);

    expect(tasks.some(({ status }) => status === 'done')).toBe(true);
  });

  it('repeat a request', () => {
    expect(new Set(exchanges.map(({ request }) => request)).size).toBeLessThan(exchanges.length);
  });
});
