import { screen } from '@testing-library/react-native';

import { formatTime } from '../../src/domain/format';
import { waitForServerEvent } from '../support/eventActions';
import { setUpFarmFactory } from '../support/farmFixture';
import { createProfileOpener, waitForServerNet } from '../support/netActions';
import { startGoServer } from '../support/servers';
import { openFromMore, openTab, pressButton } from '../support/userActions';

const createFarm = setUpFarmFactory(startGoServer);
const openProfile = createProfileOpener(createFarm);

/** Returns the farm, and the text that names the diver and the time of the event. */
async function deployCleanNetAsDiver() {
  const { farm } = await openProfile('diver', { status: 'clean' });
  await pressButton('Deploy');
  await pressButton('Confirm');
  const { at } = await waitForServerEvent(farm, 'status_change');
  return { farm, authorAndTime: `${farm.members.diver.name} · ${formatTime(at)}` };
}

const findDeployRow = () => screen.findByRole('button', { name: /Deployed to Cage 1/ });

it("check 3: a diver's Deploy and Confirm set a clean net to deployed", async () => {
  const { farm } = await deployCleanNetAsDiver();

  expect(await waitForServerNet(farm, 2)).toMatchObject({ status: 'deployed' });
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
  await openProfile('diver', { status: 'dirty' });

  expect(screen.queryAllByRole('button', { name: /^(Wash|Repair)$/ })).toEqual([]);
});

it('check 4: workshop staff see both on the same net', async () => {
  await openProfile('workshop', { status: 'dirty' });

  expect(screen.getAllByRole('button', { name: /^(Wash|Repair)$/ })).toHaveLength(2);
});
