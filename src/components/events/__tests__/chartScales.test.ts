import { createLinearScale, listAxisTicks } from '../chartScales';

it('centres the only value of a domain', () => {
  expect(createLinearScale([5, 5], [0, 100])(5)).toBe(50);
});

it('maps onto a descending range', () => {
  expect(createLinearScale([0, 10], [100, 0])(2)).toBe(80);
});

it.each([
  { values: [60, 82], expected: [50, 60, 70, 80, 90] },
  { values: [70], expected: [66, 68, 70, 72, 74] },
  { values: [0], expected: [0, 1] },
  { values: [5, 100_000], expected: [0, 50_000, 100_000, 150_000] },
])('encloses $values with round ticks', ({ values, expected }) => {
  expect(listAxisTicks(values)).toEqual(expected);
});
