import { millisecondsInMinute } from 'date-fns/constants';

import { SeededRandom } from '../../../dev/seed/SeededRandom';
import { toTimestamp } from '../../../src/domain/timestamps';

// A run crosses the start of summer time in the organisation's time zone.
const START_MS = Date.parse('2024-03-25T08:00:00Z');
export const FUTURE_TIMESTAMP = '2099-01-01T00:00:00Z';

// Trimming, case folding and length are where JavaScript and Go most easily differ.
const NAMES = [
  'Hitra',
  ' Frøya ',
  'A & B <"x">',
  '\u00a0Sula\ufeff',
  '\u0085Titran',
  '🐟'.repeat(100),
];
const BLANK_TEXTS = [null, '', ' \t\n'];
const NET_CODE_PREFIXES = ['N-', 'n-', ' N-', 'N-0', 'Ø-', 'ø-', 'İ-', 'i̇-', 'ΑΣ-', 'ας-'];

/** Field values for random operations, around a simulated clock in the past. */
export class RandomValues extends SeededRandom {
  private clockMs = START_MS;

  /** Returns the new time. A step of 0 gives two operations the same timestamp. */
  advanceClock(): string {
    this.clockMs += this.pickItem([0, 10, 20, 60]) * millisecondsInMinute;
    return toTimestamp(this.clockMs);
  }

  /** Up to two days before the clock, sometimes with an offset and more digits than are stored. */
  getPastTimestamp(): string {
    const timestamp = toTimestamp(
      this.clockMs - this.getInteger(0, 288) * 10 * millisecondsInMinute,
    );
    return this.getBoolean(20) ? timestamp.replace('.000Z', '.120999+02:00') : timestamp;
  }

  /** Mostly the clock's time, sometimes backdated, and rarely in the future. */
  getTimestamp(): string {
    if (this.getBoolean(75)) return toTimestamp(this.clockMs);
    return this.getBoolean(97) ? this.getPastTimestamp() : FUTURE_TIMESTAMP;
  }

  getCalendarDate(): string {
    return this.getPastTimestamp().slice(0, 10);
  }

  getName(): string {
    return this.pickItem(NAMES);
  }

  getOptionalText(): string | null {
    return this.pickItem([...NAMES, ...BLANK_TEXTS]);
  }

  getNetCode(): string {
    return `${this.pickItem(NET_CODE_PREFIXES)}${this.getInteger(1, 12)}`;
  }

  /** Serves as result and as minimum, so tests pass, fail and equal the minimum. */
  getStrengthKg(): number {
    return this.pickItem([0, 45.5, 60, 60, 80.25]);
  }

  /** Mostly one of the newest rows, so that histories grow long; rarely an unknown id. */
  pickId(rows: Iterable<{ id: string }>, recentCount = 5): string {
    const allRows = [...rows];
    if (allRows.length === 0 || this.getBoolean(4)) return this.createId();
    return this.pickItem(this.getBoolean(80) ? allRows.slice(-recentCount) : allRows).id;
  }

  /** Keeps each of `fields` with a probability of `keepPercent`. */
  pickFields<Fields extends object>(fields: Fields, keepPercent = 50): Partial<Fields> {
    const entries = Object.entries(fields).filter(() => this.getBoolean(keepPercent));
    return Object.fromEntries(entries) as Partial<Fields>;
  }
}
