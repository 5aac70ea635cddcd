import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import {
  BLANK_TAG_UID,
  createTaggedNet,
  pullNetEvents,
} from '../../../../tests/support/taggedNets';
import {
  openFromMore,
  openTab,
  presentTag,
  pressButton,
  typeText,
} from '../../../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);

async function renderFarmWithTwoNets() {
  const farm = await createFarm();
  const firstNet = await createTaggedNet(farm, 1);
  const secondNet = await createTaggedNet(farm, 2);
  const phone = await renderAppAs(farm, 'logistics');
  return { farm, firstNet, secondNet, phone };
}

describe('Scan many', () => {
  async function scanFirstNet() {
    const context = await renderFarmWithTwoNets();
    await openFromMore('Scan many');
    await presentTag(context.phone, context.firstNet.tagUid);
    return context;
  }

  it('adds each scanned net, with haptic feedback', async () => {
    const { secondNet, phone } = await scanFirstNet();

    await presentTag(phone, secondNet.tagUid);

    expect(screen.getByText('2 nets selected')).toBeOnTheScreen();
    expect(phone.haptics.playedFeedback).toEqual(['success', 'success']);
  });

  it('adds a typed code', async () => {
    await scanFirstNet();

    await typeText('Net code', 'n-002');
    await pressButton('Add');

    expect(await screen.findByRole('button', { name: /^N-002, Clean/ })).toBeOnTheScreen();
  });

  it('hides the scan target while the keyboard is open', async () => {
    await scanFirstNet();
    await screen.findByText('Ready to scan');

    act(() => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 500 } }));

    await waitFor(() => expect(screen.queryByText('Ready to scan')).toBeNull());
  });

  it('ignores a repeat', async () => {
    const { firstNet, phone } = await scanFirstNet();

    await presentTag(phone, firstNet.tagUid);

    expect(screen.getByText('N-001 is already on the list.')).toBeOnTheScreen();
    expect(screen.getByText('1 net selected')).toBeOnTheScreen();
  });

  it('logs one scan for a net that is read twice', async () => {
    const { farm, firstNet, secondNet, phone } = await scanFirstNet();

    await presentTag(phone, firstNet.tagUid);

    // Operations are sent in order, so a later scan's arrival shows that nothing else is queued.
    await presentTag(phone, secondNet.tagUid);
    await waitFor(async () => expect(await pullNetEvents(farm, secondNet, 'scan')).toHaveLength(1));
    expect(await pullNetEvents(farm, firstNet, 'scan')).toHaveLength(1);
  });

  it('logs another scan for a net that is read again after leaving the selection', async () => {
    const { farm, firstNet, phone } = await scanFirstNet();
    await pressButton('Remove N-001');

    await presentTag(phone, firstNet.tagUid);

    await waitFor(async () => expect(await pullNetEvents(farm, firstNet, 'scan')).toHaveLength(2));
  });

  it('reports an unknown tag and keeps reading', async () => {
    const { phone } = await scanFirstNet();

    await presentTag(phone, BLANK_TAG_UID);

    expect(screen.getByText(/^Unknown tag/)).toBeOnTheScreen();
    expect(phone.haptics.playedFeedback).toEqual(['success', 'error']);
    expect(phone.tagReader.isReading).toBe(true);
  });

  it('reports an unknown code', async () => {
    const { phone } = await scanFirstNet();

    await typeText('Net code', 'N-999');
    await pressButton('Add');

    expect(screen.getByText('No net has the code N-999.')).toBeOnTheScreen();
    expect(phone.haptics.playedFeedback).toEqual(['success', 'error']);
  });

  it('removes a net', async () => {
    await scanFirstNet();

    await pressButton('Remove N-001');

    expect(await screen.findByText('No nets selected')).toBeOnTheScreen();
  });

  it('clears the selection after a confirmation', async () => {
    await scanFirstNet();

    await pressButton(/^Clear:/);
    await pressButton('Clear selection');

    expect(await screen.findByText('No nets selected')).toBeOnTheScreen();
  });

  it('keeps the selection while the app is in the background', async () => {
    const { phone } = await scanFirstNet();

    act(() => phone.appLifecycle.setForeground(false));
    act(() => phone.appLifecycle.setForeground(true));

    expect(screen.getByText('1 net selected')).toBeOnTheScreen();
  });
});

describe('a selection from the Net list', () => {
  async function selectAllFromList() {
    const { phone } = await renderFarmWithTwoNets();
    await openTab('Nets');
    await pressButton('Select');
    await pressButton('Select all');
    await pressButton('Choose action');
    await screen.findByText('2 nets selected');
    return phone;
  }

  it('starts no read by itself', async () => {
    const phone = await selectAllFromList();

    expect(screen.getByText('Tap to scan')).toBeOnTheScreen();
    expect(phone.tagReader.isReading).toBe(false);
  });

  it('returns to the list after its action', async () => {
    await selectAllFromList();

    await pressButton('Store');
    await pressButton('Store 2 nets');

    expect(await screen.findByRole('tab', { name: 'Nets' })).toBeSelected();
  });
});
