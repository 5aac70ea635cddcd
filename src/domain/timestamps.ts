// The server trims zeros from fractional seconds, so timestamps are compared as instants and never
// as strings.

const MIN_TIMESTAMP_MS = Date.UTC(1970, 0, 1);
const MAX_TIMESTAMP_MS = Date.UTC(2101, 0, 1) - 1;

export function toTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** Sort comparator: the earlier timestamp comes first. */
export function compareTimestamps(left: string, right: string): number {
  return Date.parse(left) - Date.parse(right);
}

/** False when `limit` is undefined. */
export function isEarlier(timestamp: string, limit: string | undefined): boolean {
  return limit !== undefined && compareTimestamps(timestamp, limit) < 0;
}

export function getEarlierTimestamp(left: string, right: string): string {
  return toTimestamp(Math.min(Date.parse(left), Date.parse(right)));
}

export function getLaterTimestamp(left: string, right: string): string {
  return toTimestamp(Math.max(Date.parse(left), Date.parse(right)));
}

/** Whether a timestamp or a YYYY-MM-DD date lies in the API's range, the years 1970 to 2100. */
export function isInSupportedRange(value: string): boolean {
  const epochMs = Date.parse(value);
  return epochMs >= MIN_TIMESTAMP_MS && epochMs <= MAX_TIMESTAMP_MS;
}
