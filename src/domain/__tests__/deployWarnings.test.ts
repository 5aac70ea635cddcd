import {
  createTestEvent,
  createTestNet,
  createTestRecords,
  TEST_IDS,
} from '../../../tests/support/records';
import type { Net } from '../../generated/zod.gen';
import { listDeployWarnings } from '../deployWarnings';
import { getDayNumber } from '../dueDates';
import type { RecordChanges } from '../records/farmRecords';

const TODAY_NUMBER = getDayNumber(new Date(2026, 5, 11));
const TEN_DAYS_AGO = new Date(2026, 5, 1, 12).toISOString();

function listWarnings(fields: Partial<Net>, { nets = [], events }: RecordChanges = {}) {
  const net = createTestNet({ lastTestAt: TEN_DAYS_AGO, lastTreatmentAt: TEN_DAYS_AGO, ...fields });
  const records = createTestRecords({ nets: [net, ...nets], events });
  return listDeployWarnings(records, net, TEST_IDS.cage, TODAY_NUMBER);
}

it.each<[string, Partial<Net>]>([
  ['Its test is 1 day overdue.', { testIntervalDays: 9 }],
  ['Its treatment is 3 days overdue.', { treatmentIntervalDays: 7 }],
  ['It has never been tested.', { lastTestAt: undefined }],
  [
    'Its last result is below the current minimum of 60 kg.',
    { testPassed: true, testResultKg: 50, minimumStrengthKg: 60 },
  ],
])('warns "%s"', (expected, fields) => {
  expect(listWarnings(fields)).toEqual([expected]);
});

it.each<[string, Partial<Net>]>([
  ['a test that is due today', { testIntervalDays: 10 }],
  ['a test that is not required', { lastTestAt: undefined, testIntervalDays: null }],
  ['a result equal to the minimum', { testPassed: true, testResultKg: 60, minimumStrengthKg: 60 }],
])('does not warn about %s', (_description, fields) => {
  expect(listWarnings(fields)).toEqual([]);
});

describe('repairs', () => {
  const started = createTestEvent({ type: 'repair', at: '2026-06-01T10:00:00Z' });
  const finished = createTestEvent({
    type: 'repair',
    at: '2026-06-02T10:00:00Z',
    repairFinished: true,
  });

  it('does not warn when the latest repair is finished', () => {
    expect(listWarnings({}, { events: [finished, started] })).toEqual([]);
  });

  it('warns when the entry that finished the repair is voided', () => {
    const events = [started, { ...finished, voidedAt: '2026-06-03T10:00:00Z' }];

    expect(listWarnings({}, { events })).toEqual(['Its latest repair was not finished.']);
  });
});

it('names only the nets that are deployed at the cage', () => {
  const nets = [
    createTestNet({ id: 'a', code: 'N-10', status: 'deployed' }),
    createTestNet({ id: 'b', code: 'N-2', status: 'deployed' }),
    createTestNet({ id: 'c', code: 'N-3', status: 'clean' }),
    createTestNet({ id: 'd', code: 'N-4', status: 'deployed', locationId: TEST_IDS.secondCage }),
  ];

  expect(listWarnings({}, { nets })).toEqual(['Cage 1 already has N-2, N-10 deployed.']);
});
