import { createTestEvent, createTestRecords, TEST_IDS } from '../../../tests/support/records';
import type { NetEvent, StatusAction } from '../../generated/zod.gen';
import { describeEvent } from '../describeEvent';

const { locations } = createTestRecords();

it.each<[StatusAction, string, string | undefined]>([
  ['deploy', 'Deployed to Cage 1', TEST_IDS.cage],
  ['recover', 'Recovered to Wash bay', TEST_IDS.washingStation],
  ['recover', 'Recovered', undefined],
  ['move_to_storage', 'Stored in Store A', TEST_IDS.warehouse],
  ['mark_dirty', 'Marked dirty', undefined],
  ['retrieve_clean', 'Taken out of storage, clean', undefined],
  ['retrieve_dirty', 'Taken out of storage, dirty', undefined],
])('describes %s as "%s"', (statusAction, expected, toLocationId) => {
  const event = createTestEvent({ type: 'status_change', statusAction, toLocationId });

  expect(describeEvent(event, locations)).toBe(expected);
});

it.each<[string, Partial<NetEvent>]>([
  ['Moved to Store A', { type: 'move', toLocationId: TEST_IDS.warehouse }],
  ['Treated with Netwax', { type: 'treatment', chemical: 'Netwax' }],
  ['Repair started', { type: 'repair' }],
  ['Repair finished', { type: 'repair', repairFinished: true }],
  [
    'Tested at 45.5 kg · Failed',
    { type: 'strength_test', breakingStrengthKg: 45.5, passed: false },
  ],
])('describes logged work as "%s"', (expected, fields) => {
  expect(describeEvent(createTestEvent(fields), locations)).toBe(expected);
});
