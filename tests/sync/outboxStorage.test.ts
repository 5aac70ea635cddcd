import { setUpSyncFixture } from './support/syncFixture';
import type { TestApp } from './support/TestApp';
import { selectNotSentCount } from '../../src/store/outbox/notSentSelectors';
import { enqueueOperation } from '../../src/store/outbox/outboxThunks';
import { StorageError } from '../../src/store/StorageError';
import { startMemoryServer } from '../support/servers';

const createFixture = setUpSyncFixture(startMemoryServer);

function failNextRemoval({ services: { storage } }: TestApp): void {
  jest.spyOn(storage, 'removeItems').mockRejectedValueOnce(new Error('I/O error'));
}

it('keeps two operations that are enqueued at once, in order', async () => {
  const { app, drafts, pullEvents } = await createFixture('diver');

  await Promise.all([app.enqueueOffline(drafts.deploy), app.enqueueOffline(drafts.recover)]);
  await app.restart();
  await app.reconnect();

  expect(await pullEvents()).toMatchObject([{ toStatus: 'deployed' }, { toStatus: 'dirty' }]);
});

describe('a failed read of the outbox', () => {
  async function restartWithFailedRead(): Promise<TestApp> {
    const { app, drafts } = await createFixture('diver');
    await app.enqueueOffline(drafts.deploy);
    jest.spyOn(app.services.storage, 'getItems').mockRejectedValueOnce(new Error('I/O error'));
    await app.restart();
    return app;
  }

  it('is not treated as an empty outbox', async () => {
    const app = await restartWithFailedRead();

    expect(app.state.session.status).toBe('restore_failed');
  });

  it('leaves the operation pending at the next start', async () => {
    const app = await restartWithFailedRead();

    await app.restart();

    expect(app.pendingCount).toBe(1);
  });
});

describe('on a full disk', () => {
  it('an action gives an error, and is neither shown nor sent', async () => {
    const { app, netId, drafts } = await createFixture('diver');
    app.services.storage.isFull = true;

    await expect(app.store.dispatch(enqueueOperation(drafts.deploy))).rejects.toThrow(StorageError);
    await app.runCycles();

    expect(app.records.nets.get(netId)?.status).toBe('clean');
    expect(app.sentBatches).toEqual([]);
  });

  it('pending work is still sent', async () => {
    const { app, drafts, pullNet } = await createFixture('diver');
    await app.enqueueOffline(drafts.deploy);
    app.services.storage.isFull = true;

    await app.reconnect();

    expect(await pullNet()).toMatchObject({ status: 'deployed' });
  });

  it('a pull reports a storage failure', async () => {
    const { app, editNetElsewhere } = await createFixture('diver');
    await editNetElsewhere();
    app.services.storage.isFull = true;

    await app.runCycles();

    expect(app.state.sync.failure).toBe('storage');
  });
});

describe('an action whose write fails after it reached the disk', () => {
  function failNextWrite({ services: { storage } }: TestApp): void {
    jest.spyOn(storage, 'setItems').mockImplementationOnce(async (items) => {
      await storage.setItems(items);
      throw new Error('I/O error');
    });
  }

  it('is not pending after a restart', async () => {
    const { app, drafts } = await createFixture('workshop');
    failNextWrite(app);
    await expect(app.enqueueOffline(drafts.wash)).rejects.toThrow(StorageError);

    await app.restart();

    expect(app.pendingCount).toBe(0);
  });

  it('arrives once when its clean-up fails too and the user repeats it', async () => {
    const { app, drafts, pullEvents } = await createFixture('workshop');
    failNextWrite(app);
    failNextRemoval(app);
    await expect(app.enqueueOffline(drafts.wash)).rejects.toThrow(StorageError);

    await app.enqueueOffline(drafts.wash);
    await app.restart();
    await app.reconnect();

    expect(await pullEvents()).toHaveLength(1);
  });
});

describe('an accepted operation', () => {
  it('keeps its effect on screen across a restart until a pull brings it', async () => {
    const { app, netId, drafts } = await createFixture('diver');
    await app.enqueueOffline(drafts.deploy);
    app.dropResponses('/sync');
    await app.reconnect();

    app.services.network.setOffline(true);
    await app.restart();

    expect(app.records.nets.get(netId)?.status).toBe('deployed');
  });

  it('leaves the disk in the next cycle when its removal fails', async () => {
    const { app, drafts } = await createFixture('diver');
    await app.enqueueOffline(drafts.deploy);
    failNextRemoval(app);
    await app.reconnect();

    await app.runCycles();
    app.services.network.setOffline(true);
    await app.restart();

    expect(app.pendingCount).toBe(0);
  });
});

describe.each([
  ['truncated', '{"formatVersion":1,"ent'],
  ['from a newer version of the app', '{"formatVersion":2,"entry":{}}'],
])('an entry that is %s', (_name, text) => {
  async function storeUnreadableEntry() {
    const fixture = await createFixture('diver');
    const key = `outbox/${fixture.farm.members.diver.id}/0000000001`;
    await fixture.app.services.storage.setItem(key, text);
    await fixture.app.restart();
    return { ...fixture, key };
  }

  it('is reported under "Not sent"', async () => {
    const { app } = await storeUnreadableEntry();

    expect(selectNotSentCount(app.state)).toBe(1);
  });

  it('stays in storage while later work is sent', async () => {
    const { app, drafts, key, pullNet } = await storeUnreadableEntry();

    await app.enqueueOffline(drafts.deploy);
    await app.reconnect();

    expect(await pullNet()).toMatchObject({ status: 'deployed' });
    expect(await app.services.storage.getItem(key)).toBe(text);
  });
});
