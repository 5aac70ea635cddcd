import { sortNaturally } from '../naturalSort';

it.each([
  ['numbers by value', ['N-2', 'N-10']],
  ['numbers with leading zeros by value', ['N-2', 'N-003', 'N-10']],
  ['every number in the text', ['A1-9', 'A1-10', 'A2-1']],
  ['letters regardless of case', ['a-1', 'B-1', 'c-1']],
])('sorts %s', (_, expected) => {
  expect(sortNaturally([...expected].reverse(), String)).toEqual(expected);
});
