import { screen } from '@testing-library/react-native';

import { startEvent, waitForServerEvent } from '../../../../tests/support/eventActions';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { createFarmTask } from '../../../../tests/support/farmTasks';
import {
  archiveFarmNet,
  createProfileOpener,
  pickOption,
} from '../../../../tests/support/netActions';
import { renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import {
  chooseOption,
  openTab,
  pressButton,
  typeText,
} from '../../../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);
const openProfile = createProfileOpener(createFarm);

const listTileLabels = () =>
  screen.getAllByRole('radio').map((tile) => String(tile.props.accessibilityLabel));

describe('type tiles', () => {
  it("offers only the role's types", async () => {
    await openProfile('workshop');

    await pressButton('Log event');

    await screen.findByText('What was done?');
    expect(listTileLabels()).toEqual(['Wash', 'Chemical treatment', 'Repair', 'Strength test']);
  });

  it('offers no wash, repair or move of a deployed net', async () => {
    await openProfile('manager', { status: 'deployed' });

    await pressButton('Log event');

    await screen.findByText('What was done?');
    expect(listTileLabels()).toEqual(['Chemical treatment', 'Inspection', 'Strength test']);
  });

  it("preselects the role's only type", async () => {
    await openProfile('diver');

    await pressButton('Log event');

    expect(await screen.findByRole('radio', { name: 'Inspection' })).toBeChecked();
  });

  it('leaves without a question when only a type was chosen', async () => {
    await openProfile('workshop');
    await startEvent('Repair');

    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Details' })).toBeOnTheScreen();
  });

  it('asks for a type before saving', async () => {
    await openProfile('workshop');
    await pressButton('Log event');

    await pressButton('Save');

    expect(await screen.findByText('Choose what was done.')).toBeOnTheScreen();
  });
});

describe('fields', () => {
  it('saves a finished repair with its details', async () => {
    const { farm } = await openProfile('workshop', { status: 'dirty' });
    await startEvent('Repair');
    await chooseOption('Finished');
    await typeText(/^Holes found/, '3');
    await typeText(/^Repair details/, 'Patched the base');

    await pressButton('Save');

    expect(await waitForServerEvent(farm, 'repair')).toMatchObject({
      holesFound: 3,
      repairNote: 'Patched the base',
      toStatus: 'clean',
    });
  });

  it('saves a move', async () => {
    const { farm } = await openProfile('logistics');
    await pressButton('Log event');
    await pickOption('Move to', 'Store A');

    await pressButton('Save');

    expect(await waitForServerEvent(farm, 'move')).toMatchObject({
      toLocationId: farm.locationIds.warehouse,
    });
  });

  it("refuses a move to the net's own location", async () => {
    await openProfile('logistics');
    await pressButton('Log event');
    await pickOption('Move to', 'Cage 1');

    await pressButton('Save');

    expect(await screen.findByText('The net is already there.')).toBeOnTheScreen();
  });

  it('requires the chemical of a treatment', async () => {
    await openProfile('workshop');
    await startEvent('Chemical treatment');

    await pressButton('Save');

    expect(await screen.findByText('Enter the chemical.')).toBeOnTheScreen();
  });

  it('fills in a chemical that was used on another net with one tap', async () => {
    const { farm } = await openProfile('workshop');
    const otherNet = await farm.createNet({ code: 'N-002' });
    await farm.createEvent('workshop', {
      netId: otherNet.id,
      type: 'treatment',
      chemical: 'Netwax',
    });
    await startEvent('Chemical treatment');

    await pressButton('Netwax');

    expect(await screen.findByDisplayValue('Netwax')).toHaveAccessibleName('Chemical');
  });

  it('ignores what was typed for another type', async () => {
    const { farm } = await openProfile('workshop');
    await startEvent('Repair');
    await typeText(/^Holes found/, 'many');
    await chooseOption('Wash');

    await pressButton('Save');

    expect(await waitForServerEvent(farm, 'wash')).not.toHaveProperty('holesFound');
  });
});

describe('saving', () => {
  it('marks an event as pending while offline', async () => {
    const { phone } = await openProfile('workshop');
    phone.network.setOffline(true);
    await startEvent('Wash');

    await pressButton('Save');

    await openTab('Timeline');
    expect(await screen.findByRole('button', { name: /^Washed.*Pending$/ })).toBeOnTheScreen();
  });

  it('keeps the input when storage is full', async () => {
    const { phone } = await openProfile('workshop');
    await startEvent('Wash');
    await typeText(/^Note/, 'Heavy fouling');
    phone.storage.isFull = true;

    await pressButton('Save');

    await screen.findByText(/^Not saved/);
    expect(screen.getByLabelText(/^Note/)).toHaveDisplayValue('Heavy fouling');
  });

  it('keeps the input when the net is archived under the form', async () => {
    const { farm, net } = await openProfile('workshop');
    await startEvent('Wash');
    await typeText(/^Note/, 'Heavy fouling');

    await archiveFarmNet(farm, net);

    await screen.findByText(/^This net is archived/);
    expect(screen.getByLabelText(/^Note/)).toHaveDisplayValue('Heavy fouling');
  });
});

describe('from a wash task', () => {
  async function openFormFromTask() {
    const farm = await createFarm();
    const { id: netId } = await farm.createNet({ status: 'dirty' });
    await createFarmTask(farm, { netId, type: 'wash', assigneeId: farm.members.workshop.id });
    await renderAppAs(farm, 'workshop');
    await pressButton(/^Log wash/);
  }

  it("preselects the task's type", async () => {
    await openFormFromTask();

    expect(await screen.findByRole('radio', { name: 'Wash' })).toBeChecked();
  });

  it('says that the event completed the task', async () => {
    await openFormFromTask();

    await pressButton('Save');

    expect(await screen.findByText('Wash saved. Your task is done.')).toBeOnTheScreen();
  });
});
