import { randomUUID } from 'node:crypto';

import { createTestNet, createTestRecords, TEST_IDS } from '../../../tests/support/records';
import { zNetStatus, type Net, type NetStatus, type Role } from '../../generated/zod.gen';
import {
  createBulkDraft,
  findDefaultWarehouse,
  listBulkActions,
  planBulkAction,
  type BulkAction,
  type BulkRequest,
} from '../bulkActions';
import { buildOperations } from '../operations/drafts';
import { RuleError } from '../operations/RuleError';

const { locations } = createTestRecords();

const NETS_IN_EVERY_STATE = zNetStatus.options.flatMap((status) =>
  [false, true].map((archived) => createTestNet({ status, archived })),
);

function isAcceptedByRules(net: Net, request: BulkRequest): boolean {
  const context = { memberId: TEST_IDS.manager, now: net.updatedAt, createId: randomUUID };
  const records = createTestRecords({ nets: [net] });
  try {
    buildOperations(records, [createBulkDraft(net.id, request)], context);
    return true;
  } catch (error) {
    if (error instanceof RuleError) return false;
    throw error;
  }
}

it.each<[Role, BulkAction[]]>([
  ['manager', ['move', 'store', 'take_out', 'wash']],
  ['logistics', ['move', 'store', 'take_out']],
  ['workshop', ['wash']],
  ['diver', []],
])('offers the %s role %j', (role, expected) => {
  expect(listBulkActions(role)).toEqual(expected);
});

describe('planBulkAction', () => {
  it.each<[string, BulkRequest]>([
    ['a move to a cage', { action: 'move', toLocationId: TEST_IDS.secondCage }],
    ['a move to a warehouse', { action: 'move', toLocationId: TEST_IDS.warehouse }],
    ['storing', { action: 'store', toLocationId: TEST_IDS.warehouse }],
    ['taking out clean', { action: 'take_out', toStatus: 'clean' }],
    ['taking out dirty', { action: 'take_out', toStatus: 'dirty' }],
  ])('agrees with the operation rules on %s', (_name, request) => {
    const destination = 'toLocationId' in request ? locations.get(request.toLocationId) : undefined;
    const expected = NETS_IN_EVERY_STATE.filter((net) => isAcceptedByRules(net, request));

    const actual = planBulkAction(NETS_IN_EVERY_STATE, request.action, destination);

    expect(actual.eligibleNets).toEqual(expected);
  });

  it('washes only dirty nets', () => {
    const actual = planBulkAction(NETS_IN_EVERY_STATE, 'wash');

    expect(actual.eligibleNets).toEqual([createTestNet({ status: 'dirty' })]);
  });

  it.each<[BulkAction, NetStatus, string]>([
    ['store', 'deployed', 'Deployed. Recover first.'],
    ['store', 'storage', 'Already in storage. Use Move to change warehouse.'],
    ['take_out', 'clean', 'Not in storage.'],
    ['wash', 'in_repair', 'In repair. Finish the repair first.'],
    ['wash', 'storage', 'In storage. Take out first.'],
    ['wash', 'clean', 'Already clean.'],
    ['move', 'storage', 'In storage. Take out first, or move to a warehouse.'],
  ])('gives the reason why %s excludes the status %s', (action, status, expected) => {
    const net = createTestNet({ status });

    const actual = planBulkAction([net], action, locations.get(TEST_IDS.washingStation));

    expect([...actual.excludedNetsByReason]).toEqual([[expected, [net]]]);
  });

  it('does not move a net to where it already is', () => {
    const net = createTestNet();

    const actual = planBulkAction([net], 'move', locations.get(net.locationId));

    expect([...actual.excludedNetsByReason]).toEqual([['Already at Cage 1.', [net]]]);
  });
});

describe('findDefaultWarehouse', () => {
  it("returns the warehouse of the nets' site", () => {
    const actual = findDefaultWarehouse([createTestNet()], [...locations.values()]);

    expect(actual?.id).toBe(TEST_IDS.warehouse);
  });

  it('returns nothing for nets from two sites', () => {
    const nets = [createTestNet(), createTestNet({ siteId: randomUUID() })];

    expect(findDefaultWarehouse(nets, [...locations.values()])).toBeUndefined();
  });
});
