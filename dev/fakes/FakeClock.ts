import type { Clock } from '../../src/services/Clock';
import { systemClock } from '../../src/services/systemClock';

/** The real clock, on a device whose time can be wrong by `offsetMs`. */
export class FakeClock implements Clock {
  offsetMs = 0;

  getTime(): number {
    return systemClock.getTime() + this.offsetMs;
  }

  getTimeZone(): string {
    return systemClock.getTimeZone();
  }

  getJitter(): number {
    return systemClock.getJitter();
  }

  setTimeout(callback: () => void, delayMs: number): () => void {
    return systemClock.setTimeout(callback, delayMs);
  }
}
