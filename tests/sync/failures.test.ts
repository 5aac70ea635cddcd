import {
  CAPTIVE_PORTAL_RESPONSE,
  createErrorResponse,
  settleRequest,
} from './support/httpMessages';
import { setUpSyncFixture } from './support/syncFixture';
import type { TestApp } from './support/TestApp';
import type { ApiResponse } from '../../dev/server/state';
import type { ErrorCode } from '../../src/generated/zod.gen';
import { startMemoryServer } from '../support/servers';

const createFixture = setUpSyncFixture(startMemoryServer);

const INTERNAL_ERROR_RESPONSE = createErrorResponse(500, 'internal_error');

const listBatchSizes = (app: TestApp) => app.sentBatches.map(({ length }) => length);

/** A wash that has had `response` as the answer to each of its attempts. */
async function failWash(response: ApiResponse, attemptCount: number) {
  const fixture = await createFixture('workshop');
  const { app, drafts } = fixture;
  await app.enqueueOffline(drafts.wash);
  app.stubResponses('/outbox', response);
  await app.reconnect();
  await app.runCycles(attemptCount - 1);
  return fixture;
}

describe('a 500 from the API', () => {
  it('leaves the operation pending 9 times', async () => {
    const { app } = await failWash(INTERNAL_ERROR_RESPONSE, 9);

    expect(app.pendingCount).toBe(1);
  });

  it('moves the operation to "Not sent" the 10th time, also across a restart', async () => {
    const { app } = await failWash(INTERNAL_ERROR_RESPONSE, 9);

    await app.restart();

    expect(app.notSentEntries).toMatchObject([{ errorCode: 'internal_error' }]);
  });

  it("does not hide other members' changes", async () => {
    const { app, netId, editNetElsewhere } = await failWash(INTERNAL_ERROR_RESPONSE, 1);
    await editNetElsewhere();

    await app.runCycles();

    expect(app.records.nets.get(netId)?.meshMm).toBe(22);
  });
});

describe('a failure that never counts', () => {
  it.each<[string, ApiResponse]>([
    ['a 429', createErrorResponse(429, 'rate_limited')],
    ['a 503', createErrorResponse(503, 'service_unavailable')],
    ["a proxy's 500", { status: 500, body: '<h1>Internal Server Error</h1>' }],
    ["a proxy's 502", { status: 502, body: '<h1>Bad Gateway</h1>' }],
    ["a proxy's 504", { status: 504, body: '' }],
    ["a captive portal's 403", { status: 403, body: { error: 'Sign in first' } }],
    ["a captive portal's 200 with HTML", CAPTIVE_PORTAL_RESPONSE],
    ["a captive portal's 200 with JSON", { status: 200, body: { captive: true } }],
    ['an empty 200', { status: 200, body: '' }],
  ])('%s leaves the operation pending', async (_name, response) => {
    const { app } = await failWash(response, 12);

    expect(app.pendingCount).toBe(1);
  });

  it('a timeout leaves the operation pending', async () => {
    const { app, farm, drafts } = await createFixture('workshop');
    await app.enqueueOffline(drafts.wash);
    app.interceptRequests('/outbox', (config, sendRequest) =>
      sendRequest({ ...config, timeout: 1 }),
    );
    farm.server.switches.delayMs = 60_000;

    await app.reconnect();
    await app.runCycles(11);
    farm.server.switches.delayMs = 0;

    expect(app.pendingCount).toBe(1);
  });

  it('the operation arrives after the server was unreachable for 50 attempts', async () => {
    const { app, farm, drafts, pullEvents } = await createFixture('workshop');
    await app.enqueueOffline(drafts.wash);
    farm.server.switches.isOffline = true;
    await app.reconnect();
    await app.runCycles(49);

    farm.server.switches.isOffline = false;
    await app.runCycles();

    expect(await pullEvents()).toMatchObject([{ type: 'wash' }]);
    expect(app.notSentEntries).toEqual([]);
  });
});

it('gives a request 15 seconds', async () => {
  const { app } = await createFixture('workshop');
  const transport = jest.spyOn(app.services.network, 'transport');

  await app.runCycles();

  expect(transport).toHaveBeenCalledWith(expect.objectContaining({ timeout: 15_000 }));
});

it.each<[number, ErrorCode]>([
  [400, 'malformed_request'],
  [403, 'forbidden'],
  [413, 'request_too_large'],
  [422, 'net_archived'],
])('moves an operation to "Not sent" at its first %i', async (status, errorCode) => {
  const { app } = await failWash(createErrorResponse(status, errorCode), 1);

  expect(app.notSentEntries).toMatchObject([{ errorCode }]);
});

describe('a batch', () => {
  async function failBatchOfEight(attemptCount: number) {
    const { app, drafts } = await createFixture('diver');
    await app.enqueueOffline(...Array.from({ length: 8 }, () => drafts.scan));
    app.stubResponses('/outbox', INTERNAL_ERROR_RESPONSE);
    await app.reconnect();
    await app.runCycles(attemptCount - 1);
    app.stopIntercepting();
    return app;
  }

  it('holds at most 500 operations', async () => {
    const { app, drafts } = await createFixture('diver');
    await app.enqueueOffline(...Array.from({ length: 502 }, () => drafts.scan));

    await app.reconnect();

    expect(listBatchSizes(app)).toEqual([500, 2]);
  });

  it('halves after each failure', async () => {
    const app = await failBatchOfEight(5);

    expect(listBatchSizes(app)).toEqual([8, 4, 2, 1, 1]);
  });

  it('doubles after each success', async () => {
    const app = await failBatchOfEight(3);

    await app.runCycles();

    expect(listBatchSizes(app).slice(3)).toEqual([1, 2, 4, 1]);
  });

  it('has its full size again after a reconnect', async () => {
    const app = await failBatchOfEight(3);

    await app.reconnect();

    expect(listBatchSizes(app).slice(3)).toEqual([8]);
  });

  it('loses only the operation that causes its 500 to "Not sent"', async () => {
    const { app, drafts, pullEvents } = await createFixture('workshop');
    await app.enqueueOffline(drafts.scan, drafts.scan, drafts.wash, drafts.scan);
    app.interceptRequests('/outbox', (config, sendRequest) =>
      String(config.data).includes('"wash"')
        ? settleRequest(config, INTERNAL_ERROR_RESPONSE)
        : sendRequest(config),
    );

    await app.reconnect();
    await app.runCycles(12);

    expect(app.notSentEntries).toMatchObject([{ operation: { payload: { type: 'wash' } } }]);
    expect(await pullEvents()).toHaveLength(3);
  });
});
