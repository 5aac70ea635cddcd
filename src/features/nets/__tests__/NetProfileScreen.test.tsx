import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import { openNetListAs, openNetProfileAs, pickOption } from './netActions';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { startMemoryServer } from '../../../../tests/support/servers';
import { openTab, pressButton, typeText } from '../../../../tests/support/userActions';
import type { NetCreatePayload } from '../../../generated/zod.gen';

const createFarm = setUpFarmFactory(startMemoryServer);

const INITIAL_TEST_AT = new Date(2024, 2, 15, 12).toISOString();

async function openProfile(fields: Partial<NetCreatePayload> = {}) {
  const farm = await createFarm();
  const net = await farm.createNet(fields);
  await openNetProfileAs(farm, 'diver');
  return { farm, net };
}

it('shows what the net is, where it is and where it came from', async () => {
  await openProfile({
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
    '31 January 2024',
  ];
  expect(expected.filter((text) => screen.queryByText(text))).toEqual(expected);
});

it('shows the next due date', async () => {
  await openProfile({ initialTestAt: INITIAL_TEST_AT, testIntervalDays: 10 });

  expect(screen.getByText('25 Mar 2024')).toBeOnTheScreen();
});

it.each([
  { minimumStrengthKg: 0, expected: 'No minimum set' },
  { minimumStrengthKg: 50, expected: 'Passed' },
  { minimumStrengthKg: 60, expected: 'Failed' },
])(
  'calls 50 kg against a minimum of $minimumStrengthKg "$expected"',
  async ({ minimumStrengthKg, expected }) => {
    await openProfile({ initialTestResultKg: 50, minimumStrengthKg });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

it('points out a passed result that a raised minimum now exceeds', async () => {
  const { farm, net } = await openProfile({ minimumStrengthKg: 40 });

  await farm.createEvent('workshop', {
    netId: net.id,
    type: 'strength_test',
    breakingStrengthKg: 50,
  });
  await farm.sendOperations('manager', [
    { op: 'net.update', payload: { id: net.id, minimumStrengthKg: 60 } },
  ]);

  expect(await screen.findByText('Below the current minimum')).toBeOnTheScreen();
  expect(screen.getByText('Passed · minimum was 40 kg')).toBeOnTheScreen();
});

it('charts the test results', async () => {
  await openProfile({ initialTestAt: INITIAL_TEST_AT, initialTestResultKg: 50 });

  expect(await screen.findByRole('img', { name: /^1 strength test/ })).toBeOnTheScreen();
});

it.each([
  {
    fields: { minimumStrengthKg: 60, initialTestResultKg: 45 },
    expected: 'Failed test, still at Cage 1',
  },
  { fields: { initialTestAt: subDays(new Date(), 400).toISOString() }, expected: 'Overdue' },
  { fields: { initialTestAt: subDays(new Date(), 362).toISOString() }, expected: 'Due soon' },
])('shows the banner "$expected"', async ({ fields, expected }) => {
  await openProfile({ treatmentIntervalDays: null, ...fields });

  expect(screen.getByRole('alert', { name: expected })).toBeOnTheScreen();
});

it("lists only this net's open tasks", async () => {
  const { farm, net } = await openProfile();
  const otherNet = await farm.createNet({ code: 'N-002' });
  const task = {
    type: 'wash',
    assigneeId: farm.members.workshop.id,
    dueDate: '2030-01-01',
  } as const;

  await farm.sendOperations('manager', [
    { op: 'task.create', payload: { ...task, id: randomUUID(), netId: otherNet.id } },
    { op: 'task.create', payload: { ...task, id: randomUUID(), netId: net.id } },
  ]);

  expect(await screen.findByText('Wash · N-001')).toBeOnTheScreen();
  expect(screen.queryByText('Wash · N-002')).toBeNull();
});

it('explains an empty timeline', async () => {
  await openProfile();

  await openTab('Timeline');

  expect(await screen.findByText('No history yet')).toBeOnTheScreen();
});

it('opens an event from the timeline', async () => {
  const { farm, net } = await openProfile();
  await farm.createEvent('workshop', { netId: net.id, type: 'wash' });
  await openTab('Timeline');

  await pressButton(/^Washed/);

  expect(await screen.findByRole('heading', { name: 'Wash' })).toBeOnTheScreen();
});

it('opens Log event', async () => {
  await openProfile();

  await pressButton('Log event');

  expect(await screen.findByRole('heading', { name: 'Log event' })).toBeOnTheScreen();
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
