import { listErrorCodes, parseColumn } from './registerFixture';

it.each([
  ['Material', 'N/A'],
  ['Site', '-'],
  ['Status', '?'],
  ['Depth', '#N/A'],
  ['Site', '#I/T'],
  ['Test interval', 'n/a'],
  ['Last test', 'Never'],
  ['Test result', 'not tested'],
])('under %j, reads %j as no value', (heading, cell) => {
  expect(parseColumn(heading, [cell]).nets).toStrictEqual([{ code: 'K-1' }]);
});

it.each([
  ['Status', 'In-Repair', { status: 'in_repair' }],
  ['Status', 'IN USE', { status: 'deployed' }],
  ['Location type', 'pen', { locationKind: 'cage' }],
  ['Archived', 'TRUE', { archived: true }],
  ['Tag UID', '04:a1:b2:c3', { tagUid: '04A1B2C3' }],
  ['Location', '#12', { locationName: '#12' }],
  ['Serial number', '4E12', { serialNumber: '4E12' }],
  ['Name', "'98 spare", { name: "'98 spare" }],
])('under %j, reads %j as %j', (heading, cell, expected) => {
  expect(parseColumn(heading, [cell]).nets).toMatchObject([expected]);
});

it.each([
  ['Name', 'text_too_long', ['x'.repeat(101)]],
  ['Site', 'text_too_long', ['x'.repeat(101)]],
  ['Name', 'invalid_text', ['Top\0']],
  ['Site', 'formula_error', ['#REF!']],
  ['Location', 'formula_error', ['#¿NOMBRE?']],
  ['Serial number', 'scientific_notation', ['2,02601E+11']],
  ['Status', 'unknown_status', ['Spare']],
  ['Location type', 'unknown_location_kind', ['Boat']],
  ['Archived', 'invalid_boolean', ['Soon']],
  ['Tag UID', 'invalid_tag_uid', ['4A1B2C3']],
  ['Tag UID', 'invalid_tag_uid', ['08A1B2C3']],
  ['Tag UID', 'duplicate_tag', ['04A1B2C3', '04:a1:b2:c3']],
])('under %j, reports %s (case %#)', (heading, expected, cells) => {
  expect(listErrorCodes(parseColumn(heading, cells))).toEqual([expected]);
});

it('lists each unknown status word once, with its number of rows', () => {
  const actual = parseColumn('Status', ['Spare', 'Clean', 'SPARE', '']);

  expect(actual.unknownStatuses).toEqual([{ keyword: 'spare', word: 'Spare', rowCount: 2 }]);
});

it('gives an unknown status word the status that was chosen for it', () => {
  const statusesByKeyword = new Map([['spare', 'storage' as const]]);

  expect(parseColumn('Status', ['Spare'], { statusesByKeyword }).nets[0]?.status).toBe('storage');
});
