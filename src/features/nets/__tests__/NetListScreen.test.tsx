import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';
import { addDays, subDays } from 'date-fns';

import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { archiveFarmNet, openNetListAs, pickOption } from '../../../../tests/support/netActions';
import { startMemoryServer } from '../../../../tests/support/servers';
import { openTab, pressButton, typeText } from '../../../../tests/support/userActions';
import { formatDate } from '../../../domain/format';

const createFarm = setUpFarmFactory(startMemoryServer);

async function createFarmWithNets() {
  const farm = await createFarm();
  const { warehouse, washingStation } = farm.locationIds;
  await farm.createNet({
    code: 'N-10',
    name: 'Bird net',
    status: 'storage',
    locationId: warehouse,
  });
  await farm.createNet({ code: 'N-2', status: 'dirty', locationId: washingStation });
  await farm.createNet({ code: 'N-3', minimumStrengthKg: 60, initialTestResultKg: 45 });
  await archiveFarmNet(farm, await farm.createNet({ code: 'N-4' }));
  return farm;
}

async function expectListedCodes(expected: string[]) {
  await waitFor(() => {
    const actual = screen.queryAllByText(/^N-\d+$/).map(({ children }) => children[0]);
    expect(actual).toEqual(expect.arrayContaining(expected));
    expect(actual).toHaveLength(expected.length);
  });
}

it('lists the unarchived nets in natural order', async () => {
  await openNetListAs(await createFarmWithNets(), 'diver');

  const codes = await screen.findAllByText(/^N-\d+$/);

  expect(codes.map(({ children }) => children[0])).toEqual(['N-2', 'N-3', 'N-10']);
});

it('shows the next due date of a net that has no flag', async () => {
  const farm = await createFarm();
  const testDate = subDays(new Date(), 1);
  await farm.createNet({ initialTestAt: testDate.toISOString(), treatmentIntervalDays: null });

  await openNetListAs(farm, 'diver');

  const expected = `Test due ${formatDate(addDays(testDate, 365))}`;
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it.each(['bird', 'n-1'])('searches for "%s" as the user types', async (searchText) => {
  await openNetListAs(await createFarmWithNets(), 'diver');

  await typeText('Search code or name', searchText);

  await expectListedCodes(['N-10']);
});

it('counts the results', async () => {
  await openNetListAs(await createFarmWithNets(), 'diver');

  await pickOption('Status', 'Dirty');

  expect(await screen.findByText('1 net')).toBeOnTheScreen();
});

it.each([
  { chip: 'Status', option: 'Dirty', expected: ['N-2'] },
  { chip: 'Flag', option: 'Failed test', expected: ['N-3'] },
  { chip: 'Location', option: 'Store A', expected: ['N-10'] },
])('filters by $chip', async ({ chip, option, expected }) => {
  await openNetListAs(await createFarmWithNets(), 'diver');

  await pickOption(chip, option);

  await expectListedCodes(expected);
});

it('filters by Site', async () => {
  const farm = await createFarmWithNets();
  const [siteId, locationId] = [randomUUID(), randomUUID()];
  await farm.sendOperations('manager', [
    { op: 'site.create', payload: { id: siteId, name: 'Hitra' } },
    { op: 'location.create', payload: { id: locationId, siteId, name: 'Cage 1', kind: 'cage' } },
  ]);
  await farm.createNet({ code: 'N-5', locationId });
  await openNetListAs(farm, 'diver');

  await pickOption('Site', 'Hitra');

  await expectListedCodes(['N-5']);
});

it('drops the location filter when another site is chosen', async () => {
  const farm = await createFarmWithNets();
  await farm.sendOperations('manager', [
    { op: 'site.create', payload: { id: randomUUID(), name: 'Hitra' } },
  ]);
  await openNetListAs(farm, 'diver');
  await pickOption('Location', 'Store A');

  await pickOption('Site', 'Hitra');

  expect(await screen.findByRole('button', { name: 'Location: All locations' })).toBeOnTheScreen();
});

it('clears the search and the filters from an empty result', async () => {
  await openNetListAs(await createFarmWithNets(), 'diver');
  await pickOption('Status', 'Dirty');
  await typeText('Search code or name', 'bird');
  await screen.findByText('No nets match');

  await pressButton('Clear filters');

  await expectListedCodes(['N-2', 'N-3', 'N-10']);
});

it('lists archived nets for a manager', async () => {
  await openNetListAs(await createFarmWithNets(), 'manager');

  await pressButton('Archived');

  await expectListedCodes(['N-4']);
});

it("hides the manager's controls from crew", async () => {
  await openNetListAs(await createFarmWithNets(), 'workshop');
  await screen.findByText('3 nets');

  expect(screen.queryByRole('button', { name: /^(Add net|Import|Archived)$/ })).toBeNull();
});

it('replaces the search and filter each time Home opens the list', async () => {
  await openNetListAs(await createFarmWithNets(), 'diver');
  await openTab('Home');
  await pressButton('Dirty, 1 net');
  await pickOption('Status', 'Storage');
  await typeText('Search code or name', 'bird');

  await openTab('Home');
  await pressButton('Dirty, 1 net');

  await expectListedCodes(['N-2']);
});

it('keeps its filter when the user returns through the tab bar', async () => {
  await openNetListAs(await createFarmWithNets(), 'diver');
  await openTab('Home');
  await pressButton('Dirty, 1 net');
  await pickOption('Status', 'Storage');

  await openTab('Home');
  await openTab('Nets');

  await expectListedCodes(['N-10']);
});

it('exports only the filtered nets', async () => {
  const phone = await openNetListAs(await createFarmWithNets(), 'diver');
  await pickOption('Status', 'Dirty');

  await pressButton('Export');
  await pressButton('Share CSV');

  await waitFor(() => expect(phone.fileGateway.sharedFiles).toHaveLength(1));
  expect(phone.fileGateway.sharedFiles[0]?.text.match(/N-\d+/g)).toEqual(['N-2']);
});

it.each([
  { button: 'Add net', heading: /^New net/ },
  { button: 'Import', heading: /^Import/ },
])('offers $button to a manager', async ({ button, heading }) => {
  await openNetListAs(await createFarmWithNets(), 'manager');

  await pressButton(button);

  expect(await screen.findAllByRole('heading', { name: heading })).not.toEqual([]);
});

it('tells crew with no nets who adds them', async () => {
  await openNetListAs(await createFarm(), 'diver');

  expect(await screen.findByText(/once your site manager has added them/)).toBeOnTheScreen();
});
