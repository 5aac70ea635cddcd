import { screen } from '@testing-library/react-native';

import { getNetEvents } from '../../src/domain/records/queries';
import { setUpFarmFactory } from '../support/farmFixture';
import { updateMember } from '../support/farmMembers';
import { createFarmTask, expectServerTask, pullTasks } from '../support/farmTasks';
import { renderAppAs } from '../support/renderApp';
import { startGoServer } from '../support/servers';
import { chooseOption, openTab, pressButton } from '../support/userActions';

const createFarm = setUpFarmFactory(startGoServer);

async function assignInspectionToDiver() {
  await openTab('Tasks');
  await pressButton('New task');
  await pressButton(/^Net:/);
  await chooseOption(/^N-001/);
  await chooseOption('Inspection');
  await pressButton(/^Assign to:/);
  await chooseOption(/^Dag Eriksen/);
  await pressButton('Create task');
}

it("check 7: a diver's inspection completes the assigned task, which links to the event", async () => {
  const farm = await createFarm();
  const net = await farm.createNet({ status: 'deployed' });
  await renderAppAs(farm, 'manager');
  await assignInspectionToDiver();
  await expectServerTask(farm, { status: 'open' });
  await screen.unmountAsync();
  await renderAppAs(farm, 'diver');

  await pressButton('Log inspection: N-001');
  await pressButton('Save');

  await expectServerTask(farm, { status: 'done' });
  const [task] = await pullTasks(farm);
  expect(getNetEvents(await farm.pullRecords(), net.id)).toMatchObject([
    { id: task?.doneEventId, type: 'inspection', byMemberId: farm.members.diver.id },
  ]);
});

it('completes a task on the server after it was started and logged with no connection', async () => {
  const farm = await createFarm();
  await createFarmTask(farm, { netId: (await farm.createNet()).id });
  const phone = await renderAppAs(farm, 'diver');
  phone.network.setOffline(true);
  await pressButton(/^Inspection · N-001/);
  await pressButton('Start task');
  await pressButton('Log inspection');
  await pressButton('Save');
  await screen.findByText('Done');

  phone.network.setOffline(false);

  await expectServerTask(farm, { status: 'done' });
});

it("lets a manager reassign a deactivated member's task", async () => {
  const farm = await createFarm();
  await createFarmTask(farm, { netId: (await farm.createNet()).id });
  await updateMember(farm, 'diver', { active: false });
  await renderAppAs(farm, 'manager');
  await openTab('Tasks');
  await pressButton(/Unassigned$/);

  await pressButton('Reassign');
  await chooseOption(/^Maren Holm/);

  await expectServerTask(farm, { assigneeId: farm.members.manager.id, status: 'open' });
});
