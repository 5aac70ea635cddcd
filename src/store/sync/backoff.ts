const INITIAL_DELAY_MS = 1000;
export const MAX_SYNC_DELAY_MS = 60_000;

/** Doubles with each failure up to a cap. `jitter` spreads out phones that lost signal together. */
export function getBackoffDelayMs(failureCount: number, jitter: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_SYNC_DELAY_MS);
  return delayMs * (0.5 + jitter / 2);
}
