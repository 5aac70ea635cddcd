import { fireEvent, screen } from '@testing-library/react-native';

import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { openNetListAs, pickOption } from '../../../../tests/support/netActions';
import { startMemoryServer } from '../../../../tests/support/servers';
import { pressButton } from '../../../../tests/support/userActions';
import type { Role } from '../../../generated/zod.gen';

const createFarm = setUpFarmFactory(startMemoryServer);

async function openListWithNets(role: Role) {
  const farm = await createFarm();
  await farm.createNet({ code: 'N-1', status: 'dirty' });
  await farm.createNet({ code: 'N-2', status: 'dirty' });
  await farm.createNet({ code: 'N-3' });
  await openNetListAs(farm, role);
  await screen.findByRole('button', { name: /^N-1,/ });
}

async function toggleNet(code: string) {
  fireEvent.press(await screen.findByRole('checkbox', { name: new RegExp(`^${code},`) }));
}

it('starts a selection with the net that is long pressed', async () => {
  await openListWithNets('workshop');

  fireEvent(screen.getByRole('button', { name: /^N-2,/ }), 'longPress');

  expect(await screen.findByRole('checkbox', { checked: true })).toHaveAccessibleName(/^N-2,/);
});

it('deselects a net on a second tap', async () => {
  await openListWithNets('workshop');
  await pressButton('Select');
  await toggleNet('N-1');

  await toggleNet('N-1');

  expect(await screen.findByRole('heading', { name: '0 selected' })).toBeOnTheScreen();
});

it('selects all of the filtered list, and continues with those nets', async () => {
  await openListWithNets('workshop');
  await pickOption('Status', 'Dirty');
  await pressButton('Select');

  await pressButton('Select all');
  await pressButton('Choose action');
  await pressButton('Wash');

  expect(await screen.findByRole('button', { name: 'Wash 2 nets' })).toBeOnTheScreen();
});

it('deselects only the filtered list', async () => {
  await openListWithNets('workshop');
  await pressButton('Select');
  await pressButton('Select all');
  await pickOption('Status', 'Dirty');

  await pressButton('Deselect all');

  expect(await screen.findByRole('heading', { name: '1 selected' })).toBeOnTheScreen();
});

it('clears a cancelled selection', async () => {
  await openListWithNets('workshop');
  await pressButton('Select');
  await toggleNet('N-1');

  await pressButton('Cancel selection');
  await pressButton('Select');

  expect(await screen.findByRole('button', { name: 'Choose action' })).toBeDisabled();
});

it('ends the selection once the bulk action is done', async () => {
  await openListWithNets('workshop');
  await pressButton('Select');
  await toggleNet('N-1');
  await pressButton('Choose action');

  await pressButton('Wash');
  await pressButton('Wash 1 net');

  expect(await screen.findByRole('button', { name: 'Select' })).toBeOnTheScreen();
});

it('offers no selection to a diver', async () => {
  await openListWithNets('diver');

  expect(screen.queryByRole('button', { name: 'Select' })).toBeNull();
});
