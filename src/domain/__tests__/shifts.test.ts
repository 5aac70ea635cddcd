import { hoursToMilliseconds, minutesToMilliseconds } from 'date-fns';

import { createTestShift } from '../../../tests/support/records';
import { listShiftFlags } from '../shiftFlags';
import { describeWeek, groupShiftsByWeek } from '../shiftList';
import { formatDuration, getShiftDurationMs } from '../shifts';
import {
  suggestFinishTime,
  validateFinishTime,
  validateNoOverlap,
  validateStartTime,
} from '../shiftTimes';

const NOW = new Date('2026-06-10T12:00');
const NOW_MS = NOW.getTime();

describe('durations', () => {
  it.each([
    { minutes: 0, expected: '0 min' },
    { minutes: 59.9, expected: '1 h' },
    { minutes: 990, expected: '16 h 30 min' },
    { minutes: 72_000, expected: '1,200 h' },
  ])('formats $minutes minutes as $expected', ({ minutes, expected }) => {
    expect(formatDuration(minutesToMilliseconds(minutes))).toBe(expected);
  });

  it('counts no negative time for a shift that opened after nowMs', () => {
    expect(getShiftDurationMs(createTestShift({ inAt: NOW.toISOString() }), NOW_MS - 1)).toBe(0);
  });
});

describe('listShiftFlags', () => {
  const clockIn = { inAt: '2026-06-01T06:00:00Z', inLat: 0, inLon: 0 };

  it.each([
    { outAt: '2026-06-01T22:00:00Z', expected: [] },
    { outAt: '2026-06-01T22:00:01Z', expected: ['overlong'] },
  ])('gives a shift from 06:00 to $outAt the flags $expected', ({ outAt, expected }) => {
    const shift = createTestShift({ ...clockIn, outAt, outLat: 0, outLon: 0 });

    expect(listShiftFlags(shift, NOW_MS)).toEqual(expected);
  });

  it('flags a position that is missing only at clock-out', () => {
    const shift = createTestShift({ ...clockIn, outAt: '2026-06-01T14:00:00Z' });

    expect(listShiftFlags(shift, NOW_MS)).toEqual(['no_location']);
  });

  it('expects no clock-out position of a shift that a correction ended', () => {
    const outAt = '2026-06-01T14:00:00Z';
    const shift = createTestShift({ ...clockIn, outAt, correctedAt: NOW.toISOString() });

    expect(listShiftFlags(shift, NOW_MS)).toEqual(['corrected']);
  });

  it('flags a position that is missing at a clock-out made after a correction', () => {
    const times = { correctedAt: '2026-06-01T09:00:00Z', outAt: '2026-06-01T14:00:00Z' };
    const shift = createTestShift({ ...clockIn, ...times });

    expect(listShiftFlags(shift, NOW_MS)).toEqual(['no_location', 'corrected']);
  });
});

describe('weeks', () => {
  it.each([
    { localStartTime: '2026-06-08T00:00', expected: 'This week' },
    { localStartTime: '2026-06-07T23:59', expected: 'Last week' },
    { localStartTime: '2026-01-01T08:00', expected: '29 Dec – 4 Jan 2026' },
  ])('puts a shift from $localStartTime under "$expected"', ({ localStartTime, expected }) => {
    const shift = createTestShift({ inAt: new Date(localStartTime).toISOString() });

    const actual = groupShiftsByWeek([shift], NOW_MS).map((week) => describeWeek(week, NOW_MS));

    expect(actual).toEqual([expected]);
  });

  it.each([
    { openHours: 16, expectedHours: 16 },
    { openHours: 17, expectedHours: 0 },
  ])(
    'counts $expectedHours h for a shift open for $openHours h',
    ({ openHours, expectedHours }) => {
      const inAt = new Date(NOW_MS - hoursToMilliseconds(openHours)).toISOString();

      const [week] = groupShiftsByWeek([createTestShift({ inAt })], NOW_MS);

      expect(week?.durationMs).toBe(hoursToMilliseconds(expectedHours));
    },
  );
});

describe('entered times', () => {
  const pastTime = new Date('2026-06-10T10:00');
  const futureTime = new Date('2026-06-10T12:01');

  it('refuses a start in the future', () => {
    expect(validateStartTime(futureTime, NOW)).toBe('The start cannot be in the future.');
  });

  it('refuses a finish in the future', () => {
    expect(validateFinishTime(pastTime, futureTime, NOW)).toBe(
      'The finish cannot be in the future.',
    );
  });

  it('suggests no finish later than now', () => {
    expect(suggestFinishTime(pastTime, NOW)).toEqual(NOW);
  });
});

describe('validateNoOverlap', () => {
  const createTime = (time: string) => new Date(`2026-06-10T${time}`);
  const inAt = createTime('08:00').toISOString();
  const finishedShift = createTestShift({ inAt, outAt: createTime('10:00:40').toISOString() });

  it.each([
    { start: '06:00', finish: '08:00', isRefused: false },
    { start: '06:00', finish: '08:01', isRefused: true },
    { start: '06:00', finish: '11:00', isRefused: true },
    { start: '06:00', finish: null, isRefused: true },
    { start: '09:59', finish: '11:00', isRefused: true },
    { start: '10:00', finish: '11:00', isRefused: false },
  ])(
    'refuses $start to $finish beside 08:00 to 10:00:40: $isRefused',
    ({ start, finish, isRefused }) => {
      const times = { inAt: createTime(start), outAt: finish === null ? null : createTime(finish) };

      expect(validateNoOverlap(times, [finishedShift], NOW) !== undefined).toBe(isRefused);
    },
  );

  it('refuses times after the start of an open shift', () => {
    const times = { inAt: createTime('10:00'), outAt: createTime('11:00') };

    expect(validateNoOverlap(times, [createTestShift({ inAt })], NOW)).toBe(
      'These times overlap another shift: Wed 10 Jun · Since 08:00.',
    );
  });
});
