// The server trims zeros from fractional seconds, so the string order of two timestamps can differ
// from the order of their instants. Use `compareTimestamps`.

const MIN_TIMESTAMP_MS = Date.UTC(1970, 0, 1);
const MAX_TIMESTAMP_MS = Date.UTC(2101, 0, 1) - 1;
const FULL_FORM_ZONE_INDEX = 'YYYY-MM-DDThh:mm:ss.sss'.length;

export function toTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** Whether a valid timestamp has the form of `toTimestamp`: UTC, with three decimals. */
function hasFullForm(timestamp: string): boolean {
  return timestamp[FULL_FORM_ZONE_INDEX] === 'Z';
}

/** Sort comparator: the earlier timestamp comes first. */
export function compareTimestamps(left: string, right: string): number {
  // In this form the string order is the order of the instants, and parsing is the slow part.
  if (hasFullForm(left) && hasFullForm(right)) return Number(left > right) - Number(left < right);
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
