import { expectRuleError, NOW, RuleFixture, UNUSED_ID } from './RuleFixture';
import { TEST_IDS } from '../../../../tests/support/records';
import type { ClockPayload, Role, ShiftCorrectPayload } from '../../../generated/zod.gen';

const SHIFT_ID = '00000000-0000-4000-8000-0000000000b1';
const EARLIER_IN_AT = '2026-06-10T04:00:00.000Z';
const IN_AT = '2026-06-10T05:00:00.000Z';
const OUT_AT = '2026-06-10T13:00:00.000Z';
const FUTURE_TIMESTAMP = '2099-01-01T00:00:00.000Z';

let farm: RuleFixture;
beforeEach(() => {
  farm = new RuleFixture();
});

const getShift = () => farm.records.shifts.get(SHIFT_ID);

function clockIn(fields: Partial<ClockPayload> = {}, role: Role = 'diver'): void {
  const payload = { id: SHIFT_ID, at: IN_AT, locationDenied: false, ...fields };
  farm.applyInput({ op: 'shift.clock_in', payload }, role);
}

function clockOut(fields: Partial<ClockPayload> = {}): void {
  const payload = { id: SHIFT_ID, at: OUT_AT, locationDenied: false, ...fields };
  farm.applyInput({ op: 'shift.clock_out', payload }, 'diver');
}

function correctShift(fields: Partial<ShiftCorrectPayload> = {}): void {
  const payload = {
    id: SHIFT_ID,
    inAt: EARLIER_IN_AT,
    correctionReason: 'Flat battery',
    ...fields,
  };
  farm.applyInput({ op: 'shift.correct', payload });
}

describe('shift.clock_in', () => {
  it("opens the member's shift at the time and position of the tap", () => {
    clockIn({ lat: 63.7, lon: 0 });

    const expected = { inAt: IN_AT, inLat: 63.7, inLon: 0, locationDenied: false };
    expect(getShift()).toEqual({ id: SHIFT_ID, memberId: TEST_IDS.diver, ...expected });
  });

  it('clamps a future time to now', () => {
    clockIn({ at: FUTURE_TIMESTAMP });

    expect(getShift()?.inAt).toBe(NOW);
  });

  it('is refused while the member has an open shift', () => {
    clockIn();

    expectRuleError(() => clockIn({ id: UNUSED_ID }), 'shift_already_open');
  });

  it("ignores a closed shift and another member's open one", () => {
    clockIn({ id: UNUSED_ID }, 'workshop');
    clockIn();
    clockOut();

    clockIn({ id: '00000000-0000-4000-8000-0000000000b2' });

    expect(farm.records.shifts.size).toBe(3);
  });

  it("refuses another shift's id", () => {
    clockIn({}, 'workshop');

    expectRuleError(clockIn, 'duplicate_id', 'id');
  });
});

describe('shift.clock_out', () => {
  it('closes the shift at the time and position of the tap', () => {
    clockIn();

    clockOut({ lat: 63.7, lon: 8.5 });

    expect(getShift()).toMatchObject({ inAt: IN_AT, outAt: OUT_AT, outLat: 63.7, outLon: 8.5 });
  });

  it.each([
    [FUTURE_TIMESTAMP, NOW],
    [EARLIER_IN_AT, IN_AT],
  ])('clamps %s to %s', (at, expected) => {
    clockIn();

    clockOut({ at });

    expect(getShift()?.outAt).toBe(expected);
  });

  it.each([true, false])(
    'keeps a denied permission from either end, at clock-in: %s',
    (isDeniedAtClockIn) => {
      clockIn({ locationDenied: isDeniedAtClockIn });

      clockOut({ locationDenied: !isDeniedAtClockIn });

      expect(getShift()?.locationDenied).toBe(true);
    },
  );

  it('refuses a closed shift', () => {
    clockIn();
    clockOut();

    expectRuleError(clockOut, 'shift_already_closed');
  });

  it('refuses an unknown shift', () => {
    expectRuleError(clockOut, 'shift_not_found', 'id');
  });
});

describe('shift.correct', () => {
  beforeEach(() => clockIn());

  it('records who corrected the shift, when and why', () => {
    correctShift();

    expect(getShift()).toMatchObject({
      inAt: EARLIER_IN_AT,
      correctedBy: TEST_IDS.manager,
      correctedAt: NOW,
      correctionReason: 'Flat battery',
    });
  });

  it('keeps the original times through a second correction', () => {
    clockOut();
    correctShift({ outAt: '2026-06-10T14:00:00Z' });

    correctShift({ outAt: '2026-06-10T15:00:00Z' });

    expect(getShift()).toMatchObject({ originalInAt: IN_AT, originalOutAt: OUT_AT });
  });

  it.each([OUT_AT, undefined])('gives an open shift outAt=%s', (outAt) => {
    correctShift({ outAt });

    expect(getShift()?.outAt).toBe(outAt);
  });

  it('keeps the finish time when it names none', () => {
    clockOut();

    correctShift();

    expect(getShift()?.outAt).toBe(OUT_AT);
  });
});
