import Papa from 'papaparse';

import { formatCsv, type CsvCell } from '../formatCsv';

function getWrittenCell(cell: CsvCell): string | undefined {
  return Papa.parse<string[]>(formatCsv(['Row', 'Value'], [[1, cell]])).data[1]?.[1];
}

it('starts with a byte-order mark', () => {
  expect(formatCsv(['Code'], [['K-1']])).toBe('\uFEFFCode\r\nK-1');
});

it.each(['=1+1', '+47 555', '-2+3', '@SUM(A1)', '\t=1+1', '\r=1+1', '=1+1\nnext', "'=1+1"])(
  'puts an apostrophe before %j',
  (text) => {
    expect(getWrittenCell(text)).toBe(`'${text}`);
  },
);

it('leaves a negative number as a number', () => {
  expect(getWrittenCell(-41.5)).toBe('-41.5');
});

it('keeps separators, quotes and line breaks in one cell', () => {
  const expected = 'Torn, 2" wide\nPatched';

  expect(getWrittenCell(expected)).toBe(expected);
});

it('writes an absent value as an empty cell', () => {
  expect(getWrittenCell(undefined)).toBe('');
});
