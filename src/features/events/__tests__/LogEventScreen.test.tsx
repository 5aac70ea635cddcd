import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import {
  findStoredEvent,
  openDefaultNet,
  startEvent,
} from '../../../../tests/support/eventActions';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import {
  chooseOption,
  openTab,
  pressButton,
  typeText,
} from '../../../../tests/support/userActions';
import type { NetCreatePayload, Role } from '../../../generated/zod.gen';

const createFarm = setUpFarmFactory(startMemoryServer);

async function openNetAs(role: Role, fields: Partial<NetCreatePayload> = {}) {
  const farm = await createFarm();
  const net = await farm.createNet(fields);
  const phone = await renderAppAs(farm, role);
  await openDefaultNet();
  return { farm, net, phone };
}

const listTileLabels = () =>
  screen.getAllByRole('radio').map((tile) => String(tile.props.accessibilityLabel));

describe('type tiles', () => {
  it("offers only the role's types", async () => {
    await openNetAs('workshop');

    await pressButton('Log event');

    await screen.findByText('What was done?');
    expect(listTileLabels()).toEqual(['Wash', 'Chemical treatment', 'Repair', 'Strength test']);
  });

  it('offers no wash, repair or move of a deployed net', async () => {
    await openNetAs('manager', { status: 'deployed' });

    await pressButton('Log event');

    await screen.findByText('What was done?');
    expect(listTileLabels()).toEqual(['Chemical treatment', 'Inspection', 'Strength test']);
  });

  it("preselects the role's only type", async () => {
    await openNetAs('diver');

    await pressButton('Log event');

    expect(await screen.findByRole('radio', { name: 'Inspection' })).toBeChecked();
  });

  it('asks for a type before saving', async () => {
    await openNetAs('workshop');
    await pressButton('Log event');

    await pressButton('Save');

    expect(await screen.findByText('Choose what was done.')).toBeOnTheScreen();
  });
});

describe('fields', () => {
  it('saves a finished repair with its details', async () => {
    const { farm } = await openNetAs('workshop', { status: 'dirty' });
    await startEvent('Repair');
    await chooseOption('Finished');
    await typeText(/^Holes found/, '3');
    await typeText(/^Repair details/, 'Patched the base');

    await pressButton('Save');

    expect(await findStoredEvent(farm, 'repair')).toMatchObject({
      holesFound: 3,
      repairNote: 'Patched the base',
      toStatus: 'clean',
    });
  });

  it('saves a move', async () => {
    const { farm } = await openNetAs('logistics');
    await pressButton('Log event');
    await pressButton(/^Move to/);
    await chooseOption(/^Store A/);

    await pressButton('Save');

    expect(await findStoredEvent(farm, 'move')).toMatchObject({
      toLocationId: farm.locationIds.warehouse,
    });
  });

  it("refuses a move to the net's own location", async () => {
    await openNetAs('logistics');
    await pressButton('Log event');
    await pressButton(/^Move to/);
    await chooseOption(/^Cage 1/);

    await pressButton('Save');

    expect(await screen.findByText('The net is already there.')).toBeOnTheScreen();
  });

  it('requires the chemical of a treatment', async () => {
    await openNetAs('workshop');
    await startEvent('Chemical treatment');

    await pressButton('Save');

    expect(await screen.findByText('Enter the chemical.')).toBeOnTheScreen();
  });

  it('fills in a chemical that was used on another net with one tap', async () => {
    const { farm } = await openNetAs('workshop');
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
    const { farm } = await openNetAs('workshop');
    await startEvent('Repair');
    await typeText(/^Holes found/, 'many');
    await chooseOption('Wash');

    await pressButton('Save');

    expect(await findStoredEvent(farm, 'wash')).not.toHaveProperty('holesFound');
  });
});

describe('saving', () => {
  it('marks an event as pending while offline', async () => {
    const { phone } = await openNetAs('workshop');
    phone.network.setOffline(true);
    await startEvent('Wash');

    await pressButton('Save');

    await openTab('Timeline');
    expect(await screen.findByRole('button', { name: /^Washed.*Pending$/ })).toBeOnTheScreen();
  });

  it('keeps the input when storage is full', async () => {
    const { phone } = await openNetAs('workshop');
    await startEvent('Wash');
    await typeText(/^Note/, 'Heavy fouling');
    phone.storage.isFull = true;

    await pressButton('Save');

    await screen.findByText(/^Not saved/);
    expect(screen.getByLabelText(/^Note/)).toHaveDisplayValue('Heavy fouling');
  });

  it('keeps the input when the net is archived under the form', async () => {
    const { farm, net } = await openNetAs('workshop');
    await startEvent('Wash');
    await typeText(/^Note/, 'Heavy fouling');

    await farm.sendOperations('manager', [{ op: 'net.archive', payload: { id: net.id } }]);

    await screen.findByText(/^This net is archived/);
    expect(screen.getByLabelText(/^Note/)).toHaveDisplayValue('Heavy fouling');
  });
});

describe('from a wash task', () => {
  async function openFormFromTask() {
    const farm = await createFarm();
    const { id: netId } = await farm.createNet({ status: 'dirty' });
    const task = {
      id: randomUUID(),
      netId,
      assigneeId: farm.members.workshop.id,
      dueDate: '2027-03-15',
    };
    await farm.sendOperations('manager', [
      { op: 'task.create', payload: { ...task, type: 'wash' } },
    ]);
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
