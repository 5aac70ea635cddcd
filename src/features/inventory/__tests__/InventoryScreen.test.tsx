import { screen } from '@testing-library/react-native';

import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import { createTaggedNet } from '../../../../tests/support/taggedNets';
import { openFromMore, pressButton } from '../../../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);

/** Cage 1 has N-001 (deployed), N-002 (clean) and an archived net. Store A has N-003 (clean). */
async function openInventoryAsDiver() {
  const farm = await createFarm();
  await createTaggedNet(farm, 1, { status: 'deployed' });
  await createTaggedNet(farm, 2);
  await createTaggedNet(farm, 3, { locationId: farm.locationIds.warehouse });
  const { id } = await createTaggedNet(farm, 4);
  await farm.sendOperations('manager', [{ op: 'net.archive', payload: { id } }]);
  await renderAppAs(farm, 'diver');
  await openFromMore('Inventory');
  await screen.findByText('3 nets at 1 site');
}

it.each([
  ['Frøya, 3 nets', ['N-001', 'N-002', 'N-003']],
  ['Clean 2 at Frøya', ['N-002', 'N-003']],
  ['Cage 1, 2 nets', ['N-001', 'N-002']],
  ['Clean 1 at Cage 1', ['N-002']],
])('opens the Net list from "%s" with %j', async (name, expectedCodes) => {
  await openInventoryAsDiver();

  await pressButton(name);

  expect(await screen.findAllByText(/^N-\d+$/)).toHaveLength(expectedCodes.length);
  for (const code of expectedCodes) expect(screen.getByText(code)).toBeOnTheScreen();
});

it('returns to Inventory from the Net list', async () => {
  await openInventoryAsDiver();
  await pressButton('Cage 1, 2 nets');
  await screen.findByText('N-001');

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Inventory' })).toBeOnTheScreen();
});

it('lists a location that has no nets', async () => {
  await openInventoryAsDiver();

  expect(await screen.findByRole('button', { name: 'Wash bay, No nets' })).toBeOnTheScreen();
});

it('offers a diver no stock-take', async () => {
  await openInventoryAsDiver();

  expect(screen.queryByRole('button', { name: 'Start a stock-take' })).toBeNull();
});
