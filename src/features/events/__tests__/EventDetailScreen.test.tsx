import { screen, waitFor } from '@testing-library/react-native';

import { createFarmStrengthTest } from '../../../../tests/support/eventActions';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import type { TestFarm } from '../../../../tests/support/testFarm';
import { openFromMore, pressButton, typeText } from '../../../../tests/support/userActions';
import type { Role } from '../../../generated/zod.gen';

const createFarm = setUpFarmFactory(startMemoryServer);
const WASHED_AT = new Date(2025, 2, 15, 14, 5).toISOString();

async function createWashedNet() {
  const farm = await createFarm();
  const { id: netId } = await farm.createNet({ status: 'dirty', minimumStrengthKg: 60 });
  const washId = await farm.createEvent('workshop', {
    netId,
    type: 'wash',
    at: WASHED_AT,
    note: 'Heavy fouling',
  });
  const voidWash = () =>
    farm.sendOperations('manager', [
      { op: 'event.void', payload: { id: washId, voidReason: 'Wrong net' } },
    ]);
  return { farm, netId, voidWash };
}

async function openEntryAs(farm: TestFarm, role: Role, name: RegExp) {
  await renderAppAs(farm, role);
  await openFromMore('Activity log');
  await pressButton(name);
  await screen.findByRole('button', { name: 'Open N-001' });
}

it('shows the person, the time and each field', async () => {
  const { farm } = await createWashedNet();

  await openEntryAs(farm, 'diver', /Washed/);

  for (const expected of ['Wenche Berg', '15 Mar 2025, 14:05', 'Dirty', 'Clean', 'Heavy fouling']) {
    expect(screen.getByText(expected)).toBeOnTheScreen();
  }
});

it('links to the net', async () => {
  const { farm } = await createWashedNet();
  await openEntryAs(farm, 'diver', /Washed/);

  await pressButton('Open N-001');

  expect(await screen.findByRole('tab', { name: 'Timeline' })).toBeOnTheScreen();
});

describe('a deployment', () => {
  const deployment = { type: 'status_change', statusAction: 'deploy' } as const;

  it('is explained when a later change superseded it', async () => {
    const { farm, netId } = await createWashedNet();
    await farm.createEvent('diver', { ...deployment, netId, at: '2025-03-01T10:00:00Z' });

    await openEntryAs(farm, 'manager', /Deployed.*Not applied/);

    expect(screen.getByText(/^This entry arrived after a newer move/)).toBeOnTheScreen();
  });

  it('is explained when it lost a conflict', async () => {
    const { farm, netId } = await createWashedNet();
    await farm.createEvent('diver', { ...deployment, netId, isHistoryOnly: true });

    await openEntryAs(farm, 'manager', /Deployed.*Not applied/);

    expect(screen.getByText(/^Someone else changed the net.*in the water\.$/)).toBeOnTheScreen();
  });

  it('shows the reason for overriding a failed test', async () => {
    const { farm, netId } = await createWashedNet();
    await createFarmStrengthTest(farm, netId, 45, '2025-03-01T10:00:00Z');
    await farm.createEvent('manager', { ...deployment, netId, note: 'Bird net only' });

    await openEntryAs(farm, 'manager', /Deployed.*Failed test overridden/);

    expect(screen.getByText('Failed test overridden')).toBeOnTheScreen();
    expect(screen.getByText('Bird net only')).toBeOnTheScreen();
  });
});

describe('voiding', () => {
  async function openVoidSheet() {
    const washedNet = await createWashedNet();
    await openEntryAs(washedNet.farm, 'manager', /Washed/);
    await pressButton('Void entry');
    await screen.findByLabelText('Reason');
    return washedNet;
  }

  it('is not offered to crew', async () => {
    const { farm } = await createWashedNet();

    await openEntryAs(farm, 'workshop', /Washed/);

    expect(screen.queryByRole('button', { name: 'Void entry' })).toBeNull();
  });

  it('says what will change', async () => {
    await openVoidSheet();

    expect(screen.getByText('The status goes back to Dirty.')).toBeOnTheScreen();
  });

  it('says so when the net will not change', async () => {
    const { farm, netId } = await createWashedNet();
    await farm.createEvent('workshop', { netId, type: 'repair' });
    await openEntryAs(farm, 'manager', /Washed/);

    await pressButton('Void entry');

    expect(
      await screen.findByText(/status, location and due dates do not change/),
    ).toBeOnTheScreen();
  });

  it('is not offered for a scan', async () => {
    const { farm, netId } = await createWashedNet();
    await farm.createEvent('diver', { netId, type: 'scan' });

    await openEntryAs(farm, 'manager', /Scanned/);

    expect(screen.queryByRole('button', { name: 'Void entry' })).toBeNull();
  });

  it('requires a reason', async () => {
    await openVoidSheet();

    await pressButton('Void');

    expect(await screen.findByText('Say why this entry is wrong.')).toBeOnTheScreen();
  });

  it('restores the status from before the event', async () => {
    const { farm, netId } = await openVoidSheet();
    await typeText('Reason', 'Wrong net');

    await pressButton('Void');

    await waitFor(async () =>
      expect((await farm.pullRecords()).nets.get(netId)?.status).toBe('dirty'),
    );
  });

  it('shows who voided the entry and why, when that happens under the open sheet', async () => {
    const { voidWash } = await openVoidSheet();

    await voidWash();

    expect(await screen.findByText('Voided by Maren Holm')).toBeOnTheScreen();
    expect(screen.getByText(/^\d+ \w+ \d{4}, \d\d:\d\d Reason: Wrong net$/)).toBeOnTheScreen();
  });
});
