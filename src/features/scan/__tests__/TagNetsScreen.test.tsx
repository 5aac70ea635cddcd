import { screen, waitFor } from '@testing-library/react-native';

import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import {
  BLANK_TAG_UID,
  createTaggedNet,
  pullNet,
  pullNetEvents,
} from '../../../../tests/support/taggedNets';
import {
  chooseOption,
  openFromMore,
  presentTag,
  pressButton,
} from '../../../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);

const SECOND_BLANK_TAG_UID = '04C1C2C3C4C5C6';

/** N-001 and N-003 have no tag, and N-002 has one. */
async function openTagNets() {
  const farm = await createFarm();
  const firstNet = await farm.createNet({ code: 'N-001' });
  const taggedNet = await createTaggedNet(farm, 2);
  await farm.createNet({ code: 'N-003' });
  const phone = await renderAppAs(farm, 'manager');
  await openFromMore('Tag nets');
  return { farm, firstNet, taggedNet, phone };
}

it('links an unknown tag to the net that it shows', async () => {
  const { farm, firstNet, phone } = await openTagNets();
  await screen.findByText('N-001');

  await presentTag(phone, BLANK_TAG_UID);

  await waitFor(async () => expect((await pullNet(farm, firstNet))?.tagUid).toBe(BLANK_TAG_UID));
});

it('logs the read as a scan of that net', async () => {
  const { farm, firstNet, phone } = await openTagNets();

  await presentTag(phone, BLANK_TAG_UID);

  await waitFor(async () => expect(await pullNetEvents(farm, firstNet, 'scan')).toHaveLength(1));
});

it('tags one net after another offline, with no tap in between', async () => {
  const { phone } = await openTagNets();
  phone.network.setOffline(true);

  await presentTag(phone, BLANK_TAG_UID);
  await screen.findByText('Tag linked to N-001');
  await presentTag(phone, SECOND_BLANK_TAG_UID);

  expect(await screen.findByText('Every net has a tag')).toBeOnTheScreen();
});

it("refuses another net's tag, naming that net", async () => {
  const { taggedNet, phone } = await openTagNets();

  await presentTag(phone, taggedNet.tagUid);

  expect(screen.getByText(/^This tag belongs to N-002\./)).toBeOnTheScreen();
  expect(phone.haptics.playedFeedback).toEqual(['error']);
});

it('continues with the same net after a refused tag', async () => {
  const { taggedNet, phone } = await openTagNets();
  await presentTag(phone, taggedNet.tagUid);

  await presentTag(phone, BLANK_TAG_UID);

  expect(await screen.findByText('Tag linked to N-001')).toBeOnTheScreen();
});

it('stays on the net when its link cannot be stored', async () => {
  const { phone } = await openTagNets();
  phone.storage.isFull = true;

  await presentTag(phone, BLANK_TAG_UID);

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByText('N-001')).toBeOnTheScreen();
});

it('skips to the next net with no tag', async () => {
  await openTagNets();

  await pressButton('Skip');

  expect(screen.getByText('N-003')).toBeOnTheScreen();
});

it('returns to a skipped net after the last one', async () => {
  const { phone } = await openTagNets();
  await pressButton('Skip');

  await presentTag(phone, BLANK_TAG_UID);

  expect(await screen.findByText('N-001')).toBeOnTheScreen();
});

it('goes to the net that the user finds', async () => {
  await openTagNets();

  await pressButton('Find net');
  await chooseOption(/^N-003/);

  expect(screen.getByText('N-003')).toBeOnTheScreen();
});

it('keeps its net when an earlier one arrives by sync', async () => {
  const { farm } = await openTagNets();

  await farm.createNet({ code: 'N-000' });

  await screen.findByText('3 nets left to tag');
  expect(screen.getByText('N-001')).toBeOnTheScreen();
});

it('lists only the nets with no tag under Find net, with their locations', async () => {
  await openTagNets();

  await pressButton('Find net');

  expect(screen.getAllByRole('radio', { name: /Cage 1 · Frøya$/ })).toHaveLength(2);
});

it('offers the import to a farm with no nets', async () => {
  await renderAppAs(await createFarm(), 'manager');
  await openFromMore('Tag nets');

  await pressButton('Import nets');

  expect(await screen.findByRole('button', { name: 'Choose a CSV file' })).toBeOnTheScreen();
});
