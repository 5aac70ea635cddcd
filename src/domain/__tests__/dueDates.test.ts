import { subDays } from 'date-fns';

import { createTestNet } from '../../../tests/support/records';
import { getDayNumber, getDueFlag, getDueStatus, getNextDueDate, hasFlag } from '../dueDates';

// Built from local components, so that the tests hold in every time zone.
const TODAY = new Date(2027, 2, 15, 12);
const TODAY_NUMBER = getDayNumber(TODAY);

function getPastTimestamp(daysAgo: number): string {
  return subDays(TODAY, daysAgo).toISOString();
}

describe.each([
  ['test', 'lastTestAt', 'testIntervalDays', 365],
  ['treatment', 'lastTreatmentAt', 'treatmentIntervalDays', 180],
] as const)('the next %s', (kind, lastAtField, intervalField, intervalDays) => {
  it.each([
    [8, 'ok'],
    [7, 'due_soon'],
    [1, 'due_soon'],
    [0, 'due_soon'],
    [-1, 'overdue'],
  ])('in %i days is %s', (daysUntilDue, state) => {
    const net = createTestNet({ [lastAtField]: getPastTimestamp(intervalDays - daysUntilDue) });

    expect(getDueStatus(net, kind, TODAY_NUMBER)).toEqual({ state, daysUntilDue });
  });

  it('falls on the start of the day one interval after the last', () => {
    const net = createTestNet({ [lastAtField]: getPastTimestamp(intervalDays) });

    expect(getNextDueDate(net, kind)).toEqual(new Date(2027, 2, 15));
  });

  it('is due now, with no date, when it was never done', () => {
    expect(getDueStatus(createTestNet(), kind, TODAY_NUMBER)).toEqual({ state: 'never_done' });
    expect(getNextDueDate(createTestNet(), kind)).toBeUndefined();
  });

  it('is not required with a null interval', () => {
    const net = createTestNet({ [intervalField]: null, [lastAtField]: getPastTimestamp(999) });

    expect(getDueStatus(net, kind, TODAY_NUMBER)).toEqual({ state: 'not_required' });
    expect(getNextDueDate(net, kind)).toBeUndefined();
  });

  it('is never due for an archived net', () => {
    const net = createTestNet({ archived: true });

    expect(getDueStatus(net, kind, TODAY_NUMBER)).toEqual({ state: 'not_required' });
  });
});

describe.each(['00:00', '23:59'])('a test at %s on 1 March, with a 30-day interval', (time) => {
  const lastTestAt = new Date(`2027-03-01T${time}`).toISOString();
  const net = createTestNet({ lastTestAt, testIntervalDays: 30 });

  it.each([
    ['2027-03-23T23:59', 'ok'],
    ['2027-03-24T00:00', 'due_soon'],
    ['2027-03-31T23:59', 'due_soon'],
    ['2027-04-01T00:00', 'overdue'],
  ])('at the local time %s is %s', (now, expected) => {
    expect(getDueStatus(net, 'test', getDayNumber(new Date(now))).state).toBe(expected);
  });
});

describe('the flags of a net', () => {
  it.each([
    [10, 10, undefined],
    [360, 10, 'due_soon'],
    [10, 181, 'overdue'],
    [360, 181, 'overdue'],
  ])('tested %i and treated %i days ago give %s', (testDaysAgo, treatmentDaysAgo, expected) => {
    const net = createTestNet({
      lastTestAt: getPastTimestamp(testDaysAgo),
      lastTreatmentAt: getPastTimestamp(treatmentDaysAgo),
    });

    expect(getDueFlag(net, TODAY_NUMBER)).toBe(expected);
  });

  it('count work that was never done as due soon', () => {
    expect(hasFlag(createTestNet(), 'due_soon', TODAY_NUMBER)).toBe(true);
  });

  it.each([
    [false, true],
    [true, false],
    [undefined, false],
  ])('with testPassed=%s include failed: %s', (testPassed, expected) => {
    expect(hasFlag(createTestNet({ testPassed }), 'failed', TODAY_NUMBER)).toBe(expected);
  });
});
