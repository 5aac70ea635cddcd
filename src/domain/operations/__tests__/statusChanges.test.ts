import { createStatusChange, expectRuleError, NOW, RuleFixture, UNUSED_ID } from './RuleFixture';
import { TEST_IDS } from '../../../../tests/support/records';
import { zNetStatus, type NetStatus, type StatusAction } from '../../../generated/zod.gen';

const { cage, secondCage, warehouse, washingStation } = TEST_IDS;

describe.each<[StatusAction, NetStatus[], NetStatus, string | undefined]>([
  ['deploy', ['clean'], 'deployed', secondCage],
  ['recover', ['deployed'], 'dirty', washingStation],
  ['mark_dirty', ['in_repair'], 'dirty', undefined],
  ['move_to_storage', ['clean', 'dirty'], 'storage', warehouse],
  ['retrieve_clean', ['storage'], 'clean', undefined],
  ['retrieve_dirty', ['storage'], 'dirty', undefined],
])('%s', (action, fromStatuses, toStatus, toLocationId) => {
  const statusChange = createStatusChange(action, toLocationId);
  const otherStatuses = zNetStatus.options.filter((status) => !fromStatuses.includes(status));

  it.each(fromStatuses)(`changes a %s net to ${toStatus}`, (status) => {
    const farm = new RuleFixture({ status });

    farm.logEvent(statusChange);

    const locationId = toLocationId ?? cage;
    expect(farm.net).toMatchObject({ status: toStatus, statusChangedAt: NOW, locationId });
  });

  it.each(otherStatuses)('refuses a %s net', (status) => {
    expectRuleError(() => new RuleFixture({ status }).logEvent(statusChange), 'invalid_transition');
  });
});

describe('a status change', () => {
  it('records its author, and the status and location before and after', () => {
    const actual = new RuleFixture().logEvent(createStatusChange('deploy', secondCage), 'diver');

    expect(actual).toMatchObject({
      byMemberId: TEST_IDS.diver,
      fromStatus: 'clean',
      toStatus: 'deployed',
      fromLocationId: cage,
      toLocationId: secondCage,
    });
  });

  it('leaves the location alone when it names none', () => {
    const farm = new RuleFixture();

    farm.logEvent(createStatusChange('deploy'));

    expect(farm.net?.locationId).toBe(cage);
    expect(farm.net?.locationChangedAt).toBeUndefined();
  });

  it.each([
    ['deploy', 'cage_required', warehouse],
    ['deploy', 'cage_required', undefined],
    ['move_to_storage', 'warehouse_required', cage],
    ['move_to_storage', 'warehouse_required', undefined],
    ['deploy', 'location_not_found', UNUSED_ID],
  ] as const)('refuses %s with %s for toLocationId=%s', (action, expected, toLocationId) => {
    const farm = new RuleFixture({ locationId: washingStation });
    const statusChange = createStatusChange(action, toLocationId);

    expectRuleError(() => farm.logEvent(statusChange), expected, 'toLocationId');
  });
});
