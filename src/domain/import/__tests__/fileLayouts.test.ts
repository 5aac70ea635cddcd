import Papa from 'papaparse';

import { parseNetRegister } from '../parseNetRegister';
import { getLocalNoon, listErrorCodes, listNetCodes } from './registerFixture';

const HEADER = 'Code,Name,Mesh (mm),Status,Site,Location,Last test';
const FIRST_ROW = 'K-14,"Bird net, top",18.5,Deployed,Værøy,Cage 3,2026-05-19';
const SECOND_ROW = '0042,Fry net,12,In repair,Værøy,Net loft,';
const TEXT = [HEADER, FIRST_ROW, SECOND_ROW].join('\n');
const CELLS = Papa.parse<string[]>(TEXT).data;

const EXPECTED_NETS = [
  {
    code: 'K-14',
    name: 'Bird net, top',
    meshMm: 18.5,
    status: 'deployed',
    siteName: 'Værøy',
    locationName: 'Cage 3',
    initialTestAt: getLocalNoon('2026-05-19'),
  },
  {
    code: '0042',
    name: 'Fry net',
    meshMm: 12,
    status: 'in_repair',
    siteName: 'Værøy',
    locationName: 'Net loft',
  },
];

function createCodeList(rowCount: number): string {
  return ['Code', ...Array.from({ length: rowCount }, (_, index) => `K-${index}`)].join('\n');
}

it.each([
  ['commas', TEXT],
  ['semicolons', Papa.unparse(CELLS, { delimiter: ';' })],
  ['tabs', Papa.unparse(CELLS, { delimiter: '\t' })],
  ['vertical bars', Papa.unparse(CELLS, { delimiter: '|' })],
  ['a sep= line', `sep=;\n${Papa.unparse(CELLS, { delimiter: ';' })}`],
  ['a byte-order mark and quoted cells', `\uFEFF${Papa.unparse(CELLS, { quotes: true })}`],
  ['a space after each separator', Papa.unparse(CELLS, { delimiter: ', ' })],
  ['a separator after each data row', `${HEADER}\n${FIRST_ROW},\n${SECOND_ROW},`],
  ['a row without its last empty cell', TEXT.slice(0, -1)],
  ['mixed line ends', `${HEADER}\r\n${FIRST_ROW}\r${SECOND_ROW}\n`],
  ['no-break spaces', TEXT.replaceAll(' ', '\u00A0')],
  ['reversed columns', Papa.unparse(CELLS.map((cells) => [...cells].reverse()))],
  ['title rows', `Nets; spring, summer\nSite:,Værøy\n\n${TEXT}`],
  ['empty rows', `${HEADER}\n,,,,,,\n${FIRST_ROW}\n  \n${SECOND_ROW}\n\n`],
  ['a repeated header', `${HEADER}\n${FIRST_ROW}\n${HEADER}\n${SECOND_ROW}`],
  ['a section title', `${HEADER}\n${FIRST_ROW}\nAshore,,,,,,\n${SECOND_ROW}`],
  ['a row of totals', `${TEXT}\nTotal,2,30.5,,,,`],
  ['a row of averages in another language', `${TEXT}\nPromedio,2,"15,25",,,,`],
  ['a summary below the table', `${TEXT}\n\nSummary\nDeployed,1,50%\nIn repair,1,50%`],
  ['notes below the table', `${TEXT}\n\nPage 1 of 1\nChecked by,Maren`],
  ['a code protected as a formula', TEXT.replace('0042', '="0042"')],
])('reads a file with %s', (_description, text) => {
  const { nets, errors } = parseNetRegister(text);

  expect({ nets, errors }).toStrictEqual({ nets: EXPECTED_NETS, errors: [] });
});

it('composes accents that are stored as separate characters', () => {
  const actual = parseNetRegister('Code,Site\nK-1,Bahi\u0301a');

  expect(actual.nets[0]?.siteName).toBe('Bah\u00EDa');
});

it('lists the totals and notes that it skips', () => {
  const actual = parseNetRegister(`${TEXT}\nTotal,2\n\nAsk the site office`);

  expect(actual.ignoredRows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
});

it.each(['K-15', 'TOTAL-1'])('reads a last row with only the code %s as a net', (code) => {
  expect(listNetCodes(parseNetRegister(`${TEXT}\n${code},,,,,,`))).toContain(code);
});

it.each([
  ['has a text value', 'Code,Depth,Site\nK-1,20,Værøy\nSpare,20,Værøy'],
  ['is in a table of numbers', 'Code,Mesh,Depth\nK-1,18,20\nSpare,18,20'],
])('reads a code with no digit as a net when its row %s', (_description, text) => {
  expect(listNetCodes(parseNetRegister(text))).toEqual(['K-1', 'Spare']);
});

it('names the row and the column of each error', () => {
  const text = 'Net ID,Depth\nK-1,20\nk-1 ,20\nK-2,deep\n,20';

  expect(parseNetRegister(text).errors).toMatchObject([
    { rowNumber: 3, columnName: 'Net ID', errorCode: 'duplicate_code' },
    { rowNumber: 4, columnName: 'Depth', errorCode: 'invalid_number' },
    { rowNumber: 5, columnName: 'Net ID', errorCode: 'missing_code' },
  ]);
});

it('leaves out only the rows that have errors', () => {
  expect(listNetCodes(parseNetRegister('Code,Depth\nK-1,deep\nK-2,20'))).toEqual(['K-2']);
});

it('numbers rows as a spreadsheet shows them', () => {
  const text = 'sep=,\nTitle\n\nCode,Note\nK-1,"two\nlines"\n\n,no code';

  expect(parseNetRegister(text).errors).toMatchObject([{ rowNumber: 6 }]);
});

it('refuses a row whose cells an unquoted separator has shifted', () => {
  const actual = parseNetRegister('Code,Mesh,Depth,Note\nK-1,18,20,\nK-2,18,5,20,');

  expect(actual.errors).toMatchObject([{ rowNumber: 3, errorCode: 'extra_cells' }]);
});

it('refuses a file in which an open quote would hide the later rows', () => {
  const actual = parseNetRegister('Code,Name\nK-1,Top\nK-2,"Side\nK-3,Base');

  expect(actual).toMatchObject({
    nets: [],
    errors: [{ rowNumber: 3, errorCode: 'unclosed_quote' }],
  });
});

it.each(['', ' \n,,\n', HEADER])('reports that %j has no rows', (text) => {
  expect(listErrorCodes(parseNetRegister(text))).toEqual(['no_rows']);
});

it('reads 10,000 rows', () => {
  expect(parseNetRegister(createCodeList(10_000)).nets).toHaveLength(10_000);
});

it('refuses 10,001 rows', () => {
  expect(listErrorCodes(parseNetRegister(createCodeList(10_001)))).toEqual(['too_many_rows']);
});

it('refuses 201 columns', () => {
  const actual = parseNetRegister(`Code${',Week'.repeat(200)}\nK-1`);

  expect(listErrorCodes(actual)).toEqual(['too_many_columns']);
});
