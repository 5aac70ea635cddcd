import fc from 'fast-check';
import Papa from 'papaparse';

import {
  createTestMember,
  createTestNet,
  createTestRecords,
  TEST_IDS,
} from '../../../../tests/support/records';
import { zLocationKind, zNetStatus, type Net } from '../../../generated/zod.gen';
import { importRegister } from '../../import/__tests__/importFixture';
import { getLocalNoon } from '../../import/__tests__/registerFixture';
import { EMPTY_RECORDS, type FarmRecords } from '../../records/farmRecords';
import { mergeRecords } from '../../records/RecordsBuilder';
import { isLocationKindAllowed } from '../../transitions';
import { formatNetsCsv } from '../formatNetsCsv';

const RUN_PARAMETERS = { seed: 20_270_108, numRuns: 200 };
const EMPTY_ORGANISATION = mergeRecords(EMPTY_RECORDS, { members: [createTestMember()] });
const ESCAPED_TEXTS = ['n/a', "'None", '-', '#REF!', '1.5E+11', '=1+1', "'=A1", '="7"'];
const SPECIAL_TEXTS = [...ESCAPED_TEXTS, '007', 'Total', 'Code', 'mm'];
const CHARACTERS = Array.from('aZ09 ,;|\t\n"\'=+-@.øÀ网🐟');

function generateText() {
  const randomText = fc.string({ unit: fc.constantFrom(...CHARACTERS), maxLength: 15 });
  return fc
    .oneof(fc.constantFrom(...SPECIAL_TEXTS), randomText)
    .map((text) => text.trim())
    .filter((text) => text !== '');
}

function generateOptional<Value>(arbitrary: fc.Arbitrary<Value>) {
  return fc.option(arbitrary, { nil: undefined, freq: 2 });
}

/** Has up to three decimals, as in 1.234, which a reader can take for 1234. */
function generateNumber(max: number) {
  return fc.integer({ min: 100, max: max * 1000 }).map((thousandths) => thousandths / 1000);
}

function generateDate() {
  return fc
    .date({ min: new Date('1971-01-01'), max: new Date('2026-12-30'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10));
}

function generateNetFields() {
  const intervalDays = fc.option(fc.integer({ min: 1, max: 3650 }));
  return fc.record({
    code: generateText(),
    name: generateOptional(generateText()),
    status: fc.constantFrom(...zNetStatus.options),
    material: generateOptional(generateText()),
    meshMm: generateOptional(generateNumber(1000)),
    circumferenceM: generateOptional(generateNumber(2000)),
    depthM: generateOptional(generateNumber(500)),
    minimumStrengthKg: fc.oneof(fc.constant(0), generateNumber(100_000)),
    lastTestAt: generateOptional(generateDate().map(getLocalNoon)),
    testResultKg: generateOptional(generateNumber(100_000)),
    testIntervalDays: intervalDays,
    lastTreatmentAt: generateOptional(generateDate().map(getLocalNoon)),
    treatmentIntervalDays: intervalDays,
    manufacturer: generateOptional(generateText()),
    supplier: generateOptional(generateText()),
    serialNumber: generateOptional(generateText()),
    purchaseDate: generateOptional(generateDate()),
    tagUid: generateOptional(fc.stringMatching(/^04[0-9A-F]{10}$/)),
    archived: fc.boolean(),
    note: generateOptional(generateText()),
  });
}

/** An organisation whose nets each have a site and a location of their own. */
function generateRecords() {
  const entry = fc
    .record({
      net: generateNetFields(),
      siteName: generateText(),
      name: generateText(),
      kind: fc.constantFrom(...zLocationKind.options),
    })
    .filter(({ net, kind }) => isLocationKindAllowed(net.status, kind))
    .filter(({ net }) => !(net.archived && net.status === 'deployed'));
  const entries = fc.uniqueArray(entry, {
    minLength: 1,
    maxLength: 5,
    comparator: (left, right) =>
      left.net.code === right.net.code || left.siteName === right.siteName,
  });
  return entries.map((list) =>
    list.reduce((records, { net, siteName, name, kind }, index) => {
      const id = `0${index}`;
      const tagUid = net.tagUid && net.tagUid + id;
      return mergeRecords(records, {
        sites: [{ id, orgId: TEST_IDS.organisation, name: siteName }],
        locations: [{ id, siteId: id, name, kind }],
        nets: [createTestNet({ ...net, id, tagUid, siteId: id, locationId: id })],
      });
    }, EMPTY_ORGANISATION),
  );
}

/** The fields that an import assigns or derives. */
const UNCOMPARED_FIELDS = new Set<string>([
  'id',
  'siteId',
  'locationId',
  'version',
  'createdAt',
  'updatedAt',
  'initialTestAt',
  'initialTestResultKg',
  'initialTreatmentAt',
  'testPassed',
] satisfies (keyof Net)[]);

function listComparableNets(records: FarmRecords) {
  return [...records.nets.values()].map((net) => ({
    ...Object.fromEntries(Object.entries(net).filter(([name]) => !UNCOMPARED_FIELDS.has(name))),
    siteName: records.sites.get(net.siteId)?.name,
    locationName: records.locations.get(net.locationId)?.name,
    locationKind: records.locations.get(net.locationId)?.kind,
  }));
}

function exportNets(records: FarmRecords): string {
  return formatNetsCsv([...records.nets.values()], records);
}

it('imports into an empty organisation unchanged', () => {
  const property = fc.property(generateRecords(), (expected) => {
    const actual = importRegister(exportNets(expected), EMPTY_ORGANISATION);

    expect(listComparableNets(actual)).toEqual(listComparableNets(expected));
  });

  fc.assert(property, RUN_PARAMETERS);
});

it('changes nothing when imported into its own organisation', () => {
  const property = fc.property(generateRecords(), (expected) => {
    expect(importRegister(exportNets(expected), expected)).toEqual(expected);
  });

  fc.assert(property, RUN_PARAMETERS);
});

it('has no cell that starts a formula', () => {
  const property = fc.property(generateRecords(), (records) => {
    const cells = Papa.parse<string[]>(exportNets(records), { delimiter: ',' }).data.flat();

    expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
  });

  fc.assert(property, RUN_PARAMETERS);
});

it("writes values in the users' words", () => {
  const net = createTestNet({ status: 'in_repair', treatmentIntervalDays: null });

  const actual = Papa.parse(formatNetsCsv([net], createTestRecords()), { header: true }).data;

  expect(actual).toMatchObject([
    {
      Status: 'In repair',
      Site: 'Frøya',
      'Location type': 'Cage',
      'Treatment interval (days)': 'Not required',
    },
  ]);
});
