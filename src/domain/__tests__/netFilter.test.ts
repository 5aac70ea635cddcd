import { createTestNet, TEST_IDS } from '../../../tests/support/records';
import { getDayNumber } from '../dueDates';
import { filterNets, searchNets, type NetFilter } from '../netFilter';

const TODAY_NUMBER = getDayNumber(new Date(2026, 5, 1));
const NEVER_DUE = { testIntervalDays: null, treatmentIntervalDays: null };

const NETS = [
  createTestNet({ ...NEVER_DUE, code: 'N-1', name: 'Frøya spare', status: 'dirty' }),
  createTestNet({
    ...NEVER_DUE,
    code: 'N-2',
    status: 'dirty',
    siteId: 'other-site',
    locationId: 'other-cage',
  }),
  createTestNet({ ...NEVER_DUE, code: 'N-3', testPassed: false }),
  createTestNet({ code: 'N-4', lastTestAt: '2024-01-01T12:00:00Z' }),
  createTestNet({ code: 'N-5' }),
  createTestNet({ code: 'N-6', archived: true }),
];

it.each<[NetFilter, string[]]>([
  [{}, ['N-1', 'N-2', 'N-3', 'N-4', 'N-5']],
  [{ status: 'dirty' }, ['N-1', 'N-2']],
  [{ status: 'dirty', siteId: TEST_IDS.site }, ['N-1']],
  [{ locationId: 'other-cage' }, ['N-2']],
  [{ flag: 'failed' }, ['N-3']],
  [{ flag: 'overdue' }, ['N-4']],
  [{ flag: 'due_soon' }, ['N-5']],
  [{ isArchived: true }, ['N-6']],
])('filters by %j', (filter, expected) => {
  const actual = filterNets(NETS, filter, TODAY_NUMBER);

  expect(actual.map(({ code }) => code)).toEqual(expected);
});

it.each([
  [' n-2 ', ['N-2']],
  ['FRØYA', ['N-1']],
  ['.*', []],
])('searches codes and names for "%s"', (query, expected) => {
  expect(searchNets(NETS, query).map(({ code }) => code)).toEqual(expected);
});

it('returns every net for a blank search', () => {
  expect(searchNets(NETS, ' ')).toEqual(NETS);
});
