import { screen, waitFor } from '@testing-library/react-native';

import { listAllEvents } from '../../src/domain/records/recordChanges';
import { setUpFarmFactory } from '../support/farmFixture';
import { renderAppAs } from '../support/renderApp';
import { startGoServer } from '../support/servers';
import { BLANK_TAG_UID, createTaggedNet, pullNet, pullNetEvents } from '../support/taggedNets';
import { chooseOption, openTab, presentTag, pressButton } from '../support/userActions';

const createFarm = setUpFarmFactory(startGoServer);

it('check 2: a blank tag linked from the profile of N-001 opens N-001', async () => {
  const farm = await createFarm();
  await farm.createNet({ code: 'N-001' });
  const phone = await renderAppAs(farm, 'manager');
  await openTab('Nets');
  await pressButton(/^N-001/);

  await pressButton(/^Link to existing net/);
  await presentTag(phone, BLANK_TAG_UID);

  await screen.findByRole('heading', { name: 'N-001' });
  await pressButton('Back');
  await openTab('Scan');
  await presentTag(phone, BLANK_TAG_UID);
  expect(await screen.findByRole('heading', { name: 'N-001' })).toBeOnTheScreen();
});

it("check 2: a blank tag linked from Scan opens N-001 on a diver's phone", async () => {
  const farm = await createFarm();
  const net = await farm.createNet({ code: 'N-001' });
  const managerPhone = await renderAppAs(farm, 'manager');
  await openTab('Scan');

  await pressButton('Link to existing net');
  await chooseOption(/^N-001/);
  await presentTag(managerPhone, BLANK_TAG_UID);

  await waitFor(async () => expect((await pullNet(farm, net))?.tagUid).toBe(BLANK_TAG_UID));
  await screen.unmountAsync();
  const diverPhone = await renderAppAs(farm, 'diver');
  await openTab('Scan');
  await presentTag(diverPhone, BLANK_TAG_UID);
  expect(await screen.findByRole('heading', { name: 'N-001' })).toBeOnTheScreen();
});

it.each(['diver', 'workshop', 'logistics'] as const)(
  'check 11: an unknown tag shows the %s role "Unknown tag", with no way to register it',
  async (role) => {
    const phone = await renderAppAs(await createFarm(), role);
    await openTab('Scan');

    await presentTag(phone, BLANK_TAG_UID);

    expect(screen.getByText('Unknown tag')).toBeVisible();
    expect(screen.queryByRole('button', { name: /to (new|existing) net/ })).toBeNull();
  },
);

it('check 11: an unknown tag creates nothing', async () => {
  const farm = await createFarm();
  const net = await createTaggedNet(farm, 1);
  const phone = await renderAppAs(farm, 'diver');
  await openTab('Scan');

  await presentTag(phone, BLANK_TAG_UID);

  // Operations are sent in order, so a later scan's arrival shows that nothing else is queued.
  await pressButton('Scan another tag');
  await presentTag(phone, net.tagUid);
  await waitFor(async () => expect(await pullNetEvents(farm, net, 'scan')).toHaveLength(1));
  const records = await farm.pullRecords();
  expect([...records.nets.values()]).toEqual([net]);
  expect(listAllEvents(records)).toHaveLength(1);
});
