import { createTestNet, createTestRecords, TEST_IDS } from '../../../../tests/support/records';
import { getLocationKey } from '../locationIndex';
import { parseNetRegister } from '../parseNetRegister';
import { planImport } from '../planImport';
import { listErrorCodes } from './registerFixture';

const RECORDS = createTestRecords({
  nets: [createTestNet({ code: 'N-001', tagUid: '04A1B2C3', archived: true })],
});

function planRows(rows: string[], options?: Parameters<typeof planImport>[2], records = RECORDS) {
  const header = 'Code,Status,Site,Location,Location type,Tag UID,Archived';
  return planImport(parseNetRegister([header, ...rows].join('\n')), records, options);
}

it('skips a code that exists, in any case and even when archived', () => {
  expect(planRows(['n-001,Clean,Værøy,Shed'])).toMatchObject({
    nets: [],
    newSiteNames: [],
    existingRows: [{ rowNumber: 2 }],
  });
});

it('uses an existing site and location whatever their case and spacing', () => {
  expect(planRows(['K-1,Clean,FRØYA,store  a'])).toMatchObject({
    nets: [{ location: { name: 'Store A', siteName: 'Frøya' } }],
    newSiteNames: [],
    newLocations: [],
  });
});

it('plans one new site for spellings that differ in case', () => {
  const actual = planRows(['K-1,Clean,Værøy,Shed', 'K-2,Clean,VÆRØY,Pen 1']);

  expect(actual.newSiteNames).toEqual(['Værøy']);
});

it('plans a new location when its name exists only at another site', () => {
  expect(planRows(['K-1,Clean,Værøy,Store A']).newLocations).toHaveLength(1);
});

it('does not use a deleted location', () => {
  const location = { id: TEST_IDS.cage, siteId: TEST_IDS.site, name: 'Cage 1', deleted: true };
  const records = createTestRecords({ locations: [{ ...location, kind: 'cage' }] });

  expect(planRows(['K-1,Clean,Frøya,Cage 1'], {}, records).newLocations).toHaveLength(1);
});

describe("a new location's kind", () => {
  it.each([
    ['Pen 7', 'Clean', 'cage'],
    ['B12', 'Clean', 'cage'],
    ['North mooring', 'Deployed', 'cage'],
    ['Washing drum', 'Dirty', 'washing_station'],
    ['Cage net store', 'Clean', 'warehouse'],
    ['B12', 'Storage', 'warehouse'],
    ['Open quay', 'Clean', 'warehouse'],
  ])('for %j with a net in status %s is %s', (name, status, expected) => {
    expect(planRows([`K-1,${status},Frøya,${name}`]).newLocations[0]?.kind).toBe(expected);
  });

  it('is the one that the file states', () => {
    expect(planRows(['K-1,Clean,Frøya,Pen 7,Warehouse']).newLocations[0]?.kind).toBe('warehouse');
  });

  it("is the manager's choice above all", () => {
    const kindsByLocationKey = new Map([[getLocationKey('Frøya', 'Shed'), 'cage' as const]]);

    const actual = planRows(['K-1,Clean,Frøya,Shed,Warehouse'], { kindsByLocationKey });

    expect(actual.newLocations[0]?.kind).toBe('cage');
  });

  it('can still be changed when it makes every row there an error', () => {
    expect(planRows(['K-1,Deployed,Frøya,Shed']).newLocations).toMatchObject([{ netCount: 0 }]);
  });
});

it.each([
  ['K-1,Deployed,Frøya,Store A', 'cage_required'],
  ['K-1,Storage,Frøya,Cage 1', 'warehouse_required'],
  ['K-1,Clean,Frøya,Cage 1,,04A1B2C3', 'duplicate_tag'],
  ['K-1,Deployed,Frøya,Cage 1,,,Yes', 'archived_while_deployed'],
  ['K-1,,Frøya,Cage 1', 'missing_value'],
  ['K-1,Clean,,Cage 1', 'missing_value'],
  ['K-1,Clean,Frøya,', 'missing_value'],
])('refuses the row %j with %s', (row, expected) => {
  expect(listErrorCodes(planRows([row]))).toEqual([expected]);
});

describe('defaults', () => {
  const defaults = {
    status: 'dirty',
    siteName: 'Frøya',
    locationName: 'Store A',
    cageName: 'Cage 2',
  } as const;

  it('fill only the values that a row lacks', () => {
    expect(planRows(['K-1', 'K-2,Clean,Værøy,Shed'], { defaults }).nets).toMatchObject([
      { status: 'dirty', location: { siteName: 'Frøya', name: 'Store A' } },
      { status: 'clean', location: { siteName: 'Værøy', name: 'Shed' } },
    ]);
  });

  it('put a deployed net at the default cage', () => {
    expect(planRows(['K-1,Deployed'], { defaults }).nets[0]?.location.name).toBe('Cage 2');
  });

  it('can derive the status from the location', () => {
    const rows = ['K-1,,Frøya,Cage 1', 'K-2,,Frøya,Store A', 'K-3,,Frøya,Wash bay'];

    const actual = planRows(rows, { defaults: { status: 'by_location' } });

    expect(actual.nets.map(({ status }) => status)).toEqual(['deployed', 'storage', 'dirty']);
  });
});
