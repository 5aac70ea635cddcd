import { setUpSyncFixture } from './support/syncFixture';
import type { TestApp } from './support/TestApp';
import { enqueueOperation } from '../../src/store/outbox/outboxThunks';
import { signOut } from '../../src/store/session/sessionThunks';
import { startMemoryServer } from '../support/servers';

const createFixture = setUpSyncFixture(startMemoryServer);

const listTimerDelays = (app: TestApp) => [...app.timers].map(({ delayMs }) => delayMs);

function runTimers(app: TestApp): void {
  for (const { callback } of [...app.timers]) callback();
}

describe('a cycle', () => {
  it.each<[string, (app: TestApp) => void]>([
    ['a reconnect', ({ services }) => services.network.setOffline(false)],
    ['a return to the foreground', ({ services }) => services.appLifecycle.setForeground(true)],
    ['its timer', runTimers],
  ])('runs on %s', async (_name, triggerCycle) => {
    const { app, netId, editNetElsewhere } = await createFixture('diver');
    await editNetElsewhere();

    triggerCycle(app);
    await app.waitForCycle();

    expect(app.records.nets.get(netId)?.version).toBe(2);
  });

  it('runs after an action', async () => {
    const { app, drafts, pullNet } = await createFixture('diver');

    await Promise.all([app.store.dispatch(enqueueOperation(drafts.deploy)), app.waitForCycle()]);

    expect(await pullNet()).toMatchObject({ status: 'deployed' });
  });

  it('runs once for several requests that arrive together', async () => {
    const { app } = await createFixture('diver');
    const transport = jest.spyOn(app.services.network, 'transport');

    await Promise.all([app.runCycles(), app.runCycles(), app.runCycles()]);

    expect(transport).toHaveBeenCalledTimes(1);
  });

  it.each([
    [0, 60_000],
    [1, 750],
    [2, 1500],
    [3, 3000],
    [20, 45_000],
  ])(
    'that follows %i failures waits %i ms at a jitter of 0.5',
    async (failureCount, expectedMs) => {
      const { app } = await createFixture('diver');
      jest.spyOn(app.services.clock, 'getJitter').mockReturnValue(0.5);
      app.services.network.setOffline(true);

      await app.runCycles(failureCount);

      expect(listTimerDelays(app)).toEqual([expectedMs]);
    },
  );
});

describe('the WebSocket', () => {
  async function openSocket() {
    const fixture = await createFixture('diver');
    const { appLifecycle, clock, network } = fixture.app.services;
    const socket = { send: jest.fn<undefined, [string]>(), close: jest.fn() };
    const openSocketSpy = jest.spyOn(network, 'openSocket').mockReturnValue(socket);
    jest.spyOn(clock, 'getJitter').mockReturnValue(0.5);
    appLifecycle.setForeground(true);
    await fixture.app.waitForCycle();
    return {
      ...fixture,
      socket,
      openSocketSpy,
      getHandlers: () => openSocketSpy.mock.lastCall?.[1],
    };
  }

  it('sends the token as its first message', async () => {
    const { farm, socket, getHandlers } = await openSocket();
    const { accessToken } = farm.members.diver.tokens;

    getHandlers()?.onOpen();

    expect(socket.send).toHaveBeenCalledWith(JSON.stringify({ accessToken }));
  });

  it('has no token in its URL', async () => {
    const { openSocketSpy } = await openSocket();

    expect(openSocketSpy.mock.lastCall?.[0]).toMatch(/^ws:[^?]+\/sync\/notifications$/);
  });

  it('causes a pull with each notification', async () => {
    const { app, netId, editNetElsewhere, getHandlers } = await openSocket();
    await editNetElsewhere();

    getHandlers()?.onMessage('{"type":"changed"}');
    await app.waitForCycle();

    expect(app.records.nets.get(netId)?.version).toBe(2);
  });

  it('opens again with a new token after the old one expired', async () => {
    const { app, farm, socket, openSocketSpy, getHandlers } = await openSocket();
    farm.server.expireAccessTokens();

    getHandlers()?.onClose(4401);
    runTimers(app);
    await app.waitForCycle();
    getHandlers()?.onOpen();

    expect(openSocketSpy).toHaveBeenCalledTimes(2);
    expect(socket.send.mock.lastCall?.[0]).not.toContain(farm.members.diver.tokens.accessToken);
  });

  it('waits longer after each failure to connect', async () => {
    const { app, getHandlers } = await openSocket();
    getHandlers()?.onClose(1006);
    await app.runCycles();

    getHandlers()?.onClose(1006);

    expect(listTimerDelays(app)).toEqual([1500]);
  });

  it('is replaced after a reconnect', async () => {
    const { app, socket, openSocketSpy } = await openSocket();

    await app.reconnect();

    expect(socket.close).toHaveBeenCalledTimes(1);
    expect(openSocketSpy).toHaveBeenCalledTimes(2);
  });

  it('stays closed in the background', async () => {
    const { app, socket, openSocketSpy } = await openSocket();

    app.services.appLifecycle.setForeground(false);
    await app.runCycles();

    expect(socket.close).toHaveBeenCalledTimes(1);
    expect(openSocketSpy).toHaveBeenCalledTimes(1);
  });

  it('closes at sign-out, and leaves no timer', async () => {
    const { app, socket } = await openSocket();

    await app.store.dispatch(signOut());

    expect(socket.close).toHaveBeenCalledTimes(1);
    expect(listTimerDelays(app)).toEqual([]);
  });
});
