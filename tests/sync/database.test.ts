import { startProxiedGoServer } from './support/proxiedGoServer';
import { setUpSyncFixture } from './support/syncFixture';
import { getNetEvents } from '../../src/domain/records/queries';

const createFixture = setUpSyncFixture(startProxiedGoServer);

it('delivers an operation after PostgreSQL was down for 50 attempts', async () => {
  const { app, farm, drafts, pullEvents } = await createFixture('workshop');
  await app.enqueueOffline(drafts.wash);
  farm.server.setDatabaseOffline(true);
  await app.reconnect();
  await app.runCycles(49);
  expect(app.sentBatches).toHaveLength(50);

  farm.server.setDatabaseOffline(false);
  await app.runCycles();

  expect(await pullEvents()).toMatchObject([{ type: 'wash' }]);
  expect(app.notSentEntries).toEqual([]);
});

describe('after a restore from a dump that lacks a synced wash', () => {
  async function restoreWithPendingTest() {
    const fixture = await createFixture('workshop', { status: 'dirty' });
    const { app, farm, drafts } = fixture;
    const dump = farm.server.dumpDatabase();
    await app.enqueueOffline(drafts.wash);
    await app.reconnect();
    await app.enqueueOffline(drafts.failedTest);
    await farm.server.restoreDatabase(dump);
    return fixture;
  }

  it('the pending work arrives, although its version is ahead of the restored net', async () => {
    const { app, pullNet } = await restoreWithPendingTest();

    await app.reconnect();

    expect(await pullNet()).toMatchObject({ status: 'in_repair', testPassed: false });
  });

  it('the phone resets its cache, and no longer shows the wash', async () => {
    const { app, netId } = await restoreWithPendingTest();

    await app.reconnect();

    expect(getNetEvents(app.records, netId)).toMatchObject([{ type: 'strength_test' }]);
  });
});
