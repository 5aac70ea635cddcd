import { createEventOperation, describeOnBothServers, expectInvalidField } from './contractSuite';
import { createOperation } from '../../dev/seed/ApiCaller';
import { getNetEvents } from '../../src/domain/records/queries';
import type { MemberUpdatePayload, Net } from '../../src/generated/zod.gen';
import { updateMember } from '../support/farmMembers';
import { createTestFarm, type TestFarm } from '../support/testFarm';

describeOnBothServers('POST /outbox/batch', (getServer) => {
  let farm: TestFarm;
  let net: Net;
  beforeEach(async () => {
    farm = await createTestFarm(getServer());
    net = await farm.createNet({ status: 'dirty' });
  });

  const createScan = () => createEventOperation(net, { type: 'scan' });
  const createWash = () => createEventOperation(net, { type: 'wash' });
  const createDeploy = (version: number) =>
    createEventOperation({ ...net, version }, { type: 'status_change', statusAction: 'deploy' });
  const createOwnUpdate = (fields: Omit<MemberUpdatePayload, 'id'>) =>
    createOperation({ op: 'member.update', payload: { id: farm.members.manager.id, ...fields } });
  const pullEvents = async () => getNetEvents(await farm.pullRecords(), net.id);

  /** Returns each result's errorCode, or its status when it has none. */
  async function sendBatch(operations: unknown[]) {
    const results = await farm.getCaller('manager').sendBatch(operations);
    return results.map(({ status, errorCode }) => errorCode ?? status);
  }

  it('lets each operation see the effects of those before it', async () => {
    expect(await sendBatch([createWash(), createDeploy(2)])).toEqual([200, 200]);
  });

  it('continues after a rejected operation', async () => {
    expect(await sendBatch([createDeploy(1), createWash()])).toEqual(['invalid_transition', 200]);
  });

  it('stops after the first 409, and keeps what came before it', async () => {
    const actual = await sendBatch([createWash(), createDeploy(1), createScan()]);

    expect(actual).toEqual([200, 'version_conflict']);
    expect(await pullEvents()).toMatchObject([{ type: 'wash' }]);
  });

  it.each([null, 7, 'wash', {}])('rejects the entry %j alone', async (entry) => {
    expect(await sendBatch([entry, createWash()])).toEqual(['validation_failed', 200]);
  });

  it('applies an operation once when the batch holds it twice', async () => {
    const wash = createWash();

    expect(await sendBatch([wash, wash])).toEqual([200, 200]);
    expect(await pullEvents()).toHaveLength(1);
  });

  it("applies the sender's own demotion to the rest of the batch", async () => {
    await updateMember(farm, 'workshop', { role: 'manager' });

    const actual = await sendBatch([createOwnUpdate({ role: 'diver' }), createWash()]);

    expect(actual).toEqual([200, 'forbidden']);
  });

  it("accepts work that followed the sender's own deactivation after a reactivation", async () => {
    await updateMember(farm, 'workshop', { role: 'manager' });
    const operations = [createOwnUpdate({ active: false }), createWash()];
    expect(await sendBatch(operations)).toEqual([200, 'member_deactivated']);

    await farm.getCaller('workshop').sendOperations([createOwnUpdate({ active: true })]);

    expect(await sendBatch(operations)).toEqual([200, 200]);
  });

  it('accepts 500 operations', async () => {
    await sendBatch(Array.from({ length: 500 }, createScan));

    expect(await pullEvents()).toHaveLength(500);
  });

  it('refuses 501 operations as a whole', async () => {
    const body = { operations: Array.from({ length: 501 }, createScan) };

    const actual = await farm.getCaller('manager').sendRequest('POST', '/outbox/batch', body);

    expectInvalidField(actual, 'operations');
    expect(await pullEvents()).toEqual([]);
  });
});
