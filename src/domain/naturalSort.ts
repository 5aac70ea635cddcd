const SORT_KEY_DIGIT_COUNT = 20;

/** A key whose plain string order is the natural order of `text`: N-2 before N-10. */
export function getNaturalSortKey(text: string): string {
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
