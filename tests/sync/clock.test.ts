import { millisecondsInHour } from 'date-fns/constants';

import { setUpSyncFixture } from './support/syncFixture';
import { createEventDraft } from '../../src/domain/operations/drafts';
import { startMemoryServer } from '../support/servers';

const createFixture = setUpSyncFixture(startMemoryServer);

const YEAR_MS = 365 * 24 * millisecondsInHour;

it.each([
  ['ahead', YEAR_MS],
  ['behind', -YEAR_MS],
])(
  "dates offline work by the server's time on a phone that is a year %s",
  async (_name, offsetMs) => {
    const { app, drafts } = await createFixture('diver');
    app.services.clock.offsetMs = offsetMs;
    await app.runCycles();
    app.services.network.setOffline(true);
    await app.restart();
    app.services.clock.offsetMs += 5 * millisecondsInHour;

    const [operation] = await app.enqueueOffline(drafts.deploy);

    const elapsedHours = (Date.parse(operation?.createdAt ?? '') - Date.now()) / millisecondsInHour;
    expect(elapsedHours).toBeCloseTo(5, 1);
  },
);

it('dates no work before the last pull when the clock is set back offline', async () => {
  const { app, drafts } = await createFixture('diver');
  app.services.clock.offsetMs = -YEAR_MS;

  const [operation] = await app.enqueueOffline(drafts.deploy);

  expect(Date.parse(operation?.createdAt ?? '')).toBe(app.state.cache.syncTime?.serverTimeMs);
});

it('applies two changes of a net in order when the clock is set back between them', async () => {
  const { app, drafts, pullEvents } = await createFixture('diver');
  app.services.clock.offsetMs = millisecondsInHour;
  await app.enqueueOffline(drafts.deploy);
  app.services.clock.offsetMs = -millisecondsInHour;
  await app.enqueueOffline(drafts.recover);

  await app.reconnect();

  expect(await pullEvents()).toMatchObject([{ toStatus: 'deployed' }, { toStatus: 'dirty' }]);
});

it('does not correct a date that the user picked', async () => {
  const { app, netId, pullEvents } = await createFixture('diver');
  app.services.clock.offsetMs = YEAR_MS;
  await app.runCycles();
  const at = '2024-05-01T10:00:00.000Z';

  await app.enqueueOffline(createEventDraft({ netId, type: 'inspection', at }));
  await app.reconnect();

  expect(await pullEvents()).toMatchObject([{ at }]);
});
