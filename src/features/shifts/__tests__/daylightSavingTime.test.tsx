/**
 * @jest-environment ./tests/support/TimeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "Europe/Oslo"}
 */
import { screen } from '@testing-library/react-native';

import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { createFarmShift } from '../../../../tests/support/farmShifts';
import { renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import { openFromMore } from '../../../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);

it('flags 16:00 to 07:30 as 16.5 hours when daylight saving time ends during the shift', async () => {
  const farm = await createFarm();
  await createFarmShift(farm, 'diver', {
    inAt: new Date('2026-10-24T16:00'),
    outAt: new Date('2026-10-25T07:30'),
  });
  await renderAppAs(farm, 'manager');

  await openFromMore('Time clock');

  expect(await screen.findByRole('button', { name: /^Dag Eriksen/ })).toHaveAccessibleName(
    'Dag Eriksen, Sat 24 Oct · 16:00 – 07:30 (Sun 25 Oct), 16 h 30 min, Over 16 hours',
  );
});
