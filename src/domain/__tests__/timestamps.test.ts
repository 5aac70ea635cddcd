import {
  compareTimestamps,
  getEarlierTimestamp,
  getLaterTimestamp,
  isEarlier,
  isInSupportedRange,
} from '../timestamps';

// As strings, these two sort the other way round.
const EARLIER = '2027-03-15T10:00:00Z';
const LATER = '2027-03-15T10:00:00.5Z';

it.each([
  [EARLIER, LATER, true],
  [LATER, EARLIER, false],
  [EARLIER, EARLIER, false],
  [EARLIER, undefined, false],
])('isEarlier(%s, %s) is %s', (timestamp, limit, expected) => {
  expect(isEarlier(timestamp, limit)).toBe(expected);
});

it('treats one instant with two offsets as equal', () => {
  expect(compareTimestamps(EARLIER, '2027-03-15T11:00:00.000+01:00')).toBe(0);
});

it('returns the earlier of two timestamps, in milliseconds', () => {
  expect(getEarlierTimestamp(LATER, EARLIER)).toBe('2027-03-15T10:00:00.000Z');
});

it('returns the later of two timestamps, in milliseconds', () => {
  expect(getLaterTimestamp(LATER, EARLIER)).toBe('2027-03-15T10:00:00.500Z');
});

it.each([
  ['1970-01-01T00:00:00+01:00', false],
  ['1970-01-01', true],
  ['2100-12-31T23:59:59.999Z', true],
  ['2101-01-01', false],
  ['yesterday', false],
])('isInSupportedRange(%s) is %s', (value, expected) => {
  expect(isInSupportedRange(value)).toBe(expected);
});

it('orders every pair of timestamp forms as their instants', () => {
  const times = [
    '00Z',
    '00.000Z',
    '00.001Z',
    '00.05Z',
    '00.100Z',
    '00.1009Z',
    '00.123+01:00',
    '01Z',
  ];
  const timestamps = times.map((time) => `2026-06-01T10:00:${time}`);
  const listSigns = (compare: typeof compareTimestamps) =>
    timestamps.flatMap((left) => timestamps.map((right) => Math.sign(compare(left, right))));

  const expected = listSigns((left, right) => Date.parse(left) - Date.parse(right));

  expect(listSigns(compareTimestamps)).toEqual(expected);
});
