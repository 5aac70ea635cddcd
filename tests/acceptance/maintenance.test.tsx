import { screen } from '@testing-library/react-native';

import { findStoredEvent, openDefaultNet, startEvent } from '../support/eventActions';
import { setUpFarmFactory } from '../support/farmFixture';
import { renderAppAs } from '../support/renderApp';
import { startGoServer } from '../support/servers';
import { openTab, pressButton, typeText } from '../support/userActions';

const createFarm = setUpFarmFactory(startGoServer);

it("check 5: workshop staff's wash sets a dirty net to clean, and Home's counts follow", async () => {
  const farm = await createFarm();
  const net = await farm.createNet({ status: 'dirty' });
  await renderAppAs(farm, 'workshop');
  await screen.findByRole('button', { name: 'Dirty, 1 net' });
  await openDefaultNet();
  await startEvent('Wash');

  await pressButton('Save');

  await screen.findByRole('tab', { name: 'Timeline' });
  expect(screen.getByText('Clean')).toBeOnTheScreen();
  await pressButton('Back');
  await openTab('Home');
  expect(await screen.findByRole('button', { name: 'Clean, 1 net' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Dirty, 0 nets' })).toBeOnTheScreen();
  await findStoredEvent(farm, 'wash');
  expect((await farm.pullRecords()).nets.get(net.id)?.status).toBe('clean');
});

it('refuses to deploy a net that failed its test and was then washed', async () => {
  const farm = await createFarm();
  await farm.createNet({ minimumStrengthKg: 60 });
  await renderAppAs(farm, 'workshop');
  await openDefaultNet();
  await startEvent('Strength test');
  await typeText('Breaking strength', '45,5');
  await pressButton('Save');
  await pressButton('Save failed test');
  await startEvent('Wash');
  await pressButton('Save');
  await findStoredEvent(farm, 'wash');
  await screen.unmountAsync();
  await renderAppAs(farm, 'diver');
  await openDefaultNet();

  await pressButton('Deploy');

  expect(await screen.findByText('N-001 cannot be deployed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
});
