/**
 * Binary search. Returns the number of leading items for which `isBefore` is true. `items` must be
 * ordered so that those items precede all others.
 */
export function findPartitionIndex<Item>(
  items: readonly Item[],
  isBefore: (item: Item) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(items[middle] as Item)) low = middle + 1;
    else high = middle;
  }
  return low;
}
