import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { pickOption } from '../../../../tests/support/netActions';
import { renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import { openFromMore, pickDateOrTime, pressButton } from '../../../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);

const VIEWPORT = { width: 390, height: 844 };
const WASH_ROW = 'N-001, Washed, Wenche Berg · 09:00';
const SCAN_ROW = 'N-002, Scanned, Dag Eriksen · 14:00';
const MOVE_ROW = 'N-001, Moved to Store A, Lars Moen · 10:00, Not applied';

const getMarchTimestamp = (day: number, hour: number) => new Date(2025, 2, day, hour).toISOString();

async function openActivityLog() {
  const farm = await createFarm();
  const { id: netId } = await farm.createNet();
  const otherNet = await farm.createNet({ code: 'N-002' });
  const toLocationId = farm.locationIds.warehouse;
  await farm.createEvent('diver', {
    netId: otherNet.id,
    type: 'scan',
    at: getMarchTimestamp(15, 14),
  });
  await farm.createEvent('workshop', { netId, type: 'wash', at: getMarchTimestamp(15, 9) });
  await farm.createEvent('logistics', {
    netId,
    type: 'move',
    toLocationId,
    at: getMarchTimestamp(14, 10),
  });
  const phone = await renderAppAs(farm, 'manager');
  await openFromMore('Activity log');
  await screen.findByRole('button', { name: MOVE_ROW });
  return { farm, netId, phone };
}

function expectRows(expected: string[]): Promise<void> {
  return waitFor(() => {
    const rows = screen.getAllByRole('button', { name: /^N-\d+, / });
    expect(rows.map((row) => String(row.props.accessibilityLabel))).toEqual(expected);
  });
}

function scrollTo(offset: number) {
  const [row] = screen.getAllByLabelText(/^N-\d+, /);
  if (!row) throw new Error('activity log has no row to scroll from');
  fireEvent.scroll(row, {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: VIEWPORT,
      layoutMeasurement: VIEWPORT,
    },
  });
}

it('says that a new organisation has no activity', async () => {
  await renderAppAs(await createFarm(), 'diver');

  await openFromMore('Activity log');

  expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
});

it("lists every net's events and scans, newest first", async () => {
  await openActivityLog();

  await expectRows([SCAN_ROW, WASH_ROW, MOVE_ROW]);
});

it('shows one heading for each day', async () => {
  await openActivityLog();

  const actual = screen
    .getAllByRole('heading', { name: /2025$/ })
    .map((heading) => String(heading.props.children));

  expect(actual).toEqual(['Saturday 15 March 2025', 'Friday 14 March 2025']);
});

it('reaches the oldest entry of a log that has several pages', async () => {
  const { farm, netId } = await openActivityLog();
  const at = getMarchTimestamp(16, 9);
  await farm.sendOperations(
    'diver',
    Array.from({ length: 220 }, () => ({
      op: 'event.create',
      payload: { id: randomUUID(), netId, type: 'scan', at },
    })),
  );
  await screen.findByText('223 entries');

  let offset = 0;
  await waitFor(() => {
    offset += VIEWPORT.height;
    scrollTo(offset);
    expect(screen.getByLabelText(MOVE_ROW)).toBeOnTheScreen();
  });
});

it('filters by person', async () => {
  await openActivityLog();

  await pickOption('Person', 'Dag Eriksen');

  await expectRows([SCAN_ROW]);
});

it('filters by net', async () => {
  await openActivityLog();

  await pickOption('Net', 'N-001');

  await expectRows([WASH_ROW, MOVE_ROW]);
});

it('filters by date', async () => {
  await openActivityLog();
  await pressButton(/^Date:/);
  await pickDateOrTime('From', '2025-03-15');

  await pressButton('Show these dates');

  await expectRows([SCAN_ROW, WASH_ROW]);
});

it('filters to the entries that were not applied', async () => {
  await openActivityLog();

  await pressButton(/^Only entries that were not applied/);

  await expectRows([MOVE_ROW]);
});

it('counts the matching entries', async () => {
  await openActivityLog();

  await pickOption('Type', 'Wash');

  expect(await screen.findByText('1 entry')).toBeOnTheScreen();
});

it('clears filters that match nothing', async () => {
  await openActivityLog();
  await pickOption('Type', 'Repair');

  await pressButton('Clear filters');

  await expectRows([SCAN_ROW, WASH_ROW, MOVE_ROW]);
});

it("shows another member's new event without a touch", async () => {
  const { farm, netId } = await openActivityLog();

  await farm.createEvent('diver', { netId, type: 'inspection', holesFound: 2 });

  expect(
    await screen.findByRole('button', { name: /^N-001, Inspected, 2 holes/ }),
  ).toBeOnTheScreen();
});

it('strikes a voided entry through', async () => {
  const { farm, netId } = await openActivityLog();
  const id = await farm.createEvent('diver', { netId, type: 'inspection' });

  await farm.sendOperations('manager', [
    { op: 'event.void', payload: { id, voidReason: 'Wrong net' } },
  ]);

  await screen.findByText('Voided');
  expect(screen.getByText('Inspected')).toHaveStyle({ textDecorationLine: 'line-through' });
});

it('exports only the matching entries', async () => {
  const { phone } = await openActivityLog();
  await pickOption('Type', 'Scan');
  await pressButton('Export');

  await pressButton('Share CSV');

  await waitFor(() => expect(phone.fileGateway.sharedFiles).toHaveLength(1));
  const actualRows = phone.fileGateway.sharedFiles[0]?.text.split('\r\n').slice(1);
  expect(actualRows).toEqual([expect.stringContaining('2025-03-15 14:00:00,N-002,Scan')]);
});
