import { randomUUID } from 'node:crypto';

import { createErrorResponse, settleRequest } from './support/httpMessages';
import { setUpSyncFixture } from './support/syncFixture';
import { discardEntry } from '../../src/store/outbox/outboxThunks';
import { startMemoryServer } from '../support/servers';

const createFixture = setUpSyncFixture(startMemoryServer);

it('gives a rejected operation a new id, and keeps its payload', async () => {
  const { app, drafts, changeRole, pullEvents } = await createFixture('workshop');
  const [operation] = await app.enqueueOffline(drafts.wash);
  await changeRole('diver');
  await app.reconnect();
  await changeRole('workshop');

  await app.retryNotSentEntries();

  expect(app.sentBatches.flat().at(-1)?.id).not.toBe(operation?.id);
  expect(await pullEvents()).toMatchObject([{ id: operation?.payload.id }]);
});

it('keeps the id after ten 500s, so an edit that had committed is not applied twice', async () => {
  const { app, drafts, pullNet } = await createFixture('manager');
  await app.enqueueOffline(drafts.rename);
  app.interceptRequests('/outbox', async (config, sendRequest) => {
    await sendRequest(config);
    return settleRequest(config, createErrorResponse(500, 'internal_error'));
  });
  await app.reconnect();
  await app.runCycles(9);
  expect(app.notSentEntries).toHaveLength(1);

  app.stopIntercepting();
  await app.retryNotSentEntries();

  expect(await pullNet()).toMatchObject({ version: 2 });
  expect(app.state.outbox.ids).toEqual([]);
});

it('applies a failed test that gets 409 before the phone has pulled the restored role', async () => {
  const { app, drafts, changeRole, editNetElsewhere, pullNet } = await createFixture('workshop');
  await app.enqueueOffline(drafts.failedTest);
  await changeRole('diver');
  await app.reconnect();
  await changeRole('workshop');
  await editNetElsewhere();

  await app.retryNotSentEntries();

  expect(await pullNet()).toMatchObject({ status: 'in_repair', testPassed: false });
});

describe('an entry that is retried offline, after a fix for its cause', () => {
  async function retryDuplicateCode() {
    const { app, farm } = await createFixture('manager');
    const payload = { id: randomUUID(), code: 'N-002', locationId: farm.locationIds.cage };
    await app.enqueueOffline({ op: 'net.create', payload });
    const otherNet = await farm.createNet({ code: 'N-002' });
    await app.reconnect();
    await app.enqueueOffline({ op: 'net.update', payload: { id: otherNet.id, code: 'N-003' } });
    await app.retryNotSentEntries();
    return { app, netId: payload.id };
  }

  it('is sent after that fix', async () => {
    const { app, netId } = await retryDuplicateCode();

    await app.reconnect();

    expect(app.state.cache.records.nets.get(netId)?.code).toBe('N-002');
  });

  it('keeps its position between that fix and later work across restarts', async () => {
    const { app, netId } = await retryDuplicateCode();
    await app.restart();
    await app.enqueueOffline({ op: 'net.archive', payload: { id: netId } });
    await app.restart();

    await app.reconnect();

    const actual = app.sentBatches.at(-1)?.map(({ op }) => op);
    expect(actual).toEqual(['net.update', 'net.create', 'net.archive']);
  });
});

it('keeps an entry whose discard failed', async () => {
  const { app, drafts, changeRole } = await createFixture('workshop');
  await app.enqueueOffline(drafts.wash);
  await changeRole('diver');
  await app.reconnect();
  jest.spyOn(app.services.storage, 'removeItems').mockRejectedValueOnce(new Error('I/O error'));

  await Promise.allSettled(
    app.notSentEntries.map((entry) => app.store.dispatch(discardEntry(entry))),
  );
  await app.runCycles();
  await app.restart();

  expect(app.notSentEntries).toHaveLength(1);
});
