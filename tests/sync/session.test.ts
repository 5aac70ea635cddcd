import { updateMember } from '../support/farmMembers';
import { CAPTIVE_PORTAL_RESPONSE, createErrorResponse } from './support/httpMessages';
import { setUpSyncFixture } from './support/syncFixture';
import { createOperation } from '../../dev/seed/ApiCaller';
import type { ApiResponse } from '../../dev/server/state';
import { createApiClient } from '../../src/api/createApiClient';
import { startMemoryServer } from '../support/servers';

const createFixture = setUpSyncFixture(startMemoryServer);

it('sends 3 pending operations in order after both tokens expired and the member signed in', async () => {
  const { app, farm, drafts, pullEvents } = await createFixture('manager');
  await app.enqueueOffline(drafts.deploy, drafts.recover, drafts.wash);
  app.stubResponses('/', createErrorResponse(401, 'unauthorized'));
  await app.reconnect();
  await app.waitForSignOut();

  app.stopIntercepting();
  await app.signIn(farm.members.manager);

  const statuses = (await pullEvents()).map(({ toStatus }) => toStatus);
  expect(statuses).toEqual(['deployed', 'dirty', 'clean']);
});

describe('a token refresh', () => {
  async function expireAccessToken() {
    const fixture = await createFixture('diver');
    await fixture.app.enqueueOffline(fixture.drafts.deploy);
    fixture.farm.server.expireAccessTokens();
    return fixture;
  }

  it('is shared by /sync and /outbox when they get 401 together', async () => {
    const { app, farm, drafts } = await createFixture('manager');
    const { network } = app.services;
    const { signal } = new AbortController();
    const api = createApiClient(network, {
      ...farm.members.manager.tokens,
      signal,
      onSessionEnd: jest.fn(),
    });
    farm.server.expireAccessTokens();

    await Promise.all([
      api.getSyncPage(undefined, 1),
      api.sendOperation(createOperation(drafts.rename)),
    ]);

    expect(network.sentRequests.filter((request) => request.includes('refresh'))).toHaveLength(1);
  });

  it('keeps the member signed in when its connection drops', async () => {
    const { app } = await expireAccessToken();
    app.dropResponses('/auth/refresh');
    await app.reconnect();

    app.stopIntercepting();
    await app.restart();

    expect(app.state.session.status).toBe('signed_in');
    expect(app.state.outbox.ids).toEqual([]);
  });

  it.each<[string, ApiResponse]>([
    ['a 500', createErrorResponse(500, 'internal_error')],
    ['a 400', createErrorResponse(400, 'malformed_request')],
    ['a 429', createErrorResponse(429, 'rate_limited')],
    ["a captive portal's 200", CAPTIVE_PORTAL_RESPONSE],
    ["a captive portal's 401", { ...CAPTIVE_PORTAL_RESPONSE, status: 401 }],
  ])('keeps the session and the pending work when it gets %s', async (_name, response) => {
    const { app } = await expireAccessToken();
    app.stubResponses('/auth/refresh', response);

    await app.reconnect();
    await app.runCycles(11);
    await app.restart();

    expect(app.pendingCount).toBe(1);
  });

  it('ends the session when the new token gets 401 too', async () => {
    const { app } = await expireAccessToken();
    app.stubResponses('/outbox', createErrorResponse(401, 'unauthorized'));

    await app.reconnect();
    await app.waitForSignOut();

    expect(app.state.session.endReason).toBe('expired');
  });
});

describe('a deactivation', () => {
  it.each([1, 3])('keeps %i pending operations for a reactivation', async (operationCount) => {
    const { app, farm, drafts, pullEvents } = await createFixture('diver');
    await app.enqueueOffline(...Array.from({ length: operationCount }, () => drafts.scan));
    await updateMember(farm, 'diver', { active: false });
    await app.reconnect();
    await app.waitForSignOut();

    await updateMember(farm, 'diver', { active: true });
    await app.signIn(farm.members.diver);

    expect(await pullEvents()).toHaveLength(operationCount);
  });

  it('in the middle of a batch leaves the rest pending', async () => {
    const { app, drafts } = await createFixture('diver');
    await app.enqueueOffline(drafts.scan, drafts.scan);
    const results = [{ status: 200 }, { status: 403, errorCode: 'member_deactivated' }];
    app.stubResponses('/outbox', { status: 200, body: { results } });

    await app.reconnect();

    expect(app.pendingCount).toBe(1);
  });
});

it('ignores the tokens that an earlier installation left in the keychain', async () => {
  const { app } = await createFixture('diver');
  await app.services.storage.removeItems(['installId']);

  await app.restart();

  expect(app.state.session.status).toBe('signed_out');
});
