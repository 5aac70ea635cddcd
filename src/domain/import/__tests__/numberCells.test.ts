import { parseNetRegister } from '../parseNetRegister';
import { listErrorCodes, parseColumn } from './registerFixture';

it.each([
  ['45.5', 45.5],
  ['45,5', 45.5],
  ['0,125', 0.125],
  ['1,200.5', 1200.5],
  ['1.200,5', 1200.5],
  ['1 200', 1200],
  ["1'200", 1200],
  ['4.55E+01', 45.5],
  ['45,5 KG', 45.5],
  ['100 lbs.', 45.359],
  ['1 kN', 101.972],
])('reads the strength %j as %d kg', (cell, expected) => {
  expect(parseColumn('Test result', [cell]).nets[0]?.initialTestResultKg).toBe(expected);
});

it.each([
  ['Mesh (in)', '1.5', { meshMm: 38.1 }],
  ['Mesh', '1 1/2"', { meshMm: 38.1 }],
  ['Mesh in mm', '18', { meshMm: 18 }],
  ['Mesh (in)', '18mm', { meshMm: 18 }],
  ['Depth in feet', '50', { depthM: 15.24 }],
  ['Depth', "50'", { depthM: 15.24 }],
  ['circumference_ft', '400', { circumferenceM: 121.92 }],
  ['Min strength [lb]', '200', { minimumStrengthKg: 90.718 }],
  ['Test interval (months)', '12', { testIntervalDays: 365 }],
  ['Test interval', '6 months', { testIntervalDays: 182 }],
  ['Test interval', 'Annual', { testIntervalDays: 365 }],
  ['Treatment interval (days)', 'Not required', { treatmentIntervalDays: null }],
])('under %j, reads %j as %j', (heading, cell, expected) => {
  expect(parseColumn(heading, [cell]).nets).toMatchObject([expected]);
});

it('takes units from a row below the headings', () => {
  const actual = parseNetRegister('Code,Mesh,Depth\n,(in),ft\nK-1,1,50');

  expect(actual.nets).toStrictEqual([{ code: 'K-1', meshMm: 25.4, depthM: 15.24 }]);
});

it.each([
  ['1,200', '84.5', 1200],
  ['1,200', '84,5', 1.2],
  ['1.200', '84,5', 1200],
  ['1.200', '84.5', 1.2],
])('reads %j in a file that has %j as %d', (cell, otherCell, expected) => {
  expect(parseColumn('Test result', [cell, otherCell]).nets[0]?.initialTestResultKg).toBe(expected);
});

it.each([[['1,200']], [['1.200', '84']], [['1,200', '84.5', '84,5']]])(
  'refuses to guess the first number of %j',
  (cells) => {
    expect(listErrorCodes(parseColumn('Test result', cells))).toEqual(['ambiguous_number']);
  },
);

it.each([
  ['Mesh', 'fine', 'invalid_number'],
  ['Mesh', 'about 18', 'invalid_number'],
  ['Mesh', '18-22', 'invalid_number'],
  ['Mesh', '15/16', 'invalid_number'],
  ['Mesh', '1,2,3', 'invalid_number'],
  ['Mesh', '#DIV/0!', 'formula_error'],
  ['Mesh', '18 kg', 'unknown_unit'],
  ['Mesh', '22-May', 'number_is_date'],
  ['Mesh', '22.mai', 'number_is_date'],
  ['Depth (meshes)', '400', 'unknown_unit'],
  ['Depth', '-20', 'number_too_small'],
  ['Depth', '501', 'number_too_large'],
  ['Test interval', '30.5', 'number_not_integer'],
])('under %j, refuses %j with %s', (heading, cell, expected) => {
  expect(listErrorCodes(parseColumn(heading, [cell]))).toEqual([expected]);
});
