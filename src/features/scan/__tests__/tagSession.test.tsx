import { act, screen, waitFor } from '@testing-library/react-native';

import type { FakeTagReader } from '../../../../dev/fakes/FakeTagReader';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { createPhone, renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import { createTaggedNet } from '../../../../tests/support/taggedNets';
import { openTab, presentTag, pressButton } from '../../../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);

type ReaderSettings = Partial<Pick<FakeTagReader, 'availability' | 'hasSystemSheet'>>;

async function openScan(readerSettings: ReaderSettings) {
  const farm = await createFarm();
  const net = await createTaggedNet(farm, 1);
  const phone = createPhone(farm.server);
  Object.assign(phone.tagReader, readerSettings);
  await renderAppAs(farm, 'manager', phone);
  await openTab('Scan');
  return { phone, net, reader: phone.tagReader };
}

function waitUntilReading(reader: FakeTagReader) {
  return waitFor(() => expect(reader.isReading).toBe(true));
}

describe('with no system sheet', () => {
  it('stops reading when another tab opens', async () => {
    const { reader } = await openScan({ hasSystemSheet: false });
    await waitUntilReading(reader);

    await openTab('More');

    expect(reader.isReading).toBe(false);
  });

  it('stops reading in the background', async () => {
    const { phone, reader } = await openScan({ hasSystemSheet: false });
    await waitUntilReading(reader);

    act(() => phone.appLifecycle.setForeground(false));

    expect(reader.isReading).toBe(false);
  });

  it('reads again after Back from a profile', async () => {
    const { phone, net, reader } = await openScan({ hasSystemSheet: false });
    await presentTag(phone, net.tagUid);
    expect(reader.isReading).toBe(false);

    await pressButton('Back');

    await waitUntilReading(reader);
  });

  it('says so when NFC is switched off during a read', async () => {
    const { reader } = await openScan({ hasSystemSheet: false });
    await waitUntilReading(reader);

    reader.availability = 'disabled';
    act(() => reader.endSession('failed'));

    expect(await screen.findByText('NFC is off')).toBeVisible();
  });

  it('reads once NFC is turned on in the setting that it offers', async () => {
    const { reader } = await openScan({ hasSystemSheet: false, availability: 'disabled' });

    await pressButton(/^NFC is off/);

    await waitUntilReading(reader);
  });

  it('does not open the setting when NFC was turned on in the quick settings', async () => {
    const { reader } = await openScan({ hasSystemSheet: false, availability: 'disabled' });
    await screen.findByText('NFC is off');
    const openSettings = jest.spyOn(reader, 'openSettings');
    reader.availability = 'available';

    await pressButton(/^NFC is off/);

    await waitUntilReading(reader);
    expect(openSettings).not.toHaveBeenCalled();
  });

  it('checks availability again on foreground', async () => {
    const { phone, reader } = await openScan({ hasSystemSheet: false, availability: 'disabled' });
    await screen.findByText('NFC is off');

    act(() => phone.appLifecycle.setForeground(false));
    reader.availability = 'available';
    act(() => phone.appLifecycle.setForeground(true));

    await waitUntilReading(reader);
  });
});

describe('with a system sheet', () => {
  it('waits for a tap after Back from a profile', async () => {
    const { phone, net, reader } = await openScan({ hasSystemSheet: true });
    await presentTag(phone, net.tagUid);

    await pressButton('Back');

    expect(await screen.findByText('Tap to scan')).toBeOnTheScreen();
    expect(reader.isReading).toBe(false);
  });

  it('reads again when the user returns from another tab', async () => {
    const { reader } = await openScan({ hasSystemSheet: true });
    await waitUntilReading(reader);
    act(() => reader.endSession('cancelled'));

    await openTab('More');
    await openTab('Scan');

    await waitUntilReading(reader);
  });

  it("does not read over one of the app's own sheets", async () => {
    const { reader } = await openScan({ hasSystemSheet: true });
    await waitUntilReading(reader);

    await pressButton('Link to existing net');

    expect(reader.isReading).toBe(false);
  });

  it.each([
    ['cancelled', /^Tap to scan/],
    ['timeout', /^No tag found/],
    ['failed', /^Could not read the tag/],
  ] as const)('starts a new read from the target after the reason "%s"', async (reason, name) => {
    const { reader } = await openScan({ hasSystemSheet: true });
    await waitUntilReading(reader);
    act(() => reader.endSession(reason));

    await pressButton(name);

    await waitUntilReading(reader);
  });
});

it.each([
  ['unsupported', 'This phone has no NFC'],
  ['disabled', 'NFC is off'],
] as const)('shows a message and the code field when NFC is %s', async (availability, expected) => {
  await openScan({ availability });

  expect(await screen.findByText(expected)).toBeVisible();
  expect(screen.getByLabelText('Net code')).toBeVisible();
});
