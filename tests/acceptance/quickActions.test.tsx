import { screen, waitFor } from '@testing-library/react-native';

import { formatTime } from '../../src/domain/format';
import { getNetEvents } from '../../src/domain/records/queries';
import type { NetStatus, Role } from '../../src/generated/zod.gen';
import { setUpFarmFactory } from '../support/farmFixture';
import { renderAppAs } from '../support/renderApp';
import { startGoServer } from '../support/servers';
import { openFromMore, openTab, pressButton } from '../support/userActions';

const createFarm = setUpFarmFactory(startGoServer);

async function openNetProfile(role: Role, status: NetStatus) {
  const farm = await createFarm();
  const net = await farm.createNet({ status });
  await renderAppAs(farm, role);
  await openTab('Nets');
  await pressButton(/^N-001,/);
  await screen.findByRole('button', { name: 'Log event' });
  return { farm, netId: net.id };
}

/** Returns the server's net, and the text that names the diver and the time of its event. */
async function deployCleanNetAsDiver() {
  const { farm, netId } = await openNetProfile('diver', 'clean');
  await pressButton('Deploy');
  await pressButton('Confirm');
  return waitFor(async () => {
    const records = await farm.pullRecords();
    const [event] = getNetEvents(records, netId);
    if (!event) throw new Error(`server has no event for netId=${netId}`);
    return {
      net: records.nets.get(netId),
      authorAndTime: `${farm.members.diver.name} · ${formatTime(event.at)}`,
    };
  });
}

const findDeployRow = () => screen.findByRole('button', { name: /Deployed to Cage 1/ });

it("check 3: a diver's Deploy and Confirm set a clean net to deployed", async () => {
  const { net } = await deployCleanNetAsDiver();

  expect(net?.status).toBe('deployed');
  expect(await screen.findByText('Deployed')).toBeOnTheScreen();
});

it("check 3: the timeline shows the diver's name and the time", async () => {
  const { authorAndTime } = await deployCleanNetAsDiver();

  await openTab('Timeline');

  expect(await findDeployRow()).toHaveTextContent(authorAndTime, { exact: false });
});

it("check 3: the activity log shows the diver's name and the time", async () => {
  const { authorAndTime } = await deployCleanNetAsDiver();

  await pressButton('Back');
  await openFromMore('Activity log');

  expect(await findDeployRow()).toHaveTextContent(authorAndTime, { exact: false });
});

it('check 4: a diver sees no Wash or Repair on a dirty net', async () => {
  await openNetProfile('diver', 'dirty');

  expect(screen.queryAllByRole('button', { name: /^(Wash|Repair)$/ })).toEqual([]);
});

it('check 4: workshop staff see both on the same net', async () => {
  await openNetProfile('workshop', 'dirty');

  expect(screen.getAllByRole('button', { name: /^(Wash|Repair)$/ })).toHaveLength(2);
});
