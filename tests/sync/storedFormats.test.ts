import cacheItems from './fixtures/cacheV1.json';
import outboxItems from './fixtures/outboxV1.json';
import settingsItems from './fixtures/settingsV1.json';
import { TestApp } from './support/TestApp';
import { MemoryBackend } from '../../dev/fakes/StorageBackend';
import { listRows } from '../../src/domain/records/recordChanges';
import { zRecords } from '../../src/generated/zod.gen';
import { loadAlertSettings } from '../../src/store/alerts/alertThunks';
import { selectPendingEntries } from '../../src/store/outbox/outboxSlice';
import { OPERATION_NAMES } from '../contract/random/RequestGenerator';
import { TEST_IDS } from '../support/records';
import { createTestServices } from '../support/testServices';

// The fixtures are a manager's storage, as format version 1 wrote it. Phones hold such data, so a
// failure here calls for a migration, never for a change to a fixture's existing values.

async function openFixturesOffline(): Promise<TestApp> {
  const items = new Map(Object.entries({ ...settingsItems, ...cacheItems, ...outboxItems }));
  const services = createTestServices({ baseUrl: 'http://localhost' }, new MemoryBackend(items));
  services.network.setOffline(true);
  const app = new TestApp(services);
  await app.restart();
  return app;
}

describe('format version 1', () => {
  it('keeps the member signed in', async () => {
    const app = await openFixturesOffline();

    expect(app.state.session).toEqual({ status: 'signed_in', memberId: TEST_IDS.manager });
  });

  it('gives the rows of every table', async () => {
    const app = await openFixturesOffline();

    expect(listRows(app.state.cache.records)).toMatchObject({
      organisations: [{ name: 'Fjord Salmon' }],
      members: { length: 4 },
      invitations: { length: 3 },
      sites: [{ name: 'Frøya' }],
      locations: { length: 4 },
      nets: [{ code: 'N-001', tagUid: '04A1B2C3', status: 'in_repair' }],
      events: [{ type: 'strength_test', breakingStrengthKg: 45.5, passed: false }],
      tasks: [{ dueDate: '2027-03-15' }],
      shifts: [{ locationDenied: true }],
      alerts: [{ kind: 'test_failed' }],
    });
  });

  it('gives rows with every field that the app now requires', async () => {
    const app = await openFixturesOffline();

    expect(zRecords.safeParse(listRows(app.state.cache.records)).error).toBeUndefined();
  });

  it('gives the time of the last pull', async () => {
    const app = await openFixturesOffline();

    const actual = new Date(app.state.cache.syncTime?.serverTimeMs ?? 0).toISOString();

    expect(actual).toMatch(/^2027-01-08T/);
  });

  it('gives a pending operation of every kind', async () => {
    const app = await openFixturesOffline();

    const actual = selectPendingEntries(app.state).map(({ operation }) => operation.op);

    expect(new Set(actual)).toEqual(new Set(OPERATION_NAMES));
    expect(app.state.outbox.unreadableCount).toBe(0);
  });

  it('replays the pending operations on the cache', async () => {
    const app = await openFixturesOffline();

    expect([...app.records.nets.values()]).toMatchObject([
      { code: 'N-001', status: 'deployed', testResultKg: 80 },
      { code: 'N-002', name: 'Smolt net' },
    ]);
  });

  it("keeps an entry's failure count", async () => {
    const app = await openFixturesOffline();

    expect(selectPendingEntries(app.state)[0]?.attempts).toBe(3);
  });

  it('keeps a retried entry at the end of the queue', async () => {
    const app = await openFixturesOffline();

    expect(selectPendingEntries(app.state).at(-1)?.sequence).toBe(2);
  });

  it('keeps a "Not sent" entry with its reason', async () => {
    const app = await openFixturesOffline();

    expect(app.notSentEntries).toMatchObject([{ errorCode: 'net_archived' }]);
  });

  it('gives the alert settings', async () => {
    const app = await openFixturesOffline();

    await app.store.dispatch(loadAlertSettings());

    expect(app.state.alerts.settings?.shownAlertIds).toEqual([...app.records.alerts.keys()]);
  });
});
