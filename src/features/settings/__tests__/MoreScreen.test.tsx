import { screen } from '@testing-library/react-native';

import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import { openFromMore, openTab } from '../../../../tests/support/userActions';
import type { Role } from '../../../generated/zod.gen';

const COMMON_AREAS = ['Activity log', 'Time clock', 'Inventory', 'Settings'];
const MANAGER_AREAS = ['Reports', 'Tag nets', 'People', 'Sites & locations'];
const ALL_AREAS = [...COMMON_AREAS, 'Scan many', 'Stock-take', ...MANAGER_AREAS];

const createFarm = setUpFarmFactory(startMemoryServer);

it.each<[Role, string[]]>([
  ['diver', COMMON_AREAS],
  ['workshop', [...COMMON_AREAS, 'Scan many']],
  ['logistics', [...COMMON_AREAS, 'Scan many', 'Stock-take']],
  ['manager', ALL_AREAS],
])('lists the areas of the role %s', async (role, expected) => {
  await renderAppAs(await createFarm(), role);

  await openTab('More');

  await screen.findByRole('heading', { name: 'More' });
  expect(ALL_AREAS.filter((title) => screen.queryByText(title))).toEqual(expected);
});

it.each(ALL_AREAS)('opens %s', async (title) => {
  await renderAppAs(await createFarm(), 'manager');

  await openFromMore(title);

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});
