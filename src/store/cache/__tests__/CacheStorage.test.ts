import { FakeKeyValueStorage } from '../../../../dev/fakes/FakeKeyValueStorage';
import { MemoryBackend } from '../../../../dev/fakes/StorageBackend';
import { createTestNet, createTestRecords, TEST_IDS } from '../../../../tests/support/records';
import { CacheStorage, EMPTY_MANIFEST } from '../CacheStorage';

async function openCache(storage: FakeKeyValueStorage): Promise<CacheStorage> {
  const cache = new CacheStorage(storage, TEST_IDS.diver);
  await cache.load(await storage.getAllKeys());
  return cache;
}

it('does not let uncommitted chunks complete a manifest whose own chunks were removed', async () => {
  const storage = new FakeKeyValueStorage(new MemoryBackend());
  const rows = { nets: [createTestNet()] };
  const cache = await openCache(storage);
  const manifest = await cache.stageRows(EMPTY_MANIFEST, rows);
  await cache.commitManifest({ ...manifest, cursor: 'stale' }, createTestRecords(rows));
  await storage.removeItems((await storage.getAllKeys()).filter((key) => key.includes('/chunk/')));

  await (await openCache(storage)).stageRows(EMPTY_MANIFEST, rows);

  expect((await openCache(storage)).manifest.cursor).toBeUndefined();
});
