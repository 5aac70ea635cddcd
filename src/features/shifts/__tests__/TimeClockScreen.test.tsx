import { screen, waitFor } from '@testing-library/react-native';
import { addHours, subHours } from 'date-fns';
import Papa from 'papaparse';

import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { createFarmShift } from '../../../../tests/support/farmShifts';
import { renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import type { TestFarm } from '../../../../tests/support/testFarm';
import {
  chooseOption,
  openFromMore,
  pickDateOrTime,
  pressButton,
} from '../../../../tests/support/userActions';
import type { Role } from '../../../generated/zod.gen';

const createFarm = setUpFarmFactory(startMemoryServer);

let farm: TestFarm;

beforeEach(async () => {
  farm = await createFarm();
});

async function openTimeClockAs(role: Role) {
  const phone = await renderAppAs(farm, role);
  await openFromMore('Time clock');
  await screen.findByRole('heading', { name: 'Time clock' });
  return phone;
}

function createClosedShift(role: Role, localStartTime: string, hourCount: number) {
  const inAt = new Date(localStartTime);
  return createFarmShift(farm, role, { inAt, outAt: addHours(inAt, hourCount) });
}

describe('for the crew', () => {
  it('totals each week from Monday to Sunday', async () => {
    await createClosedShift('diver', '2026-06-01T07:00', 8);
    await createClosedShift('diver', '2026-06-07T22:00', 6);
    await createClosedShift('diver', '2026-06-08T12:00', 5);

    await openTimeClockAs('diver');

    expect(
      await screen.findByRole('heading', { name: '1 Jun – 7 Jun 2026, total 14 h' }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('heading', { name: '8 Jun – 14 Jun 2026, total 5 h' }),
    ).toBeOnTheScreen();
  });

  it('marks a shift as pending with no connection', async () => {
    const phone = await openTimeClockAs('diver');
    phone.network.setOffline(true);

    await pressButton(/^Clock in/);

    expect(await screen.findByRole('button', { name: /On shift, Pending$/ })).toBeOnTheScreen();
  });
});

describe('for a manager', () => {
  beforeEach(async () => {
    await createClosedShift('diver', '2026-06-01T07:00', 8);
    await createClosedShift('workshop', '2026-06-02T23:30', 8);
    await createClosedShift('manager', '2026-06-03T07:00', 8);
  });

  async function expectListedNames(expected: string[]) {
    await waitFor(() => {
      const cards = screen.getAllByRole('button', { name: /\d\d:\d\d/ });
      const actual = cards.map((card) => String(card.props.accessibilityLabel).split(',')[0]);
      expect(actual).toEqual(expected);
    });
  }

  async function filterByDiver() {
    await pressButton(/^Person:/);
    await chooseOption(/^Dag Eriksen/);
  }

  it("lists everyone's shifts, newest first", async () => {
    await openTimeClockAs('manager');

    await expectListedNames(['Maren Holm', 'Wenche Berg', 'Dag Eriksen']);
  });

  it('narrows the list to their own shifts', async () => {
    await openTimeClockAs('manager');

    await pressButton('My shifts');

    await screen.findByText('1 shift · 8 h');
    expect(await screen.findByText('Wed 3 Jun')).toBeOnTheScreen();
  });

  it('filters by person', async () => {
    await openTimeClockAs('manager');

    await filterByDiver();

    await expectListedNames(['Dag Eriksen']);
  });

  it('filters by start date, including both ends', async () => {
    await openTimeClockAs('manager');

    await pressButton(/^Date:/);
    await pickDateOrTime('From', '2026-06-01');
    await pickDateOrTime('To', '2026-06-02');
    await pressButton('Show these dates');

    await expectListedNames(['Wenche Berg', 'Dag Eriksen']);
  });

  it('finds a shift that was left open for more than 16 hours', async () => {
    await createFarmShift(farm, 'logistics', { inAt: subHours(new Date(), 17) });
    await openTimeClockAs('manager');

    await pressButton(/^Flag:/);
    await chooseOption('Over 16 hours');

    await expectListedNames(['Lars Moen']);
  });

  it('leads from a warning to the shift with a missed clock-out', async () => {
    await createFarmShift(farm, 'logistics', { inAt: new Date('2026-05-04T07:00') });
    await createFarmShift(farm, 'diver', { inAt: subHours(new Date(), 15) });
    await openTimeClockAs('manager');
    await screen.findByText('1 shift open for over 16 hours');

    await pressButton('Review shift');

    expect(await screen.findByText('4 May 2026, 07:00')).toBeOnTheScreen();
  });

  it('shows the coordinates', async () => {
    const position = { locationDenied: false, lat: -41.4717, lon: -72.9369 };
    await createFarmShift(farm, 'logistics', { inAt: new Date(), position });

    await openTimeClockAs('manager');

    expect(await screen.findByText('In -41.47170, -72.93690')).toBeOnTheScreen();
  });

  it.each([
    { locationDenied: true, expected: 'No location · permission denied' },
    { locationDenied: false, expected: 'No location · no GPS fix' },
  ])('flags a shift with "$expected"', async ({ locationDenied, expected }) => {
    await createFarmShift(farm, 'logistics', { inAt: new Date(), position: { locationDenied } });

    await openTimeClockAs('manager');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('exports the filtered list with no connection', async () => {
    const phone = await openTimeClockAs('manager');
    phone.network.setOffline(true);
    await filterByDiver();

    await pressButton('Export');
    await pressButton('Share CSV');

    await waitFor(() => expect(phone.fileGateway.sharedFiles).toHaveLength(1));
    const actual = Papa.parse(phone.fileGateway.sharedFiles[0]?.text ?? '', { header: true }).data;
    expect(actual).toMatchObject([
      { Person: 'Dag Eriksen', Start: '2026-06-01 07:00', Hours: '8' },
    ]);
  });
});
