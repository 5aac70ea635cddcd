import { createTestNet } from '../../../../tests/support/records';
import { isEarlierDateRequired, listBackdatedOnlyTypes } from '../backdating';

const DEPLOYED_AT = '2026-06-01T10:00:00Z';
const deployedNet = createTestNet({ status: 'deployed', statusChangedAt: DEPLOYED_AT });

it('offers workshop staff an earlier wash or repair of a deployed net', () => {
  expect(listBackdatedOnlyTypes(deployedNet, 'workshop')).toEqual(['wash', 'repair']);
});

it('offers a diver no earlier work', () => {
  expect(listBackdatedOnlyTypes(deployedNet, 'diver')).toEqual([]);
});

it('offers no earlier work on a net that was registered as deployed', () => {
  expect(listBackdatedOnlyTypes(createTestNet({ status: 'deployed' }), 'workshop')).toEqual([]);
});

it.each([
  [undefined, true],
  [DEPLOYED_AT, true],
  ['2026-06-01T09:59:59.999Z', false],
])('for a wash of a deployed net with at=%s, isEarlierDateRequired is %s', (at, expected) => {
  expect(isEarlierDateRequired(deployedNet, 'wash', at)).toBe(expected);
});
