import { screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import { setUpFarmFactory } from '../support/farmFixture';
import { renderAppAs } from '../support/renderApp';
import { startGoServer } from '../support/servers';

const createFarm = setUpFarmFactory(() => startGoServer({ env: { JOB_INTERVAL: '1s' } }));

it("check 6: a net tested 360 days ago is due soon, and the server's job sends a notification", async () => {
  const farm = await createFarm();
  await farm.createNet({
    initialTestAt: subDays(new Date(), 360).toISOString(),
    testIntervalDays: 365,
    treatmentIntervalDays: null,
  });

  const phone = await renderAppAs(farm, 'manager');

  expect(screen.getByRole('heading', { name: 'Due soon (1)' })).toBeVisible();
  expect(screen.getByRole('button', { name: /^N-001.*Test due in 5 days/ })).toBeVisible();
  await waitFor(() =>
    expect(phone.pushGateway.shownNotifications).toMatchObject([
      { kind: 'due_summary', text: '1 net is due soon.' },
    ]),
  );
});
