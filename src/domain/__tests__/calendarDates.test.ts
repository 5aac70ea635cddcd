import {
  convertCalendarDateToTimestamp,
  isSameDayInTimeZone,
  parseCalendarDate,
  toCalendarDate,
} from '../calendarDates';

it('reads a calendar date as the start of the local day', () => {
  expect(parseCalendarDate('2027-03-15')).toEqual(new Date(2027, 2, 15));
});

it.each(['00:00', '23:59'])('gives the local day of an instant at %s', (time) => {
  expect(toCalendarDate(new Date(`2027-03-15T${time}`).toISOString())).toBe('2027-03-15');
});

describe('a day in a form', () => {
  const now = new Date(2027, 2, 15, 8, 30);

  it('means local noon', () => {
    const expected = new Date(2027, 2, 14, 12).toISOString();

    expect(convertCalendarDateToTimestamp('2027-03-14', now)).toBe(expected);
  });

  it('means now when it is today', () => {
    expect(convertCalendarDateToTimestamp('2027-03-15', now)).toBe(now.toISOString());
  });
});

it.each([
  ['Europe/Oslo', false],
  ['America/Santiago', true],
])('compares days in %s', (timeZone, expected) => {
  const actual = isSameDayInTimeZone('2027-03-15T22:30:00Z', '2027-03-15T23:30:00Z', timeZone);

  expect(actual).toBe(expected);
});

it('compares local days for a time zone that the phone does not know', () => {
  const dayStart = new Date(2027, 2, 15, 0, 30).toISOString();
  const dayEnd = new Date(2027, 2, 15, 23, 30).toISOString();

  expect(isSameDayInTimeZone(dayStart, dayEnd, 'Unknown/Zone')).toBe(true);
});
