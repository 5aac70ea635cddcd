import { createErrorResponse, settleRequest } from './support/httpMessages';
import { setUpSyncFixture } from './support/syncFixture';
import type { TestApp } from './support/TestApp';
import { getNetEvents } from '../../src/domain/records/queries';
import { createTestEvent } from '../support/records';
import { startMemoryServer } from '../support/servers';

const createFixture = setUpSyncFixture(startMemoryServer);

/** Truncates each value of the cache that contains `searchText`. */
async function corruptCache({ services: { storage } }: TestApp, searchText: string) {
  let corruptedCount = 0;
  for (const key of await storage.getAllKeys()) {
    const text = await storage.getItem(key);
    if (!key.startsWith('cache/') || !text?.includes(searchText)) continue;
    await storage.setItem(key, text.slice(0, -5));
    corruptedCount += 1;
  }
  expect(corruptedCount).toBeGreaterThan(0);
}

it('still has "Pending 3" after the server resets the cache', async () => {
  const { app, farm, drafts, changeRole } = await createFixture('diver');
  await app.enqueueOffline(drafts.deploy, drafts.recover, drafts.scan);
  await changeRole('manager');
  app.stubResponses('/outbox', createErrorResponse(503, 'service_unavailable'));

  await app.reconnect();
  await app.restart();

  expect(app.records.members.get(farm.members.diver.id)?.role).toBe('manager');
  expect(app.pendingCount).toBe(3);
});

describe.each([
  ['manifest', 'cursor'],
  ['record chunk', 'N-001'],
  ['event chunk', 'Copper oxide'],
])('with an unreadable %s', (_name, searchText) => {
  async function restartWithCorruptCache() {
    const fixture = await createFixture('diver');
    const { app, farm, netId, drafts } = fixture;
    await farm.createEvent('workshop', { netId, type: 'treatment', chemical: 'Copper oxide' });
    await app.runCycles();
    await app.enqueueOffline(drafts.deploy);
    await corruptCache(app, searchText);
    await app.restart();
    return fixture;
  }

  it('the outbox is kept', async () => {
    const { app } = await restartWithCorruptCache();

    expect(app.pendingCount).toBe(1);
  });

  it('everything is pulled and stored again', async () => {
    const { app, farm } = await restartWithCorruptCache();

    await app.reconnect();
    app.services.network.setOffline(true);
    await app.restart();

    expect(app.records).toEqual(await farm.pullRecords('diver'));
  });
});

it('keeps the nets across offline restarts while the history is unreadable', async () => {
  const { app, farm, netId } = await createFixture('diver');
  await farm.createEvent('workshop', { netId, type: 'treatment', chemical: 'Copper oxide' });
  await app.runCycles();
  app.services.network.setOffline(true);
  await corruptCache(app, 'Copper oxide');

  await app.restart();
  await app.restart();

  expect(app.records.nets.has(netId)).toBe(true);
});

it('keeps the cache when one read of a chunk fails', async () => {
  const { app, netId } = await createFixture('diver');
  const { storage, network } = app.services;
  const getItem = storage.getItem.bind(storage);
  const spy = jest.spyOn(storage, 'getItem').mockImplementation((key) => {
    if (!key.includes('/chunk/')) return getItem(key);
    spy.mockRestore();
    return Promise.reject(new Error('I/O error'));
  });
  network.setOffline(true);

  await app.restart();

  expect(app.records.nets.has(netId)).toBe(true);
});

it("opens 30,000 events and one pending operation offline, under Android's limits", async () => {
  const { app, farm, netId, drafts } = await createFixture('diver');
  const page = await farm.getCaller('diver').pullPage();
  let pageCount = 0;
  app.interceptRequests('/sync', (config) => {
    pageCount += 1;
    const events = Array.from({ length: 5000 }, () => createTestEvent({ netId }));
    const paging = { cursor: `page-${pageCount}`, hasMore: pageCount < 6 };
    const body = { ...page, ...paging, records: { ...page.records, events } };
    return settleRequest(config, { status: 200, body });
  });
  await app.runCycles();
  await app.enqueueOffline(drafts.deploy);

  await app.restart();

  expect(getNetEvents(app.records, netId)).toHaveLength(30_001);
  expect(app.pendingCount).toBe(1);
});

it('pulls everything again when the server refuses the stored cursor', async () => {
  const { app, farm, netId } = await createFixture('diver');
  const { storage, network } = app.services;
  network.setOffline(true);
  const manifestKey = `cache/${farm.members.diver.id}/manifest`;
  const manifest = JSON.parse((await storage.getItem(manifestKey)) ?? '') as object;
  await storage.setItem(manifestKey, JSON.stringify({ ...manifest, cursor: 'not a cursor' }));
  await farm.createEvent('workshop', { netId, type: 'wash' });
  await app.restart();

  await app.reconnect();

  expect(app.records).toEqual(await farm.pullRecords('diver'));
});

it('leaves no chunks of a page that fails repeatedly', async () => {
  const { app, farm, netId } = await createFixture('diver');
  const page = await farm.getCaller('diver').pullPage();
  const events = [createTestEvent({ netId, at: 'not a timestamp' })];
  const body = { ...page, records: { ...page.records, events } };
  const expected = await app.services.storage.getAllKeys();
  app.stubResponses('/sync', { status: 200, body });

  await app.runCycles(3);

  expect(await app.services.storage.getAllKeys()).toEqual(expected);
});

it('keeps the earlier pages of a pull that is interrupted and resumed', async () => {
  const { app, farm, netId } = await createFixture('diver');
  const { network } = app.services;
  await farm.createEvent('diver', { netId, type: 'scan' });
  await farm.createEvent('diver', { netId, type: 'scan' });
  app.interceptRequests('/sync', (config, sendRequest) => {
    app.stopIntercepting();
    network.setOffline(true);
    return sendRequest({ ...config, params: { ...(config.params as object), limit: 1 } });
  });
  await app.runCycles();

  await app.reconnect();
  network.setOffline(true);
  await app.restart();

  expect(getNetEvents(app.records, netId)).toHaveLength(2);
});
