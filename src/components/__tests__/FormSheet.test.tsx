import { screen } from '@testing-library/react-native';

import { setUpFarmFactory } from '../../../tests/support/farmFixture';
import { renderAppAs } from '../../../tests/support/renderApp';
import { startMemoryServer } from '../../../tests/support/servers';
import { openFromMore, pressButton, typeText } from '../../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);

async function cancelEditedSheet(): Promise<void> {
  await renderAppAs(await createFarm(), 'manager');
  await openFromMore('People');
  await pressButton('Invite someone');
  await typeText('Email', 'nora@example.no');
  await pressButton('Cancel');
}

it('keeps the input after Keep editing', async () => {
  await cancelEditedSheet();

  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('nora@example.no');
});

it('closes after Discard', async () => {
  await cancelEditedSheet();

  await pressButton('Discard');

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});
