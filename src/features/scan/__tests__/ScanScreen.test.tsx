import { screen, waitFor } from '@testing-library/react-native';

import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import {
  BLANK_TAG_UID,
  createTaggedNet,
  pullNetEvents,
} from '../../../../tests/support/taggedNets';
import { openTab, presentTag, pressButton, typeText } from '../../../../tests/support/userActions';
import type { Role } from '../../../generated/zod.gen';

const createFarm = setUpFarmFactory(startMemoryServer);

async function openScanAs(role: Role) {
  const farm = await createFarm();
  const net = await createTaggedNet(farm, 1);
  const phone = await renderAppAs(farm, role);
  await openTab('Scan');
  return { farm, net, phone };
}

async function submitCode(code: string) {
  await typeText('Net code', code);
  await pressButton('Open');
}

it('opens the net of a known tag, with haptic feedback', async () => {
  const { net, phone } = await openScanAs('diver');

  await presentTag(phone, net.tagUid);

  expect(screen.getByRole('heading', { name: 'N-001' })).toBeOnTheScreen();
  expect(phone.haptics.playedFeedback).toEqual(['success']);
});

it('logs who scanned a tag', async () => {
  const { farm, net, phone } = await openScanAs('diver');

  await presentTag(phone, net.tagUid);

  const expected = [{ byMemberId: farm.members.diver.id }];
  await waitFor(async () => expect(await pullNetEvents(farm, net, 'scan')).toMatchObject(expected));
});

it('opens an archived net', async () => {
  const farm = await createFarm();
  const net = await createTaggedNet(farm, 1);
  await farm.sendOperations('manager', [{ op: 'net.archive', payload: { id: net.id } }]);
  const phone = await renderAppAs(farm, 'diver');
  await openTab('Scan');

  await presentTag(phone, net.tagUid);

  expect(screen.getByRole('heading', { name: 'N-001' })).toBeOnTheScreen();
});

it('opens a typed code whatever its case and surrounding spaces', async () => {
  await openScanAs('diver');

  await submitCode(' n-001 ');

  expect(screen.getByRole('heading', { name: 'N-001' })).toBeOnTheScreen();
});

it('logs a typed code as a scan', async () => {
  const { farm, net } = await openScanAs('diver');

  await submitCode('N-001');

  await waitFor(async () => expect(await pullNetEvents(farm, net, 'scan')).toHaveLength(1));
});

it('keeps an unknown code in the field, with a message', async () => {
  await openScanAs('diver');

  await submitCode('N-999');

  expect(screen.getByText('No net has the code N-999.')).toBeVisible();
  expect(screen.getByLabelText('Net code')).toHaveDisplayValue('N-999');
});

it('asks for a code when the field is empty', async () => {
  await openScanAs('diver');

  await submitCode('');

  expect(screen.getByText('Enter a net code.')).toBeVisible();
});

it('scans another tag after an unknown one', async () => {
  const { net, phone } = await openScanAs('diver');
  await presentTag(phone, BLANK_TAG_UID);

  await pressButton('Scan another tag');
  await presentTag(phone, net.tagUid);

  expect(screen.getByRole('heading', { name: 'N-001' })).toBeOnTheScreen();
});

it('offers a diver neither Scan many nor linking', async () => {
  await openScanAs('diver');

  await screen.findByLabelText('Net code');
  expect(screen.queryByRole('button', { name: /Scan many|Link to existing net/ })).toBeNull();
});

describe('when the scan cannot be stored', () => {
  async function scanWithFullStorage() {
    const { farm, net, phone } = await openScanAs('diver');
    phone.storage.isFull = true;
    await presentTag(phone, net.tagUid);
    await waitFor(() => expect(phone.haptics.playedFeedback).toContain('error'));
    return { farm, net, phone };
  }

  it('still opens the net', async () => {
    await scanWithFullStorage();

    expect(screen.getByRole('heading', { name: 'N-001' })).toBeOnTheScreen();
  });

  it('shows the failure on Scan', async () => {
    await scanWithFullStorage();

    await pressButton('Back');

    expect(await screen.findByText('1 scan missing from the activity log')).toBeOnTheScreen();
  });

  it('logs the scan on a retry', async () => {
    const { farm, net, phone } = await scanWithFullStorage();
    await pressButton('Back');

    phone.storage.isFull = false;
    await pressButton('Try again');

    await waitFor(async () => expect(await pullNetEvents(farm, net, 'scan')).toHaveLength(1));
  });
});
