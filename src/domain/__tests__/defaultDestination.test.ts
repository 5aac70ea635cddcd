import { createTestNet, createTestRecords, TEST_IDS } from '../../../tests/support/records';
import { findDefaultDestination } from '../defaultDestination';

const LOCATIONS = [...createTestRecords().locations.values()];

it.each([
  ['deploy', 'secondCage', 'Cage 2'],
  ['deploy', 'warehouse', undefined],
  ['recover', 'cage', 'Wash bay'],
  ['move_to_storage', 'cage', 'Store A'],
  ['retrieve_clean', 'warehouse', undefined],
] as const)('for %s at the %s, preselects %s', (action, locationKey, expected) => {
  const net = createTestNet({ locationId: TEST_IDS[locationKey] });

  expect(findDefaultDestination(net, action, LOCATIONS)?.name).toBe(expected);
});

it('never preselects a location at another site', () => {
  const net = createTestNet({ siteId: 'other-site', locationId: 'other-cage' });

  expect(findDefaultDestination(net, 'recover', LOCATIONS)).toBeUndefined();
});
