import {
  AT_OTHER_SITE,
  createTwoSiteFixture,
  OTHER_LOCATION_ID,
  TEST_RANGE,
} from './reportFixture';
import { createTestNet, createTestRecords, TEST_IDS } from '../../../../tests/support/records';
import { getJuneTimestamp, type RuleFixture } from '../../operations/__tests__/RuleFixture';
import { listCoveredNets } from '../listCoveredNets';

// TEST_RANGE is 10 to 20 June.

function moveNet(fixture: RuleFixture, toLocationId: string, day: number) {
  return fixture.logEvent({ type: 'move', toLocationId, at: getJuneTimestamp(day) });
}

function isCovered({ records }: RuleFixture): boolean {
  return listCoveredNets(records, TEST_IDS.site, TEST_RANGE).length === 1;
}

it('covers an archived net at the site', () => {
  expect(isCovered(createTwoSiteFixture({ archived: true }))).toBe(true);
});

it('covers a net that arrived after the range and is still there', () => {
  const fixture = createTwoSiteFixture(AT_OTHER_SITE);
  moveNet(fixture, TEST_IDS.cage, 25);

  expect(isCovered(fixture)).toBe(true);
});

it.each([
  { arrivalDay: 2, departureDay: 5, expected: false },
  { arrivalDay: 2, departureDay: 15, expected: true },
  { arrivalDay: 2, departureDay: 25, expected: true },
  { arrivalDay: 12, departureDay: 15, expected: true },
  { arrivalDay: 15, departureDay: 25, expected: true },
  { arrivalDay: 23, departureDay: 25, expected: false },
])(
  'is $expected for a net at the site from $arrivalDay to $departureDay June',
  ({ arrivalDay, departureDay, expected }) => {
    const fixture = createTwoSiteFixture({ ...AT_OTHER_SITE, purchaseDate: '2025-01-01' });
    moveNet(fixture, TEST_IDS.cage, arrivalDay);
    moveNet(fixture, OTHER_LOCATION_ID, departureDay);

    expect(isCovered(fixture)).toBe(expected);
  },
);

describe('a net that started at the site and left after the range', () => {
  const createdAt = getJuneTimestamp(22);

  it.each([
    { createdAt: getJuneTimestamp(1) },
    { purchaseDate: '2026-01-15' },
    { initialTestAt: getJuneTimestamp(1) },
    { initialTreatmentAt: getJuneTimestamp(1) },
  ])('is covered when %j shows that it existed', (netFields) => {
    const fixture = createTwoSiteFixture({ createdAt, ...netFields });
    moveNet(fixture, OTHER_LOCATION_ID, 25);

    expect(isCovered(fixture)).toBe(true);
  });

  it('is covered when an event shows that it existed', () => {
    const fixture = createTwoSiteFixture({ createdAt });
    fixture.logEvent({ type: 'scan', at: getJuneTimestamp(1) });
    moveNet(fixture, OTHER_LOCATION_ID, 25);

    expect(isCovered(fixture)).toBe(true);
  });

  it('is left out when all its dates are after the range', () => {
    const fixture = createTwoSiteFixture({ createdAt, purchaseDate: '2026-06-21' });
    moveNet(fixture, OTHER_LOCATION_ID, 25);

    expect(isCovered(fixture)).toBe(false);
  });
});

it('ignores a move to the site that was not applied', () => {
  const fixture = createTwoSiteFixture(AT_OTHER_SITE);
  const at = getJuneTimestamp(15);
  fixture.logEvent({ type: 'move', toLocationId: TEST_IDS.cage, at, isHistoryOnly: true });

  expect(isCovered(fixture)).toBe(false);
});

it('ignores a voided move to the site', () => {
  const fixture = createTwoSiteFixture(AT_OTHER_SITE);
  fixture.voidEvent(moveNet(fixture, TEST_IDS.cage, 15));

  expect(isCovered(fixture)).toBe(false);
});

it('ignores a move to the site that was voided after the net was moved back', () => {
  const fixture = createTwoSiteFixture(AT_OTHER_SITE);
  const move = moveNet(fixture, TEST_IDS.cage, 15);
  moveNet(fixture, OTHER_LOCATION_ID, 16);
  fixture.voidEvent(move);

  expect(isCovered(fixture)).toBe(false);
});

it('counts a voided move from the site when voiding did not bring the net back', () => {
  const fixture = createTwoSiteFixture();
  const move = moveNet(fixture, OTHER_LOCATION_ID, 2);
  fixture.logEvent({ type: 'wash', at: getJuneTimestamp(3) });
  fixture.voidEvent(move);

  expect(isCovered(fixture)).toBe(false);
});

it('lists N-2 before N-10', () => {
  const nets = ['N-10', 'N-2'].map((code) => createTestNet({ id: code, code }));

  const actual = listCoveredNets(createTestRecords({ nets }), TEST_IDS.site, TEST_RANGE);

  expect(actual.map(({ code }) => code)).toEqual(['N-2', 'N-10']);
});
