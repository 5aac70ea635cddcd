import { randomUUID } from 'node:crypto';

import { setUpSyncFixture } from './support/syncFixture';
import { addMember } from '../../dev/seed/accountFlows';
import { createEventDraft } from '../../src/domain/operations/drafts';
import { startGoServer } from '../support/servers';
import { storeOutbox } from '../support/storeOutbox';
import { createAccountFields } from '../support/testFarm';

const createFixture = setUpSyncFixture(startGoServer);

it('stores a wash once when its response is lost and the app sends it again', async () => {
  const { app, drafts, pullEvents } = await createFixture('workshop', { status: 'dirty' });
  await app.enqueueOffline(drafts.wash);
  app.dropResponses('/outbox');
  await app.reconnect();

  app.stopIntercepting();
  await app.runCycles();

  expect(app.sentBatches).toHaveLength(2);
  expect(await pullEvents()).toMatchObject([{ type: 'wash', toStatus: 'clean' }]);
  expect(app.state.outbox.ids).toEqual([]);
});

it('has one net with the new name when the response to its creation is lost before a rename', async () => {
  const { app, farm } = await createFixture('manager');
  const id = randomUUID();
  const locationId = farm.locationIds.cage;
  await app.enqueueOffline({ op: 'net.create', payload: { id, code: 'N-002', locationId } });
  app.dropResponses('/outbox');
  await app.reconnect();

  await app.enqueueOffline({ op: 'net.update', payload: { id, name: 'Smolt net' } });
  app.stopIntercepting();
  await app.reconnect();

  const nets = [...(await farm.pullRecords()).nets.values()];
  expect(nets.filter(({ code }) => code === 'N-002')).toMatchObject([{ name: 'Smolt net' }]);
  expect(app.state.outbox.ids).toEqual([]);
});

it('lists a move to a deleted location under "Not sent", and sends the later work', async () => {
  const { app, farm, netId, drafts, pullEvents } = await createFixture('manager');
  const toLocationId = farm.locationIds.washingStation;
  await app.enqueueOffline(createEventDraft({ netId, type: 'move', toLocationId }), drafts.wash);
  await farm.sendOperations('manager', [{ op: 'location.delete', payload: { id: toLocationId } }]);

  await app.reconnect();

  expect(app.notSentEntries).toMatchObject([{ errorCode: 'location_not_found' }]);
  expect(await pullEvents()).toMatchObject([{ type: 'wash', toStatus: 'clean' }]);
});

it('lists a stored event from the year 0 under "Not sent", and still pulls', async () => {
  const { app, farm, netId } = await createFixture('workshop');
  const at = '0000-01-01T00:00:00+01:00';
  await storeOutbox(app.services, farm.members.workshop.id, [
    { op: 'event.create', payload: { id: randomUUID(), netId, type: 'wash', at } },
  ]);

  await app.restart();

  expect(app.notSentEntries).toMatchObject([{ errorCode: 'validation_failed' }]);
  expect(app.state.sync.failure).toBeUndefined();
});

it('pulls a member whose email has an ampersand', async () => {
  const { app, farm } = await createFixture('workshop');
  const account = { ...createAccountFields('diver'), email: 'a&b@example.no' };
  const { memberId } = await addMember(farm.server, farm.getCaller('manager'), {
    ...account,
    role: 'diver',
  });

  await app.runCycles();

  expect(app.records.members.get(memberId)?.email).toBe('a&b@example.no');
});

it("leaves no other member's shift in a demoted manager's storage", async () => {
  const { app, farm, changeRole } = await createFixture('logistics');
  const { storage } = app.services;
  const readAllValues = async () => (await storage.getItems(await storage.getAllKeys())).join();
  const payload = { id: randomUUID(), at: new Date().toISOString(), locationDenied: true };
  await farm.sendOperations('diver', [{ op: 'shift.clock_in', payload }]);
  await changeRole('manager');
  await app.runCycles();
  expect(await readAllValues()).toContain(payload.id);

  await changeRole('logistics');
  await app.runCycles();

  expect(await readAllValues()).not.toContain(payload.id);
});
