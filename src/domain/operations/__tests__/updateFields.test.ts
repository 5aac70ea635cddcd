import { updateFields } from '../updateFields';

const ROW: { name?: string; count?: number } = Object.freeze({ name: 'Grower', count: 2 });

it.each([
  ['leaves a field alone for undefined', { name: undefined }, ROW],
  ['trims text', { name: ' Smolt ' }, { name: 'Smolt', count: 2 }],
  ['removes a field for null', { name: null }, { count: 2 }],
  ['removes a field for blank text', { name: ' \n' }, { count: 2 }],
  ['stores zero', { count: 0 }, { name: 'Grower', count: 0 }],
])('updateFields %s', (_, changes, expected) => {
  expect(updateFields(ROW, changes)).toStrictEqual(expected);
});
