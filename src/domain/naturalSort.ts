import { findPartitionIndex } from './findPartitionIndex';

const SORT_KEY_DIGIT_COUNT = 20;
/** With more new texts than this, one sort is cheaper than a binary search for each. */
const MAX_INSERTED_TEXT_COUNT = 100;

/** A key whose plain string order is the natural order of `text`: N-2 before N-10. */
function getNaturalSortKey(text: string): string {
  return text.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, '0'));
}

export function sortNaturally<Item>(
  items: Iterable<Item>,
  getText: (item: Item) => string,
): Item[] {
  return Array.from(items, (item) => ({ item, key: getNaturalSortKey(getText(item)) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ item }) => item);
}

/** The keys of `table` in natural order. `previousKeys` is an earlier result, whose order is reused. */
export function sortKeysNaturally(
  table: ReadonlyMap<string, unknown>,
  previousKeys: readonly string[],
): string[] {
  const previousKeySet = new Set(previousKeys);
  const newKeys = [...table.keys()].filter((key) => !previousKeySet.has(key));
  if (newKeys.length > MAX_INSERTED_TEXT_COUNT) return sortNaturally(table.keys(), (key) => key);

  const keys = previousKeys.filter((key) => table.has(key));
  for (const newKey of newKeys) {
    const sortKey = getNaturalSortKey(newKey);
    const index = findPartitionIndex(keys, (key) => getNaturalSortKey(key) <= sortKey);
    keys.splice(index, 0, newKey);
  }
  return keys;
}
