import {
  createEventOperation,
  describeOnBothServers,
  expectError,
  postOperation,
} from './contractSuite';
import { getNetEvents } from '../../src/domain/records/queries';
import type { Net } from '../../src/generated/zod.gen';
import { updateMember } from '../support/farmMembers';
import { createTestFarm, type TestFarm } from '../support/testFarm';

describeOnBothServers('POST /outbox', (getServer) => {
  let farm: TestFarm;
  let net: Net;
  beforeEach(async () => {
    farm = await createTestFarm(getServer());
    net = await farm.createNet({ status: 'dirty' });
  });

  const createWash = () => createEventOperation(net, { type: 'wash' });
  const pullEvents = async () => getNetEvents(await farm.pullRecords(), net.id);
  const raiseVersion = () => farm.createEvent('workshop', { netId: net.id, type: 'repair' });

  it('returns the records that an accepted operation changed', async () => {
    const actual = await postOperation(farm, 'workshop', createWash());

    const byMemberId = farm.members.workshop.id;
    const records = {
      nets: [{ status: 'clean', version: 2 }],
      events: [{ type: 'wash', byMemberId, fromStatus: 'dirty', toStatus: 'clean' }],
    };
    expect(actual).toMatchObject({ status: 200, body: { records } });
  });

  it("does not find another organisation's net", async () => {
    const otherFarm = await createTestFarm(farm.server);

    expectError(await postOperation(otherFarm, 'workshop', createWash()), 422, 'net_not_found');
  });

  it('clamps a time in the future to the time of arrival', async () => {
    await farm.createEvent('workshop', { netId: net.id, type: 'wash', at: '2099-01-01T00:00:00Z' });

    const actual = (await pullEvents()).map(
      ({ at, receivedAt }) => Date.parse(at) - Date.parse(receivedAt),
    );

    expect(actual).toEqual([0]);
  });

  describe('idempotency', () => {
    it('answers a repeat with 200 and no records, although its version is now stale', async () => {
      const wash = createWash();
      await postOperation(farm, 'workshop', wash);

      expect(await postOperation(farm, 'workshop', wash)).toEqual({ status: 200, body: {} });
    });

    it('stores one event when an operation arrives several times at once', async () => {
      const wash = createWash();

      const actual = await Promise.all(
        [wash, wash, wash].map((copy) => postOperation(farm, 'workshop', copy)),
      );

      expect(actual.map(({ status }) => status)).toEqual([200, 200, 200]);
      expect(await pullEvents()).toHaveLength(1);
    });

    it('repeats a stored rejection after its cause is gone', async () => {
      const wash = createWash();
      await postOperation(farm, 'diver', wash);
      await updateMember(farm, 'diver', { role: 'workshop' });

      expectError(await postOperation(farm, 'diver', wash), 403, 'forbidden');
    });

    it('keeps outcomes per member', async () => {
      const wash = createWash();
      await postOperation(farm, 'diver', wash);

      expect((await postOperation(farm, 'workshop', wash)).status).toBe(200);
    });

    it("refuses an event id that another net's event has", async () => {
      const otherNet = await farm.createNet({ code: 'N-002' });
      const id = await farm.createEvent('diver', { netId: otherNet.id, type: 'scan' });
      const wash = createWash();

      const actual = await postOperation(farm, 'workshop', {
        ...wash,
        payload: { ...wash.payload, id },
      });

      expectError(actual, 422, 'duplicate_id');
    });

    it('accepts a record id that another organisation uses', async () => {
      const otherFarm = await createTestFarm(farm.server);

      await otherFarm.createNet({ id: net.id, code: 'Other' });

      expect((await farm.pullRecords()).nets.get(net.id)).toEqual(net);
    });
  });

  describe('versions', () => {
    it('answers a stale version with 409 and the current net', async () => {
      await raiseVersion();

      const actual = await postOperation(farm, 'workshop', createWash());

      expectError(actual, 409, 'version_conflict');
      expect(actual.body).toMatchObject({ net: { id: net.id, status: 'in_repair', version: 2 } });
    });

    it('stores nothing for a 409, so the same id succeeds with the current version', async () => {
      await raiseVersion();
      const wash = createWash();
      await postOperation(farm, 'workshop', wash);

      const actual = await postOperation(farm, 'workshop', { ...wash, version: 2 });

      expect(actual.body).toMatchObject({ records: { nets: [{ status: 'clean', version: 3 }] } });
    });

    it('accepts one of two simultaneous changes to the same version', async () => {
      const actual = await Promise.all([
        postOperation(farm, 'workshop', createWash()),
        postOperation(farm, 'manager', createWash()),
      ]);

      expect(actual.map(({ status }) => status).sort()).toEqual([200, 409]);
    });

    it('checks the role before the version', async () => {
      await raiseVersion();

      expectError(await postOperation(farm, 'diver', createWash()), 403, 'forbidden');
    });

    it('checks the version before the rules', async () => {
      await raiseVersion();
      const deploy = createEventOperation(net, { type: 'status_change', statusAction: 'deploy' });

      expectError(await postOperation(farm, 'diver', deploy), 409, 'version_conflict');
    });

    it.each([
      { type: 'scan' },
      { type: 'inspection' },
      { type: 'wash', isHistoryOnly: true },
    ] as const)('neither checks nor raises the version for %j', async (input) => {
      await raiseVersion();

      const actual = await postOperation(farm, 'manager', createEventOperation(net, input));

      expect(actual.status).toBe(200);
      expect((await farm.pullRecords()).nets.get(net.id)?.version).toBe(2);
    });
  });
});
