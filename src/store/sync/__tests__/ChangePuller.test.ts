import { startMemoryServer } from '../../../../tests/support/servers';
import { setUpSyncFixture } from '../../../../tests/sync/support/syncFixture';

const createFixture = setUpSyncFixture(startMemoryServer);

it('pulls everything again when the server refuses the stored cursor', async () => {
  const { app, farm, netId } = await createFixture('diver');
  const { storage, network } = app.services;
  network.setOffline(true);
  const manifestKey = `cache/${farm.members.diver.id}/manifest`;
  const manifest = JSON.parse((await storage.getItem(manifestKey)) ?? '') as object;
  await storage.setItem(manifestKey, JSON.stringify({ ...manifest, cursor: 'not a cursor' }));
  await farm.createEvent('workshop', { netId, type: 'wash' });
  await app.restart();

  await app.reconnect();

  expect(app.records).toEqual(await farm.pullRecords('diver'));
});
