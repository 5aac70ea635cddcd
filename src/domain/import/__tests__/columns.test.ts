import { formatTemplateCsv } from '../formatTemplateCsv';
import { assignField } from '../listColumns';
import { parseNetRegister } from '../parseNetRegister';
import { listErrorCodes, listNetCodes, parseColumn } from './registerFixture';

it.each([
  [' MESH SIZE ', 'meshMm'],
  ['mesh_mm', 'meshMm'],
  ['minimumStrengthKg', 'minimumStrengthKg'],
  ['Min. strength', 'minimumStrengthKg'],
  ['Farm', 'siteName'],
  ['Pen', 'locationName'],
  ['Last test\ndate', 'initialTestAt'],
  ['Last test (dd/mm/yyyy)', 'initialTestAt'],
  ['Last test (kg)', 'initialTestResultKg'],
  ['S/N', 'serialNumber'],
])('maps the heading %j to %s', (heading, expected) => {
  expect(parseColumn(heading, ['1']).columns[1]?.field).toBe(expected);
});

it.each(['Next test', 'Diameter (m)', 'RFID', 'constructor'])('does not import %j', (heading) => {
  expect(parseColumn(heading, ['1']).nets).toStrictEqual([{ code: 'K-1' }]);
});

it('prefers the more specific of two headings for the code', () => {
  expect(listNetCodes(parseNetRegister('ID,Net code\n1,K-1'))).toEqual(['K-1']);
});

it('names a column with no heading by its letter', () => {
  const actual = parseNetRegister('Code,,,Site\nK-1,,black,Værøy');

  expect(actual.columns.map(({ name }) => name)).toEqual(['Code', 'Column C', 'Site']);
});

it('reports a file with no code column', () => {
  expect(listErrorCodes(parseNetRegister('Not;Dybde\nK-1;20'))).toEqual(['missing_code_column']);
});

it('reads unknown headings with the given mapping and their own units', () => {
  const columnMapping = { 0: 'code', 1: 'depthM' } as const;

  const actual = parseNetRegister('Nøter\nNot;Dybde (cm)\nK-1;2000', { columnMapping });

  expect(actual.nets).toStrictEqual([{ code: 'K-1', depthM: 20 }]);
});

it('reads the first row as a net when the file has no header', () => {
  const actual = parseNetRegister('K-1\nK-2', { hasHeader: false, columnMapping: { 0: 'code' } });

  expect(listNetCodes(actual)).toEqual(['K-1', 'K-2']);
});

it('takes a field from its previous column when it is assigned to another', () => {
  const { columns } = parseNetRegister('Code,Serial,Site\n1,K-1,Værøy');

  expect(assignField(columns, 1, 'code')).toEqual({ 1: 'code', 2: 'siteName' });
});

it('maps every column of the template', () => {
  const { columns } = parseNetRegister(formatTemplateCsv());

  expect(columns.filter(({ field }) => !field)).toEqual([]);
});

it("reads the template's example row", () => {
  expect(listNetCodes(parseNetRegister(formatTemplateCsv()))).toEqual(['EXAMPLE-1']);
});
