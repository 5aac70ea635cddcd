import { screen, waitFor } from '@testing-library/react-native';

import { setUpFarmFactory } from '../support/farmFixture';
import { renderAppAs } from '../support/renderApp';
import { startGoServer } from '../support/servers';
import { openTab, pressButton } from '../support/userActions';

const createFarm = setUpFarmFactory(startGoServer);

async function changeStatusFromList(netCode: string, actionLabel: string, savedMessage: string) {
  await pressButton(new RegExp(`^${netCode},`));
  await pressButton(actionLabel);
  await pressButton('Confirm');
  await screen.findByText(savedMessage);
  await pressButton('Back');
}

it('check 8: two status changes and a clock-in wait as "Pending 3", and sync on reconnecting', async () => {
  const farm = await createFarm();
  const cleanNet = await farm.createNet({ code: 'N-001' });
  const deployedNet = await farm.createNet({
    code: 'N-002',
    status: 'deployed',
    locationId: farm.locationIds.secondCage,
  });
  const phone = await renderAppAs(farm, 'diver');

  phone.network.setOffline(true);
  await openTab('Nets');
  await changeStatusFromList('N-001', 'Deploy', 'N-001 deployed');
  await changeStatusFromList('N-002', 'Recover', 'N-002 recovered');
  await openTab('Home');
  await pressButton(/^Clock in/);

  expect(await screen.findByText('Pending 3')).toBeVisible();

  phone.network.setOffline(false);

  await waitFor(() => expect(screen.queryByText(/^Pending/)).toBeNull());
  const { nets, shifts } = await farm.pullRecords();
  expect(nets.get(cleanNet.id)?.status).toBe('deployed');
  expect(nets.get(deployedNet.id)?.status).toBe('dirty');
  expect([...shifts.values()]).toMatchObject([{ memberId: farm.members.diver.id }]);
});
