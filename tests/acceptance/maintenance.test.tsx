import { screen } from '@testing-library/react-native';

import { startEvent, submitStrengthTest, waitForServerEvent } from '../support/eventActions';
import { setUpFarmFactory } from '../support/farmFixture';
import { createProfileOpener, openNetProfileAs, waitForServerNet } from '../support/netActions';
import { startGoServer } from '../support/servers';
import { openTab, pressButton } from '../support/userActions';

const createFarm = setUpFarmFactory(startGoServer);
const openProfile = createProfileOpener(createFarm);

async function logWashOfDirtyNet() {
  const { farm } = await openProfile('workshop', { status: 'dirty' });
  await startEvent('Wash');
  await pressButton('Save');
  await screen.findByRole('tab', { name: 'Timeline' });
  return farm;
}

it("check 5: workshop staff's wash sets a dirty net to clean", async () => {
  const farm = await logWashOfDirtyNet();

  expect(await waitForServerNet(farm, 2)).toMatchObject({ status: 'clean' });
  expect(screen.getByText('Clean')).toBeOnTheScreen();
});

it("check 5: Home's counts follow the wash", async () => {
  await logWashOfDirtyNet();

  await pressButton('Back');
  await openTab('Home');

  expect(await screen.findByRole('button', { name: 'Clean, 1 net' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Dirty, 0 nets' })).toBeOnTheScreen();
});

it('refuses to deploy a net that failed its test and was then washed', async () => {
  const { farm } = await openProfile('workshop', { minimumStrengthKg: 60 });
  await submitStrengthTest('45,5');
  await pressButton('Save failed test');
  await startEvent('Wash');
  await pressButton('Save');
  await waitForServerEvent(farm, 'wash');
  await screen.unmountAsync();
  await openNetProfileAs(farm, 'diver');

  await pressButton('Deploy');

  expect(await screen.findByText('N-001 cannot be deployed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
});
