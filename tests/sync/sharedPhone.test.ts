import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { createErrorResponse } from './support/httpMessages';
import { setUpSyncFixture } from './support/syncFixture';
import type { PositionResult } from '../../src/services/GeolocationProvider';
import { signOut, startSession } from '../../src/store/session/sessionThunks';
import { recordClockAction } from '../../src/store/shifts/clockThunks';
import { startMemoryServer } from '../support/servers';
import { storeOutbox } from '../support/storeOutbox';

const createFixture = setUpSyncFixture(startMemoryServer);

describe('after a diver deploys a net offline and signs out', () => {
  async function signOutWithPendingWork() {
    const fixture = await createFixture('diver');
    const { app, drafts } = fixture;
    await app.enqueueOffline(drafts.deploy);
    await app.store.dispatch(signOut());
    app.services.network.setOffline(false);
    return fixture;
  }

  it('storage holds the outbox, but no cache and no token', async () => {
    const { app } = await signOutWithPendingWork();

    const keys = await app.services.storage.getAllKeys();

    expect(keys.map((key) => key.split('/')[0])).toEqual(['installId', 'outbox']);
  });

  it('a manager who signs in does not send it', async () => {
    const { app, farm } = await signOutWithPendingWork();

    await app.signIn(farm.members.manager);

    expect(app.sentBatches).toEqual([]);
  });

  it("it is sent as the diver after the manager's session", async () => {
    const { app, farm, pullEvents } = await signOutWithPendingWork();
    await app.signIn(farm.members.manager);
    await app.store.dispatch(signOut());

    await app.signIn(farm.members.diver);

    expect(await pullEvents()).toMatchObject([{ byMemberId: farm.members.diver.id }]);
  });

  it('it keeps its effect through a 409 that arrives before the first pull', async () => {
    const { app, farm, editNetElsewhere, pullNet } = await signOutWithPendingWork();
    await editNetElsewhere();

    await app.signIn(farm.members.diver);

    expect(await pullNet()).toMatchObject({ status: 'deployed' });
  });
});

it("does not send a manager's work as the diver when the manager's sign-in finishes late", async () => {
  const { app, farm, drafts } = await createFixture('diver');
  const { manager } = farm.members;
  await storeOutbox(app.services, manager.id, [drafts.rename]);

  await app.store.dispatch(startSession(manager.tokens));
  app.services.network.setOffline(false);
  await app.waitForCycle();

  expect(app.sentBatches).toEqual([]);
});

it('keeps the first of two sign-ins that finish together', async () => {
  const { app, farm } = await createFixture('diver');
  const { diver, manager } = farm.members;
  await app.store.dispatch(signOut());

  await Promise.all([diver, manager].map(({ tokens }) => app.store.dispatch(startSession(tokens))));

  expect(app.state.session.memberId).toBe(diver.id);
});

describe("a diver's clock-in that is waiting for its position", () => {
  async function startClockIn() {
    const fixture = await createFixture('diver');
    const { services, store } = fixture.app;
    let resolvePosition: (position: PositionResult) => void;
    services.geolocation.getPosition = () => new Promise((resolve) => (resolvePosition = resolve));
    const clockIn = store.dispatch(
      recordClockAction({ op: 'shift.clock_in', shiftId: services.createId(), at: new Date() }),
    );
    const deliverPosition = async () => {
      await flushMicrotasks();
      resolvePosition({ status: 'denied' });
      await Promise.allSettled([clockIn]);
    };
    return { ...fixture, deliverPosition };
  }

  it('is kept when the diver signs out', async () => {
    const { app, farm, deliverPosition } = await startClockIn();

    await Promise.all([app.store.dispatch(signOut()), deliverPosition()]);
    await app.signIn(farm.members.diver);

    expect((await farm.pullRecords('diver')).shifts.size).toBe(1);
  });

  it('is not sent as the manager who signs in after the session expired', async () => {
    const { app, farm, deliverPosition } = await startClockIn();
    app.stubResponses('/', createErrorResponse(401, 'unauthorized'));
    await app.runCycles();
    await app.waitForSignOut();
    app.stopIntercepting();
    await app.signIn(farm.members.manager);

    await deliverPosition();
    await app.runCycles();

    expect(app.sentBatches).toEqual([]);
  });
});
