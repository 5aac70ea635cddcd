/**
 * @jest-environment ./tests/support/TimeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "America/Santiago"}
 */
import { parseNetRegister } from '../parseNetRegister';
import { getLocalNoon, listErrorCodes, parseColumn } from './registerFixture';

it.each([
  '2026-09-23',
  '2026/9/23',
  '20260923',
  '23/09/2026',
  '9/23/2026',
  '23.09.26',
  '23. 9. 2026',
  '23-Sep-26',
  '23 Sept. 2026',
  '23rd of September 2026',
  'Wednesday, September 23, 2026',
  '23.09.2026 14.30',
  '9/23/2026 11:45:00 PM',
  '2026-09-23T00:00:00.000Z',
  'onsdag 23. september 2026',
  '23.09.2026 kl. 14.30.00',
  'miércoles, 23 de septiembre de 2026',
  '23-09-2026, 2:30 p. m.',
  '46288',
  '46288,75',
])('reads %j as 23 September 2026', (cell) => {
  expect(parseColumn('Purchase date', [cell]).nets[0]?.purchaseDate).toBe('2026-09-23');
});

it.each([
  ['04.mai.26', '2026-05-04'],
  ['21. des. 2025', '2025-12-21'],
  ['15-ene-26', '2026-01-15'],
  ['2 ago. 2026', '2026-08-02'],
])('reads the Norwegian or Spanish month in %j', (cell, expected) => {
  expect(parseColumn('Purchase date', [cell]).nets[0]?.purchaseDate).toBe(expected);
});

it.each(['31/02/2026', '2026-13-01', 'Sep-26', '2019', '0', '00/01/1900', '1/2/3', 'spring'])(
  'reports the cell %j, and never turns it into another day',
  (cell) => {
    expect(parseColumn('Last test', [cell])).toMatchObject({
      nets: [],
      errors: [{ rowNumber: 2, columnName: 'Last test', errorCode: 'invalid_date', cell }],
    });
  },
);

it('dates a last test at local noon', () => {
  const actual = parseColumn('Last test', ['2026-06-15']);

  expect(actual.nets[0]?.initialTestAt).toBe('2026-06-15T16:00:00.000Z');
});

describe('given the time', () => {
  const now = new Date('2026-06-15T08:00:00');

  it('dates a test of today at that time', () => {
    const actual = parseColumn('Last test', ['2026-06-15'], { now });

    expect(actual.nets[0]?.initialTestAt).toBe(now.toISOString());
  });

  it.each(['Last test', 'Last treatment'])('refuses tomorrow under %j', (heading) => {
    expect(listErrorCodes(parseColumn(heading, ['2026-06-16'], { now }))).toEqual(['future_date']);
  });
});

describe('the order of day and month', () => {
  it.each(['07/08/2026', '07.08.2026', '26-09-23'])('is never guessed from %j', (cell) => {
    expect(parseColumn('Last test', [cell])).toMatchObject({
      nets: [],
      ambiguousDateColumns: ['Last test'],
    });
  });

  it('is not asked when both orders give the same day', () => {
    expect(parseColumn('Last test', ['07/07/2026']).ambiguousDateColumns).toEqual([]);
  });

  it('is asked with the readings of one of the dates', () => {
    expect(parseColumn('Last test', ['07/08/2026']).ambiguousDate).toEqual({
      cell: '07/08/2026',
      readings: { day_first: '2026-08-07', month_first: '2026-07-08' },
    });
  });

  it.each([
    ['day_first', '2026-08-07'],
    ['month_first', '2026-07-08'],
  ] as const)('follows the answer %s', (dateOrder, expected) => {
    const actual = parseColumn('Purchase date', ['07/08/2026'], { dateOrder });

    expect(actual.nets[0]?.purchaseDate).toBe(expected);
  });

  it('is settled by a date in another column', () => {
    const actual = parseNetRegister('Code,Last test,Purchase date\nK-1,07/08/2026,11/25/2024');

    expect(actual.nets[0]?.initialTestAt).toBe(getLocalNoon('2026-07-08'));
  });

  it('is not settled by a date that does not exist', () => {
    const actual = parseColumn('Last test', ['07/08/2026', '31/02/2026']);

    expect(actual.ambiguousDateColumns).toEqual(['Last test']);
  });

  describe('in a file that mixes both', () => {
    const cells = ['07/08/2026', '25/01/2026', '01/25/2026'];

    it('is asked', () => {
      expect(parseColumn('Last test', cells).ambiguousDateColumns).toEqual(['Last test']);
    });

    it('makes an error of each date that contradicts the answer', () => {
      const actual = parseColumn('Last test', cells, { dateOrder: 'day_first' });

      expect(actual.errors).toMatchObject([{ rowNumber: 4, errorCode: 'date_order_mismatch' }]);
    });
  });
});
