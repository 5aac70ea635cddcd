import { expectRuleError, getJuneTimestamp, NOW, RuleFixture, UNUSED_ID } from './RuleFixture';
import { TEST_IDS } from '../../../../tests/support/records';

const WASH = { type: 'wash' } as const;
const TREATMENT = { type: 'treatment', chemical: 'Wax coating' } as const;
const MOVE = { type: 'move', toLocationId: TEST_IDS.washingStation } as const;

describe.each(['clean', 'dirty', 'in_repair', 'storage'] as const)('work on a %s net', (status) => {
  it.each([
    [WASH, 'clean'],
    [{ type: 'repair' }, 'in_repair'],
    [{ type: 'repair', repairFinished: true }, 'clean'],
  ] as const)('%j sets it to %s', (input, expected) => {
    const farm = new RuleFixture({ status });

    farm.logEvent(input);

    expect(farm.net?.status).toBe(expected);
  });
});

describe('work on a deployed net', () => {
  it.each([WASH, { type: 'repair' } as const, MOVE])('refuses a $type', (input) => {
    expectRuleError(() => new RuleFixture({ status: 'deployed' }).logEvent(input), 'net_deployed');
  });

  it('records a treatment and keeps the status', () => {
    const farm = new RuleFixture({ status: 'deployed' });

    farm.logEvent(TREATMENT);

    expect(farm.net).toMatchObject({ status: 'deployed', lastTreatmentAt: NOW });
  });

  it.each(['inspection', 'scan'] as const)('leaves the net unchanged after a %s', (type) => {
    const farm = new RuleFixture({ status: 'deployed' });
    const expected = farm.net;

    farm.logEvent({ type });

    expect(farm.net).toBe(expected);
  });
});

describe('a move', () => {
  it("takes the net to the destination's site", () => {
    const location = { id: UNUSED_ID, siteId: UNUSED_ID, name: 'Cage 9', kind: 'cage' } as const;
    const farm = new RuleFixture({}, { locations: [location] });

    farm.logEvent({ type: 'move', toLocationId: location.id });

    const expected = { locationId: location.id, siteId: location.siteId, locationChangedAt: NOW };
    expect(farm.net).toMatchObject(expected);
  });

  it('takes a stored net only to a warehouse', () => {
    const farm = new RuleFixture({ status: 'storage', locationId: TEST_IDS.warehouse });

    expectRuleError(() => farm.logEvent(MOVE), 'warehouse_required', 'toLocationId');
  });

  it('refuses a deleted destination', () => {
    const farm = new RuleFixture();
    farm.applyInput({ op: 'location.delete', payload: { id: MOVE.toLocationId } });

    expectRuleError(() => farm.logEvent(MOVE), 'location_not_found', 'toLocationId');
  });
});

describe('any event', () => {
  it('keeps its own time beside the time of arrival', () => {
    const at = getJuneTimestamp(3);

    expect(new RuleFixture().logEvent({ ...WASH, at })).toMatchObject({ at, receivedAt: NOW });
  });

  it('is clamped to now when it is dated in the future', () => {
    expect(new RuleFixture().logEvent({ ...WASH, at: '2099-01-01T00:00:00Z' }).at).toBe(NOW);
  });

  it('is refused for an unknown net', () => {
    const input = { ...WASH, netId: UNUSED_ID };

    expectRuleError(() => new RuleFixture().logEvent(input), 'net_not_found', 'netId');
  });

  it("is refused with an earlier event's id", () => {
    const farm = new RuleFixture();
    const { id } = farm.logEvent(WASH);

    expectRuleError(() => farm.logEvent({ ...TREATMENT, id }), 'duplicate_id', 'id');
  });
});

describe('an archived net', () => {
  it('refuses work', () => {
    expectRuleError(() => new RuleFixture({ archived: true }).logEvent(WASH), 'net_archived');
  });

  it('can be scanned', () => {
    expect(new RuleFixture({ archived: true }).logEvent({ type: 'scan' }).type).toBe('scan');
  });
});
