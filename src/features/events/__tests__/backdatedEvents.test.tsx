import { screen } from '@testing-library/react-native';

import { waitForServerEvent } from '../../../../tests/support/eventActions';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { openNetProfileAs } from '../../../../tests/support/netActions';
import { startMemoryServer } from '../../../../tests/support/servers';
import {
  chooseOption,
  pickDateOrTime,
  pressButton,
  typeText,
} from '../../../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);
const DEPLOYED_AT = new Date(2025, 2, 15, 12);

async function openFormForDeployedNet() {
  const farm = await createFarm();
  const { id: netId } = await farm.createNet();
  await farm.createEvent('diver', {
    netId,
    type: 'status_change',
    statusAction: 'deploy',
    at: DEPLOYED_AT.toISOString(),
  });
  await openNetProfileAs(farm, 'workshop');
  await pressButton('Log event');
  return farm;
}

async function chooseEarlierWash() {
  await pressButton('Log an earlier wash or repair');
  await chooseOption('Wash');
}

it('saves a wash that is dated before the net was deployed', async () => {
  const farm = await openFormForDeployedNet();
  await chooseEarlierWash();
  await pickDateOrTime('Date', '2025-03-14');
  await pickDateOrTime('Time', '09:30');

  await pressButton('Save');

  const actual = await waitForServerEvent(farm, 'wash');
  expect(new Date(actual.at)).toEqual(new Date(2025, 2, 14, 9, 30));
});

it('says that an earlier wash leaves the net deployed', async () => {
  await openFormForDeployedNet();
  await chooseEarlierWash();

  await pickDateOrTime('Date', '2025-03-14');

  expect(await screen.findByText(/^The status stays Deployed/)).toBeOnTheScreen();
});

it('refuses a wash that is dated after the net was deployed', async () => {
  await openFormForDeployedNet();
  await chooseEarlierWash();
  await pickDateOrTime('Date', '2025-03-16');

  await pressButton('Save');

  expect(await screen.findByText('Choose a time before the net was deployed.')).toBeOnTheScreen();
});

it('returns from a picked date to the current time', async () => {
  const farm = await openFormForDeployedNet();
  await chooseOption('Strength test');
  await typeText('Breaking strength', '70');
  await pickDateOrTime('Date', '2025-03-14');
  await pressButton('Use the current time');

  await pressButton('Save');

  const actual = await waitForServerEvent(farm, 'strength_test');
  expect(Date.parse(actual.at)).toBeGreaterThan(DEPLOYED_AT.getTime());
});
