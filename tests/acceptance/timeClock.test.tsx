import { screen, waitFor } from '@testing-library/react-native';

import { demoteManager } from '../support/accountActions';
import { setUpFarmFactory } from '../support/farmFixture';
import { createFarmShift, expectServerShift, pullShifts } from '../support/farmShifts';
import { renderAppAs } from '../support/renderApp';
import { startGoServer } from '../support/servers';
import { openFromMore, pressButton } from '../support/userActions';

const createFarm = setUpFarmFactory(startGoServer);

it('check 9: clocking in with location denied creates a shift flagged "No location"', async () => {
  const farm = await createFarm();
  const phone = await renderAppAs(farm, 'diver');
  phone.geolocation.status = 'denied';

  await pressButton(/^Clock in/);

  await expectServerShift(farm, { memberId: farm.members.diver.id, locationDenied: true });
  const [shift] = await pullShifts(farm);
  expect(shift).not.toHaveProperty('inLat');
  await openFromMore('Time clock');
  expect(await screen.findByText('No location · permission denied')).toBeOnTheScreen();
});

it("sends a diver no other member's shift", async () => {
  const farm = await createFarm();
  const id = await createFarmShift(farm, 'diver', { inAt: new Date() });
  await createFarmShift(farm, 'workshop', { inAt: new Date() });

  const actual = await pullShifts(farm, 'diver');

  expect(actual).toMatchObject([{ id }]);
});

it("removes other members' shifts from a demoted manager's phone", async () => {
  const farm = await createFarm();
  const shiftId = await createFarmShift(farm, 'diver', { inAt: new Date() });
  const { storage } = await renderAppAs(farm, 'manager');
  const readStoredText = async () => (await storage.getItems(await storage.getAllKeys())).join();
  await waitFor(async () => expect(await readStoredText()).toContain(shiftId));

  await demoteManager(farm);

  await waitFor(async () => expect(await readStoredText()).not.toContain(shiftId));
});
