import { screen, waitFor } from '@testing-library/react-native';

import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import {
  BLANK_TAG_UID,
  createTaggedNet,
  pullNet,
  RANDOM_TAG_UID,
} from '../../../../tests/support/taggedNets';
import {
  chooseOption,
  openTab,
  presentTag,
  pressButton,
  typeText,
} from '../../../../tests/support/userActions';
import { findNetByTagUid } from '../../../domain/records/queries';

const createFarm = setUpFarmFactory(startMemoryServer);

/** N-001 has no tag, and N-002 has one. */
async function openScanAsManager() {
  const farm = await createFarm();
  const untaggedNet = await farm.createNet({ code: 'N-001' });
  const taggedNet = await createTaggedNet(farm, 2);
  const phone = await renderAppAs(farm, 'manager');
  await openTab('Scan');
  return { farm, untaggedNet, taggedNet, phone };
}

async function chooseNetToLink(code: string) {
  await pressButton('Link to existing net');
  await chooseOption(new RegExp(`^${code}`));
}

describe('tag first', () => {
  it('links an unknown tag to the chosen net', async () => {
    const { farm, untaggedNet, phone } = await openScanAsManager();
    await presentTag(phone, BLANK_TAG_UID);

    await chooseNetToLink('N-001');

    await waitFor(async () =>
      expect((await pullNet(farm, untaggedNet))?.tagUid).toBe(BLANK_TAG_UID),
    );
  });

  it('registers an unknown tag to a new net', async () => {
    const { farm, phone } = await openScanAsManager();
    await presentTag(phone, BLANK_TAG_UID);

    await pressButton('Register to new net');
    await typeText('Code', 'N-003');
    await pressButton(/^Location:/);
    await chooseOption(/^Store A/);
    await pressButton('Save net');

    await waitFor(async () =>
      expect(findNetByTagUid(await farm.pullRecords(), BLANK_TAG_UID)?.code).toBe('N-003'),
    );
  });

  it("replaces a net's tag after a confirmation", async () => {
    const { farm, taggedNet, phone } = await openScanAsManager();
    await presentTag(phone, BLANK_TAG_UID);
    await chooseNetToLink('N-002');

    await pressButton('Replace tag');

    await waitFor(async () => expect((await pullNet(farm, taggedNet))?.tagUid).toBe(BLANK_TAG_UID));
  });

  it('keeps the old tag when the replacement is cancelled', async () => {
    const { taggedNet, phone } = await openScanAsManager();
    await presentTag(phone, BLANK_TAG_UID);
    await chooseNetToLink('N-002');

    await pressButton('Close');

    await pressButton('Scan another tag');
    await presentTag(phone, taggedNet.tagUid);
    expect(screen.getByRole('heading', { name: 'N-002' })).toBeOnTheScreen();
  });

  it('refuses a random UID with its reason', async () => {
    const { phone } = await openScanAsManager();

    await presentTag(phone, RANDOM_TAG_UID);

    expect(screen.getByText(/changes its number on every read/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /to (new|existing) net/ })).toBeNull();
  });
});

describe('net first', () => {
  it("replaces a net's tag after a confirmation", async () => {
    const { farm, taggedNet, phone } = await openScanAsManager();
    await chooseNetToLink('N-002');
    await presentTag(phone, BLANK_TAG_UID);

    await pressButton('Replace tag');

    await waitFor(async () => expect((await pullNet(farm, taggedNet))?.tagUid).toBe(BLANK_TAG_UID));
  });

  it('refuses a tag on another net, naming that net', async () => {
    const { taggedNet, phone } = await openScanAsManager();
    await chooseNetToLink('N-001');

    await presentTag(phone, taggedNet.tagUid);

    expect(screen.getByText(/^This tag belongs to N-002\./)).toBeOnTheScreen();
  });

  it('opens the net that has the refused tag', async () => {
    const { taggedNet, phone } = await openScanAsManager();
    await chooseNetToLink('N-001');
    await presentTag(phone, taggedNet.tagUid);

    await pressButton('Open N-002');

    expect(await screen.findByRole('heading', { name: 'N-002' })).toBeOnTheScreen();
  });

  it('refuses a random UID with its reason', async () => {
    const { phone } = await openScanAsManager();
    await chooseNetToLink('N-001');

    await presentTag(phone, RANDOM_TAG_UID);

    expect(screen.getByText(/changes its number on every read/)).toBeOnTheScreen();
  });

  it('stops reading when the net is archived meanwhile', async () => {
    const { farm, untaggedNet, phone } = await openScanAsManager();
    await chooseNetToLink('N-001');

    await farm.sendOperations('manager', [{ op: 'net.archive', payload: { id: untaggedNet.id } }]);

    await screen.findByText('Cannot link a tag');
    await waitFor(() => expect(phone.tagReader.isReading).toBe(false));
  });
});
