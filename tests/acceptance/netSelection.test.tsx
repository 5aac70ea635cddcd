import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { setUpFarmFactory } from '../support/farmFixture';
import { openNetListAs } from '../support/netActions';
import { startMemoryServer } from '../support/servers';
import { pressButton } from '../support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);

it('stays on the Net list when a selection is cancelled, with Back on Android', async () => {
  const farm = await createFarm();
  await farm.createNet();
  await openNetListAs(farm, 'workshop');
  await pressButton('Select');

  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else await pressButton('Cancel selection');

  expect(await screen.findByRole('heading', { name: 'Nets' })).toBeOnTheScreen();
});
