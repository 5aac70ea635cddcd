const REPEAT_INTERVAL_MS = 2_000;

/** Returns a function that accepts each UID at most once in REPEAT_INTERVAL_MS. */
export function createRepeatFilter() {
  const acceptedAtMsByUid = new Map<string, number>();
  return function acceptTagUid(tagUid: string): boolean {
    // Monotonic, so that setting the phone's clock back does not block a tag.
    const nowMs = performance.now();
    const acceptedAtMs = acceptedAtMsByUid.get(tagUid);
    if (acceptedAtMs !== undefined && nowMs - acceptedAtMs < REPEAT_INTERVAL_MS) return false;
    acceptedAtMsByUid.set(tagUid, nowMs);
    return true;
  };
}
