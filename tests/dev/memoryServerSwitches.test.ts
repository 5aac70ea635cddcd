import { createOperation } from '../../dev/seed/ApiCaller';
import { startMemoryServer, type MemoryTestServer } from '../support/servers';
import { createTestFarm, type TestFarm } from '../support/testFarm';

let farm: TestFarm<MemoryTestServer>;
beforeEach(async () => {
  farm = await createTestFarm(await startMemoryServer());
});
afterEach(() => farm.server.stop());

const putSwitches = (body: unknown) =>
  farm.getCaller('manager').sendRequest('PUT', '/dev/switches', body);

it('drops requests until the offline switch is turned off', async () => {
  await putSwitches({ isOffline: true });
  await expect(farm.pullRecords()).rejects.toMatchObject({ code: 'ECONNRESET' });

  await putSwitches({ isOffline: false });

  expect((await farm.pullRecords()).sites.size).toBe(1);
});

it('answers no sooner than the delay', async () => {
  await putSwitches({ delayMs: 200 });
  const startMs = performance.now();

  await farm.pullRecords();

  expect(performance.now() - startMs).toBeGreaterThan(150);
});

it('forces one conflict, on the next operation whose version is checked', async () => {
  const { id, version } = await farm.createNet();
  const siteUpdate = createOperation({ op: 'site.update', payload: { id: farm.siteId } });
  const netUpdate = createOperation({ op: 'net.update', payload: { id } }, version);
  const caller = farm.getCaller('manager');

  await putSwitches({ isConflictForced: true });

  const expected = [{ status: 200 }, { status: 409, net: { id } }];
  expect(await caller.sendBatch([siteUpdate, netUpdate])).toMatchObject(expected);
  expect(await caller.sendBatch([netUpdate])).toEqual([{ status: 200 }]);
});

it('refuses an unknown switch', async () => {
  expect((await putSwitches({ isSlow: true })).status).toBe(422);
});

it.each([
  ['expireAccessTokens', 200],
  ['expireAllTokens', 401],
] as const)('answers a pull with 401 after %s, and a refresh with %i', async (method, expected) => {
  const caller = farm.getCaller('diver');
  const { refreshToken } = farm.members.diver.tokens;

  farm.server[method]();

  expect((await caller.sendRequest('GET', '/sync')).status).toBe(401);
  expect((await caller.sendRequest('POST', '/auth/refresh', { refreshToken })).status).toBe(
    expected,
  );
});
