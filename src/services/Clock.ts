export interface Clock {
  /** The device's time in epoch milliseconds. It can be wrong; the store corrects it. */
  getTime(): number;
  /** The device's IANA time zone, or UTC where it reports none. */
  getTimeZone(): string;
  /** A random number from 0 up to 1, by which a timer's delay is varied. */
  getJitter(): number;
  /** Runs `callback` once after `delayMs`, and returns a function that cancels it. */
  setTimeout(callback: () => void, delayMs: number): () => void;
}
