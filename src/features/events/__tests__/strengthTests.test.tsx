import { screen } from '@testing-library/react-native';

import {
  startEvent,
  submitStrengthTest,
  waitForServerEvent,
} from '../../../../tests/support/eventActions';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { createProfileOpener } from '../../../../tests/support/netActions';
import { startMemoryServer } from '../../../../tests/support/servers';
import { openTab, pressButton, typeText } from '../../../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);
const openProfile = createProfileOpener(createFarm);

const WITH_MINIMUM = { minimumStrengthKg: 60 };

it("shows the net's minimum at the field", async () => {
  await openProfile('workshop', WITH_MINIMUM);

  await startEvent('Strength test');

  expect(await screen.findByText('Minimum 60 kg')).toBeOnTheScreen();
});

it('fails a result of "45,5" against a minimum of 60', async () => {
  const { farm } = await openProfile('workshop', WITH_MINIMUM);
  await submitStrengthTest('45,5');

  await pressButton('Save failed test');

  expect(await waitForServerEvent(farm, 'strength_test')).toMatchObject({
    breakingStrengthKg: 45.5,
    passed: false,
  });
});

it('says that a saved test passed', async () => {
  await openProfile('workshop', WITH_MINIMUM);

  await submitStrengthTest('70');

  expect(await screen.findByText('Tested at 70 kg · Passed')).toBeOnTheScreen();
});

it('spells out a failure before it is saved', async () => {
  await openProfile('workshop', WITH_MINIMUM);

  await submitStrengthTest('45');

  expect(await screen.findByText('45 kg is below the minimum of 60 kg.')).toBeOnTheScreen();
  expect(screen.getByText('The status changes to In repair.')).toBeOnTheScreen();
  expect(screen.getByText(/^It cannot be deployed until/)).toBeOnTheScreen();
});

it('stores only the corrected result after a failure is not confirmed', async () => {
  const { farm } = await openProfile('workshop', WITH_MINIMUM);
  await submitStrengthTest('7');
  await pressButton('Keep editing');
  await typeText('Breaking strength', '70');

  await pressButton('Save');

  expect(await waitForServerEvent(farm, 'strength_test')).toMatchObject({ breakingStrengthKg: 70 });
});

it('saves a result equal to the minimum without a confirmation', async () => {
  const { farm } = await openProfile('workshop', WITH_MINIMUM);

  await submitStrengthTest('60');

  expect(await waitForServerEvent(farm, 'strength_test')).toMatchObject({ passed: true });
});

it('refuses a result that is not a number', async () => {
  await openProfile('workshop', WITH_MINIMUM);

  await submitStrengthTest('strong');

  expect(await screen.findByText('Enter a number.')).toBeOnTheScreen();
});

it('never calls a result "Passed" when the net has no minimum', async () => {
  await openProfile('workshop', { minimumStrengthKg: 0 });

  await submitStrengthTest('70');

  await openTab('Timeline');
  expect(await screen.findByText('Tested at 70 kg · No minimum set')).toBeOnTheScreen();
});

describe('chart', () => {
  it('is absent for a net with no result', async () => {
    await openProfile('workshop', WITH_MINIMUM);

    expect(screen.queryByText('Strength over time')).toBeNull();
  });

  it('summarises the initial result and a logged failure for screen readers', async () => {
    await openProfile('workshop', {
      ...WITH_MINIMUM,
      initialTestAt: new Date(2025, 2, 15, 12).toISOString(),
      initialTestResultKg: 82,
    });
    await submitStrengthTest('45');

    await pressButton('Save failed test');

    expect(await screen.findByRole('img', { name: /^2 strength tests/ })).toHaveAccessibleName(
      /1 failed\. First: 82 kg on 15 Mar 2025\. Latest: 45 kg on .*, failed\. Minimum 60 kg\.$/,
    );
  });
});
