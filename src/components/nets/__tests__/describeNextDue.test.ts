import { createTestNet } from '../../../../tests/support/records';
import { describeNextDue } from '../describeNextDue';

const DONE_AT = new Date(2026, 2, 1, 12).toISOString();

it.each([
  { testIntervalDays: 10, treatmentIntervalDays: 20, expected: 'Test due 11 Mar 2026' },
  { testIntervalDays: 30, treatmentIntervalDays: 20, expected: 'Treatment due 21 Mar 2026' },
  { testIntervalDays: null, treatmentIntervalDays: 20, expected: 'Treatment due 21 Mar 2026' },
  { testIntervalDays: null, treatmentIntervalDays: null, expected: undefined },
])(
  'returns $expected for intervals of $testIntervalDays and $treatmentIntervalDays days',
  ({ expected, ...intervals }) => {
    const net = createTestNet({ lastTestAt: DONE_AT, lastTreatmentAt: DONE_AT, ...intervals });

    expect(describeNextDue(net)).toBe(expected);
  },
);

it('returns undefined for an archived net', () => {
  expect(describeNextDue(createTestNet({ lastTestAt: DONE_AT, archived: true }))).toBeUndefined();
});
