import { createErrorResponse } from './support/httpMessages';
import { setUpSyncFixture } from './support/syncFixture';
import { createQuickActionDraft } from '../../src/domain/operations/drafts';
import { enqueueOperation } from '../../src/store/outbox/outboxThunks';
import { startMemoryServer } from '../support/servers';
import type { TestFarm } from '../support/testFarm';

const createFixture = setUpSyncFixture(startMemoryServer);

const failTestElsewhere = (farm: TestFarm, netId: string) =>
  farm.createEvent('workshop', { netId, type: 'strength_test', breakingStrengthKg: 45.5 });

describe('after a 409', () => {
  it('an operation that is still valid is sent with the same id and the new version', async () => {
    const { app, drafts, editNetElsewhere } = await createFixture('diver');
    const [operation] = await app.enqueueOffline(drafts.deploy);
    await editNetElsewhere();

    await app.reconnect();

    expect(app.sentBatches).toEqual([[operation], [{ ...operation, version: 2 }]]);
  });

  it("all of the net's operations are rebased at once", async () => {
    const { app, drafts, editNetElsewhere } = await createFixture('manager');
    await app.enqueueOffline(drafts.deploy, drafts.recover, drafts.wash);
    await editNetElsewhere();

    await app.reconnect();

    expect(app.sentBatches.slice(1)).toMatchObject([
      [{ version: 2 }, { version: 3 }, { version: 4 }],
    ]);
  });

  it('an edit that is no longer valid moves to "Not sent"', async () => {
    const { app, farm, netId, drafts } = await createFixture('manager');
    await app.enqueueOffline(drafts.archive);
    await farm.createEvent('diver', { netId, type: 'status_change', statusAction: 'deploy' });

    await app.reconnect();

    expect(app.notSentEntries).toMatchObject([{ errorCode: 'version_conflict' }]);
  });

  it('an earlier operation whose response was lost keeps its one effect', async () => {
    const { app, drafts, editNetElsewhere, pullEvents } = await createFixture('diver');
    await app.enqueueOffline(drafts.deploy);
    app.dropResponses('/outbox');
    await app.reconnect();
    await app.enqueueOffline(drafts.recover);
    await editNetElsewhere();

    app.stopIntercepting();
    await app.reconnect();

    expect(await pullEvents()).toMatchObject([{ toStatus: 'deployed' }, { toStatus: 'dirty' }]);
    expect(app.state.sync.conflictedNets).toEqual([]);
  });

  it('a tap during the rebase is checked against its result', async () => {
    const { app, farm, netId, drafts } = await createFixture('diver');
    const { storage } = app.services;
    await app.enqueueOffline(drafts.deploy);
    await farm.sendOperations('manager', [{ op: 'net.archive', payload: { id: netId } }]);
    let tapResult: Promise<unknown> | undefined;
    jest.spyOn(storage, 'setItems').mockImplementationOnce((items) => {
      tapResult = app.store
        .dispatch(enqueueOperation(drafts.recover))
        .catch((error: unknown) => error);
      return storage.setItems(items);
    });

    await app.reconnect();

    expect(await tapResult).toMatchObject({ errorCode: 'invalid_transition' });
  });
});

describe('a 409 that repeats', () => {
  async function conflictRepeatedly() {
    const fixture = await createFixture('diver');
    const { app, drafts, editNetElsewhere } = fixture;
    await app.enqueueOffline(drafts.deploy);
    app.interceptRequests('/outbox', async (config, sendRequest) => {
      await editNetElsewhere();
      return sendRequest(config);
    });
    await app.reconnect();
    return fixture;
  }

  it('ends the cycle after three attempts', async () => {
    const { app } = await conflictRepeatedly();

    expect(app.sentBatches).toHaveLength(3);
  });

  it('never counts as a failure of the operation', async () => {
    const { app, pullNet } = await conflictRepeatedly();
    await app.runCycles(10);

    app.stopIntercepting();
    await app.runCycles();

    expect(await pullNet()).toMatchObject({ status: 'deployed' });
  });

  it('ends the cycle at once when it holds no net', async () => {
    const { app, drafts } = await createFixture('diver');
    await app.enqueueOffline(drafts.deploy);
    app.stubResponses('/outbox', createErrorResponse(409, 'version_conflict'));

    await app.reconnect();

    expect(app.sentBatches).toHaveLength(1);
    expect(app.pendingCount).toBe(1);
  });
});

describe('after an earlier operation on the net is rejected', () => {
  it('work that depended on it moves to "Not sent", and no other user is blamed', async () => {
    const { app, farm, netId, drafts } = await createFixture('manager', { status: 'deployed' });
    const toLocationId = farm.locationIds.washingStation;
    await app.enqueueOffline(
      createQuickActionDraft(netId, 'recover', { toLocationId }),
      drafts.wash,
    );
    await farm.sendOperations('manager', [
      { op: 'location.delete', payload: { id: toLocationId } },
    ]);

    await app.reconnect();

    const errorCodes = app.notSentEntries.map(({ errorCode }) => errorCode);
    expect(errorCodes).toEqual(['location_not_found', 'net_deployed']);
    expect(app.state.sync.conflictedNets).toEqual([]);
  });

  it("another member's change does not pass for the rejected one", async () => {
    const { app, farm, netId, drafts, pullEvents } = await createFixture('manager');
    await failTestElsewhere(farm, netId);
    await app.enqueueOffline(drafts.rename, drafts.deploy);
    app.stubResponses('/outbox', createErrorResponse(413, 'request_too_large'));
    app.store.subscribe(() => {
      if (app.notSentEntries.length > 0) app.stopIntercepting();
    });

    await app.reconnect();
    await app.runCycles();

    expect((await pullEvents()).filter((event) => event.isHistoryOnly)).toMatchObject([
      { statusAction: 'deploy' },
    ]);
  });
});

describe('a failed strength test that was logged offline', () => {
  async function failTestOffline() {
    const fixture = await createFixture('workshop');
    const { app, netId } = fixture;
    const at = new Date(Date.now() - 60_000).toISOString();
    await app.enqueueOffline({
      op: 'event.create',
      payload: { netId, type: 'strength_test', breakingStrengthKg: 45.5, at },
    });
    return fixture;
  }

  it('flags a net that was deployed meanwhile', async () => {
    const { app, farm, netId, pullNet } = await failTestOffline();
    await farm.createEvent('diver', { netId, type: 'status_change', statusAction: 'deploy' });

    await app.reconnect();

    expect(await pullNet()).toMatchObject({ status: 'deployed', testPassed: false });
  });

  it('tells its author that the net is deployed and not in repair', async () => {
    const { app, farm, netId } = await failTestOffline();
    await farm.createEvent('diver', { netId, type: 'status_change', statusAction: 'deploy' });

    await app.reconnect();

    expect(app.state.sync.conflictedNets).toMatchObject([{ id: netId, status: 'deployed' }]);
  });

  it('is kept as history on a net that was archived meanwhile', async () => {
    const { app, farm, drafts, pullEvents } = await failTestOffline();
    await farm.sendOperations('manager', [drafts.archive]);

    await app.reconnect();

    expect(await pullEvents()).toMatchObject([{ passed: false, isHistoryOnly: true }]);
  });

  it('stays under "Not sent" across a restart when its author lost the role', async () => {
    const { app, changeRole } = await failTestOffline();
    await changeRole('diver');

    await app.reconnect();
    await app.restart();

    expect(app.notSentEntries).toMatchObject([
      { errorCode: 'forbidden', operation: { payload: { breakingStrengthKg: 45.5 } } },
    ]);
  });
});
