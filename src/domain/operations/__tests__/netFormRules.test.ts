import { expectRuleError, getJuneTimestamp, NOW, RuleFixture, UNUSED_ID } from './RuleFixture';
import { createTestNet, TEST_IDS } from '../../../../tests/support/records';
import type { NetCreatePayload, NetUpdatePayload } from '../../../generated/zod.gen';
import { getNetEvents } from '../../records/queries';

let farm: RuleFixture;
beforeEach(() => {
  farm = new RuleFixture({ name: 'Grower', meshMm: 22.5 });
});

function createNet(fields: Partial<NetCreatePayload> = {}) {
  const payload = { id: UNUSED_ID, code: 'N-002', locationId: TEST_IDS.washingStation, ...fields };
  farm.applyInput({ op: 'net.create', payload });
  return farm.records.nets.get(payload.id);
}

function updateNet(fields: Partial<NetUpdatePayload>): string {
  return farm.applyInput({ op: 'net.update', payload: { id: TEST_IDS.net, ...fields } });
}

describe('net.create', () => {
  it('needs only a code and a location', () => {
    expect(createNet()).toEqual({
      id: UNUSED_ID,
      orgId: TEST_IDS.organisation,
      code: 'N-002',
      status: 'clean',
      siteId: TEST_IDS.site,
      locationId: TEST_IDS.washingStation,
      testIntervalDays: 365,
      treatmentIntervalDays: 180,
      minimumStrengthKg: 0,
      archived: false,
      version: 1,
      createdAt: NOW,
      updatedAt: NOW,
    });
  });

  it.each([
    [{ id: TEST_IDS.net }, 'duplicate_id', 'id'],
    [{ code: ' n-001 ' }, 'duplicate_code', 'code'],
    [{ locationId: UNUSED_ID }, 'location_not_found', 'locationId'],
    [{ status: 'deployed' }, 'cage_required', 'locationId'],
    [{ status: 'storage' }, 'warehouse_required', 'locationId'],
  ] as const)('refuses %j with %s', (fields, errorCode, fieldName) => {
    expectRuleError(() => createNet(fields), errorCode, fieldName);
  });

  it("refuses an archived net's code", () => {
    farm = new RuleFixture({ archived: true });

    expectRuleError(() => createNet({ code: 'N-001' }), 'duplicate_code', 'code');
  });

  it('tells codes apart by their leading zeros', () => {
    expect(createNet({ code: 'N-01' })?.code).toBe('N-01');
  });

  it('takes the last dates from the work done before registration', () => {
    const [initialTestAt, initialTreatmentAt] = [getJuneTimestamp(1), getJuneTimestamp(2)];

    const actual = createNet({ initialTestAt, initialTreatmentAt });

    expect(actual).toMatchObject({
      lastTestAt: initialTestAt,
      lastTreatmentAt: initialTreatmentAt,
    });
  });

  it.each([
    [59, false],
    [60, true],
    [undefined, undefined],
  ])(
    'rates an initial result of %s against 60 kg as testPassed=%s',
    (initialTestResultKg, expected) => {
      const fields = { initialTestAt: NOW, initialTestResultKg, minimumStrengthKg: 60 };

      expect(createNet(fields)?.testPassed).toBe(expected);
    },
  );
});

describe('net.update', () => {
  it('changes only the given fields, and raises the version', () => {
    const expected = { ...farm.net, name: 'Smolt', version: 2, updatedAt: NOW };

    updateNet({ name: 'Smolt' });

    expect(farm.net).toEqual(expected);
  });

  it('stores a null interval, which means not required', () => {
    updateNet({ treatmentIntervalDays: null });

    expect(farm.net).toMatchObject({ testIntervalDays: 365, treatmentIntervalDays: null });
  });

  it("accepts the net's own code in another case", () => {
    updateNet({ code: 'n-001' });

    expect(farm.net?.code).toBe('n-001');
  });

  it("refuses another net's code", () => {
    farm = new RuleFixture({}, { nets: [createTestNet({ id: UNUSED_ID, code: 'Ø-1' })] });

    expectRuleError(() => updateNet({ code: 'ø-1' }), 'duplicate_code', 'code');
  });

  it('refuses an archived net', () => {
    farm = new RuleFixture({ archived: true });

    expectRuleError(() => updateNet({ name: 'Smolt' }), 'net_archived');
  });

  it("records a new location as a move with the operation's id", () => {
    const id = updateNet({ locationId: TEST_IDS.warehouse });

    expect(getNetEvents(farm.records, TEST_IDS.net)).toMatchObject([
      { id, type: 'move', fromLocationId: TEST_IDS.cage, toLocationId: TEST_IDS.warehouse },
    ]);
  });

  it('applies a move and other fields as one version', () => {
    const fields = { name: 'Smolt', locationId: TEST_IDS.warehouse };

    updateNet(fields);

    expect(farm.net).toMatchObject({ ...fields, version: 2 });
  });

  it('records no move for the current location', () => {
    updateNet({ locationId: TEST_IDS.cage });

    expect(getNetEvents(farm.records, TEST_IDS.net)).toEqual([]);
  });

  it('refuses to move a deployed net', () => {
    farm = new RuleFixture({ status: 'deployed' });
    const locationId = TEST_IDS.secondCage;

    expectRuleError(() => updateNet({ locationId }), 'net_deployed', 'locationId');
  });

  it.each([
    [9, 80],
    [11, 70],
  ])('takes the later of a test on day 10 and an initial test on day %i', (day, expected) => {
    farm.logTest(80, getJuneTimestamp(10));

    updateNet({ initialTestAt: getJuneTimestamp(day), initialTestResultKg: 70 });

    expect(farm.net?.testResultKg).toBe(expected);
  });

  it('rates the initial result against a new minimum', () => {
    updateNet({ initialTestAt: NOW, initialTestResultKg: 50 });

    updateNet({ minimumStrengthKg: 60 });

    expect(farm.net?.testPassed).toBe(false);
  });
});
