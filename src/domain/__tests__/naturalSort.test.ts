import { sortKeysNaturally, sortNaturally } from '../naturalSort';

it.each([
  ['numbers by value', ['N-2', 'N-10']],
  ['numbers with leading zeros by value', ['N-2', 'N-003', 'N-10']],
  ['every number in the text', ['A1-9', 'A1-10', 'A2-1']],
  ['letters regardless of case', ['a-1', 'B-1', 'c-1']],
])('sorts %s', (_, expected) => {
  expect(sortNaturally([...expected].reverse(), String)).toEqual(expected);
});

describe('sortKeysNaturally', () => {
  const createTable = (keys: string[]) => new Map(keys.map((key) => [key, true]));

  it('inserts new keys among the previous ones', () => {
    const table = createTable(['n-10', 'n-2', 'n-30', 'n-1', 'n-9']);

    const actual = sortKeysNaturally(table, ['n-2', 'n-10']);

    expect(actual).toEqual(['n-1', 'n-2', 'n-9', 'n-10', 'n-30']);
  });

  it('drops a key that the table no longer has', () => {
    expect(sortKeysNaturally(createTable(['n-10']), ['n-2', 'n-10'])).toEqual(['n-10']);
  });

  it('sorts a table with many new keys', () => {
    const expected = Array.from({ length: 300 }, (_, index) => `n-${index}`);

    expect(sortKeysNaturally(createTable([...expected].reverse()), ['n-7'])).toEqual(expected);
  });
});
