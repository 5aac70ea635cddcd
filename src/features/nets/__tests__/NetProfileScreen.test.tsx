import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import { createFarmStrengthTest } from '../../../../tests/support/eventActions';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { createFarmTask } from '../../../../tests/support/farmTasks';
import {
  createProfileOpener,
  openNetListAs,
  pickOption,
} from '../../../../tests/support/netActions';
import { startMemoryServer } from '../../../../tests/support/servers';
import { openTab, pressButton, typeText } from '../../../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);
const openProfile = createProfileOpener(createFarm);

const INITIAL_TEST_AT = new Date(2024, 2, 15, 12).toISOString();

it('shows what the net is, where it is and where it came from', async () => {
  await openProfile('diver', {
    material: 'Nylon',
    meshMm: 22.5,
    circumferenceM: 120,
    depthM: 15,
    manufacturer: 'Nordvev',
    purchaseDate: '2024-01-31',
  });

  const expected = [
    'Clean',
    'Cage 1 · Frøya',
    'Nylon',
    '22.5 mm',
    '120 m',
    '15 m',
    'No tag',
    'Nordvev',
    '31 Jan 2024',
  ];
  expect(expected.filter((text) => screen.queryByText(text))).toEqual(expected);
});

it('warns of a deployment that was not applied', async () => {
  const { farm, net } = await openProfile('manager', { status: 'in_repair' });

  await farm.createEvent('diver', {
    netId: net.id,
    type: 'status_change',
    statusAction: 'deploy',
    toLocationId: farm.locationIds.cage,
    isHistoryOnly: true,
  });

  expect(await screen.findByText('This net may be in the water')).toBeOnTheScreen();
});

it('shows the next due date', async () => {
  await openProfile('diver', { initialTestAt: INITIAL_TEST_AT, testIntervalDays: 10 });

  expect(screen.getByText('25 Mar 2024')).toBeOnTheScreen();
});

it.each([
  { minimumStrengthKg: 0, expected: 'No minimum set' },
  { minimumStrengthKg: 50, expected: 'Passed' },
  { minimumStrengthKg: 60, expected: 'Failed' },
])(
  'calls 50 kg against a minimum of $minimumStrengthKg "$expected"',
  async ({ minimumStrengthKg, expected }) => {
    await openProfile('diver', { initialTestResultKg: 50, minimumStrengthKg });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

it('points out a passed result that a raised minimum now exceeds', async () => {
  const { farm, net } = await openProfile('diver', { minimumStrengthKg: 40 });

  await createFarmStrengthTest(farm, net.id, 50);
  await farm.sendOperations('manager', [
    { op: 'net.update', payload: { id: net.id, minimumStrengthKg: 60 } },
  ]);

  expect(await screen.findByText('Below the current minimum')).toBeOnTheScreen();
  expect(screen.getByText('Passed · minimum was 40 kg')).toBeOnTheScreen();
});

it.each([
  {
    fields: { minimumStrengthKg: 60, initialTestResultKg: 45 },
    expected: 'Failed test, still at Cage 1',
  },
  { fields: { initialTestAt: subDays(new Date(), 400).toISOString() }, expected: 'Overdue' },
  { fields: { initialTestAt: subDays(new Date(), 362).toISOString() }, expected: 'Due soon' },
])('shows the banner "$expected"', async ({ fields, expected }) => {
  await openProfile('diver', { treatmentIntervalDays: null, ...fields });

  expect(screen.getByRole('alert', { name: expected })).toBeOnTheScreen();
});

it('says how a net that failed in the water leaves its cage', async () => {
  const { farm, net } = await openProfile('diver', { status: 'deployed', minimumStrengthKg: 60 });

  await createFarmStrengthTest(farm, net.id, 45);

  expect(await screen.findByText(/logistics or a site manager logs the move/)).toBeOnTheScreen();
});

it("lists only this net's open tasks", async () => {
  const { farm, net } = await openProfile('diver');
  const otherNet = await farm.createNet({ code: 'N-002' });

  await createFarmTask(farm, { netId: otherNet.id });
  await createFarmTask(farm, { netId: net.id });

  expect(await screen.findByText('Inspection · N-001')).toBeOnTheScreen();
  expect(screen.queryByText('Inspection · N-002')).toBeNull();
});

it('explains an empty timeline', async () => {
  await openProfile('diver');

  await openTab('Timeline');

  expect(await screen.findByText('No history yet')).toBeOnTheScreen();
});

it('opens an event from the timeline', async () => {
  const { farm, net } = await openProfile('diver');
  await farm.createEvent('workshop', { netId: net.id, type: 'wash' });
  await openTab('Timeline');

  await pressButton(/^Washed/);

  expect(await screen.findByRole('heading', { name: 'Wash' })).toBeOnTheScreen();
});

it('explains a net that the server refuses while its profile is open', async () => {
  const farm = await createFarm();
  const phone = await openNetListAs(farm, 'manager');
  phone.network.setOffline(true);
  await pressButton('Add net');
  await typeText('Code', 'N-001');
  await pickOption('Location', 'Cage 1');
  await pressButton('Save net');
  await screen.findByRole('tab', { name: 'Details' });
  await farm.createNet({ code: 'N-001' });

  phone.network.setOffline(false);

  expect(await screen.findByText('This net is not registered')).toBeOnTheScreen();
});
