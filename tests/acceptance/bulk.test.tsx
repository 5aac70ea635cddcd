import { screen, waitFor } from '@testing-library/react-native';

import { findNetByCode } from '../../src/domain/records/queries';
import { listAllEvents } from '../../src/domain/records/recordChanges';
import { setUpFarmFactory } from '../support/farmFixture';
import { renderAppAs } from '../support/renderApp';
import { startGoServer } from '../support/servers';
import { createTaggedNet } from '../support/taggedNets';
import type { TestFarm } from '../support/testFarm';
import { openTab, presentTag, pressButton } from '../support/userActions';

const createFarm = setUpFarmFactory(startGoServer);

/** Scans N-001 to N-020 with no connection, and opens the Store confirmation. N-020 is deployed. */
async function scanLoadOffline() {
  const farm = await createFarm();
  const cleanNets = await Promise.all(
    Array.from({ length: 19 }, (_, index) => createTaggedNet(farm, index + 1)),
  );
  const deployedNet = await createTaggedNet(farm, 20, { status: 'deployed' });
  const phone = await renderAppAs(farm, 'logistics');
  phone.network.setOffline(true);
  await openTab('Scan');
  await pressButton('Scan many');
  for (const { tagUid } of [...cleanNets, deployedNet]) await presentTag(phone, tagUid);
  await pressButton('Store');
  return { farm, phone };
}

async function confirmStorage() {
  await pressButton('Store 19 nets');
  await screen.findByText('1 net selected');
}

async function pullUnstoredCodes(farm: TestFarm): Promise<string[]> {
  const nets = [...(await farm.pullRecords()).nets.values()];
  return nets
    .filter((net) => net.status !== 'storage' || net.locationId !== farm.locationIds.warehouse)
    .map(({ code }) => code)
    .sort();
}

async function deployAsDiver(farm: TestFarm, code: string): Promise<string> {
  const net = findNetByCode(await farm.pullRecords(), code);
  if (!net) throw new Error(`no net has code=${code}`);
  await farm.createEvent('diver', { netId: net.id, type: 'status_change', statusAction: 'deploy' });
  return net.id;
}

it('names the one deployed net of 20 with its reason, before the confirmation', async () => {
  await scanLoadOffline();

  expect(screen.getByRole('heading', { name: '1 net cannot be stored' })).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: /Deployed\. Recover first/ })).toHaveTextContent(
    /N-020/,
  );
});

it('sends the other 19 in one request', async () => {
  const { farm, phone } = await scanLoadOffline();
  await confirmStorage();
  const earlierRequestCount = phone.network.sentRequests.length;

  phone.network.setOffline(false);

  await waitFor(async () => expect(await pullUnstoredCodes(farm)).toEqual(['N-020']));
  const outboxRequests = phone.network.sentRequests
    .slice(earlierRequestCount)
    .filter((request) => request.startsWith('POST /outbox'));
  expect(outboxRequests).toEqual(['POST /outbox/batch']);
});

it('conflicts only on the net that another member changed meanwhile', async () => {
  const { farm, phone } = await scanLoadOffline();
  await confirmStorage();
  const changedNetId = await deployAsDiver(farm, 'N-007');

  phone.network.setOffline(false);

  await waitFor(async () => expect(await pullUnstoredCodes(farm)).toEqual(['N-007', 'N-020']));
  const events = listAllEvents(await farm.pullRecords());
  expect(events.filter(({ isHistoryOnly }) => isHistoryOnly)).toMatchObject([
    { netId: changedNetId },
  ]);
  expect(await screen.findByText(/^Net changed by another user/)).toBeOnTheScreen();
});
