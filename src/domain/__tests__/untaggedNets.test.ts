import { createTestNet } from '../../../tests/support/records';
import { listUntaggedNets } from '../untaggedNets';

const NETS = [
  createTestNet({ id: 'a', locationId: 'store' }),
  createTestNet({ id: 'b', locationId: 'cage' }),
  createTestNet({ id: 'c', locationId: 'store', tagUid: '04A1B2C3' }),
  createTestNet({ id: 'd', locationId: 'store' }),
];

function listUntaggedIds(firstNetId?: string): string[] {
  return listUntaggedNets(NETS, firstNetId).map(({ id }) => id);
}

it('lists the untagged nets of one location before those of the next', () => {
  expect(listUntaggedIds()).toEqual(['a', 'd', 'b']);
});

it('wraps round to the nets before the first one', () => {
  expect(listUntaggedIds('b')).toEqual(['b', 'a', 'd']);
});

it('starts after a first net that has a tag', () => {
  expect(listUntaggedIds('c')).toEqual(['d', 'b', 'a']);
});
