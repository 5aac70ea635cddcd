import { normalizeKeyword } from './cellText';
import type { LocationKind, NetStatus } from '../../generated/zod.gen';

/** Returns a function that finds the value for a text. `spellings` are separated by commas. */
function createKeywordLookup<Value>(entries: [value: Value, spellings: string][]) {
  const valuesByKeyword = new Map(
    entries.flatMap(([value, spellings]) =>
      spellings.split(',').map((spelling) => [normalizeKeyword(spelling), value] as const),
    ),
  );
  return (text: string) => valuesByKeyword.get(normalizeKeyword(text));
}

export const findStatus = createKeywordLookup<NetStatus>([
  ['deployed', 'deployed, in use, in water, in the water, in sea, at sea, installed'],
  ['clean', 'clean, cleaned, washed'],
  ['dirty', 'dirty, fouled, unwashed, needs wash, needs washing, awaiting wash, to be washed'],
  ['in_repair', 'in repair, repair, under repair, being repaired, needs repair, awaiting repair'],
  ['storage', 'storage, in storage, stored, in store, in stock'],
]);

export const findLocationKind = createKeywordLookup<LocationKind>([
  ['cage', 'cage, sea cage, pen, net pen'],
  ['warehouse', 'warehouse, store, net store, storage'],
  ['washing_station', 'washing station, wash station, washing, wash, wash bay'],
]);

export const findBoolean = createKeywordLookup([
  [true, 'yes, y, true, 1, x, archived'],
  [false, 'no, n, false, 0'],
]);

/** Null means "Not required". */
export const findIntervalDays = createKeywordLookup([
  [null, 'not required, not needed, never, none, no'],
  [365, 'annual, annually, yearly'],
  [91, 'quarterly'],
  [30, 'monthly'],
  [7, 'weekly'],
]);
