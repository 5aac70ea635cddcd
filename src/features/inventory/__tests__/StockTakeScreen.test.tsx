import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';

import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import { BLANK_TAG_UID, createTaggedNet, pullNet } from '../../../../tests/support/taggedNets';
import {
  openFromMore,
  openTab,
  presentTag,
  pressButton,
} from '../../../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);

/** Store A holds N-001 and N-002. N-003 lies at Cage 1, where N-004 is deployed. */
async function startStockTake(locationName = 'Store A') {
  const farm = await createFarm();
  const storedFields = { status: 'storage', locationId: farm.locationIds.warehouse } as const;
  const storedNet = await createTaggedNet(farm, 1, storedFields);
  await createTaggedNet(farm, 2, storedFields);
  const misplacedNet = await createTaggedNet(farm, 3);
  const deployedNet = await createTaggedNet(farm, 4, { status: 'deployed' });
  const phone = await renderAppAs(farm, 'logistics');
  await openFromMore('Stock-take');
  await pressButton(new RegExp(`^${locationName}`));
  return { farm, phone, storedNet, misplacedNet, deployedNet };
}

it('omits a site that has no location', async () => {
  const farm = await createFarm();
  const payload = { id: randomUUID(), name: 'Aukra' };
  await farm.sendOperations('manager', [{ op: 'site.create', payload }]);
  await renderAppAs(farm, 'logistics');

  await openFromMore('Stock-take');

  await screen.findByText('Frøya');
  expect(screen.queryByText('Aukra')).toBeNull();
});

it.each([
  ['Found: 1', 'N-001'],
  ['Missing: 1', 'N-002'],
  ['Elsewhere: 1', 'N-003'],
])('lists under "%s" the net %s', async (tabName, expected) => {
  const { phone, storedNet, misplacedNet } = await startStockTake();
  await presentTag(phone, storedNet.tagUid);
  await presentTag(phone, misplacedNet.tagUid);

  await openTab(tabName);

  expect(await screen.findByText(/^N-\d+$/)).toHaveTextContent(expected);
});

it('says when a tag belongs to a net from another location', async () => {
  const { phone, misplacedNet } = await startStockTake();

  await presentTag(phone, misplacedNet.tagUid);

  expect(screen.getByText('N-003 found, but recorded elsewhere.')).toBeOnTheScreen();
});

it('reports an unknown tag and keeps reading', async () => {
  const { phone } = await startStockTake();

  await presentTag(phone, BLANK_TAG_UID);

  expect(screen.getByText(/^Unknown tag/)).toBeOnTheScreen();
  expect(phone.haptics.playedFeedback).toEqual(['error']);
  expect(phone.tagReader.isReading).toBe(true);
});

it('moves the nets recorded elsewhere with one confirmation, also offline', async () => {
  const { farm, phone, misplacedNet, deployedNet } = await startStockTake();
  phone.network.setOffline(true);
  await presentTag(phone, misplacedNet.tagUid);
  await presentTag(phone, deployedNet.tagUid);

  await pressButton('Finish stock-take');
  await pressButton('Move 1 net here');

  await screen.findByText('1 net moved to Store A');
  phone.network.setOffline(false);
  const expected = { locationId: farm.locationIds.warehouse };
  await waitFor(async () => expect(await pullNet(farm, misplacedNet)).toMatchObject(expected));
});

it('names a net that cannot move, with its reason', async () => {
  const { phone, deployedNet } = await startStockTake();
  await presentTag(phone, deployedNet.tagUid);

  await pressButton('Finish stock-take');

  expect(screen.getByRole('alert', { name: /Deployed\. Recover first/ })).toHaveTextContent(
    /N-004/,
  );
});

it('names the missing nets before it finishes', async () => {
  const { phone, storedNet } = await startStockTake();
  await presentTag(phone, storedNet.tagUid);

  await pressButton('Finish stock-take');

  expect(screen.getByRole('alert', { name: /1 missing net/ })).toHaveTextContent(/N-002/);
});

it('keeps the scans while the app is in the background', async () => {
  const { phone, storedNet } = await startStockTake();
  await presentTag(phone, storedNet.tagUid);

  act(() => phone.appLifecycle.setForeground(false));
  act(() => phone.appLifecycle.setForeground(true));

  expect(await screen.findByRole('tab', { name: 'Found: 1' })).toBeOnTheScreen();
});

it('removes a net that was scanned by mistake', async () => {
  const { phone, misplacedNet } = await startStockTake();
  await presentTag(phone, misplacedNet.tagUid);
  await openTab('Elsewhere: 1');

  await pressButton('Remove N-003');

  expect(screen.getByRole('tab', { name: 'Elsewhere: 0' })).toBeOnTheScreen();
});

it('returns to the locations once it is finished', async () => {
  const { phone, storedNet } = await startStockTake();
  await presentTag(phone, storedNet.tagUid);

  await pressButton('Finish stock-take');
  await pressButton('Finish');

  expect(await screen.findByText('Choose a location')).toBeOnTheScreen();
});

it('keeps the scans when the user decides not to leave', async () => {
  const { phone, storedNet } = await startStockTake();
  await presentTag(phone, storedNet.tagUid);

  await pressButton('Back');
  await pressButton('Keep scanning');

  expect(screen.getByRole('tab', { name: 'Found: 1' })).toBeOnTheScreen();
});

it('leaves when the user discards the scans', async () => {
  const { phone, storedNet } = await startStockTake();
  await presentTag(phone, storedNet.tagUid);

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByText('Choose a location')).toBeOnTheScreen();
});

it('says so when its location is deleted meanwhile', async () => {
  const { farm } = await startStockTake('Wash bay');
  const payload = { id: farm.locationIds.washingStation };

  await farm.sendOperations('manager', [{ op: 'location.delete', payload }]);

  expect(await screen.findByText('This location has been deleted')).toBeOnTheScreen();
});
