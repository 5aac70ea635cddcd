import { screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import { setUpFarmFactory } from '../support/farmFixture';
import { renderAppAs } from '../support/renderApp';
import { startGoServer } from '../support/servers';

const createFarm = setUpFarmFactory(() => startGoServer({ env: { JOB_INTERVAL: '1s' } }));

async function openHomeWithNetTested360DaysAgo() {
  const farm = await createFarm();
  await farm.createNet({
    initialTestAt: subDays(new Date(), 360).toISOString(),
    testIntervalDays: 365,
    treatmentIntervalDays: null,
  });
  return renderAppAs(farm, 'manager');
}

it('check 6: Home lists a net tested 360 days ago as due soon', async () => {
  await openHomeWithNetTested360DaysAgo();

  expect(await screen.findByRole('heading', { name: 'Due soon (1)' })).toBeVisible();
  // 4 days if midnight passes during the test.
  expect(screen.getByRole('button', { name: /^N-001.*Test due in [45] days/ })).toBeVisible();
});

it("check 6: the server's job sends a notification about that net", async () => {
  const phone = await openHomeWithNetTested360DaysAgo();

  await waitFor(() =>
    expect(phone.pushGateway.shownNotifications).toMatchObject([
      { kind: 'due_summary', text: '1 net is due soon.' },
    ]),
  );
});
