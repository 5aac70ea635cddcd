import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { createFarmTask } from '../../../../tests/support/farmTasks';
import { createPhone, renderAppAs, restartApp } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import { storeOutbox, type StoredOperation } from '../../../../tests/support/storeOutbox';
import type { TestFarm } from '../../../../tests/support/testFarm';
import { openFromMore, pressButton } from '../../../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);
let farm: TestFarm;
let phone: FakeServices;
let netId: string;

beforeEach(async () => {
  farm = await createFarm();
  phone = createPhone(farm.server);
  netId = (await farm.createNet()).id;
});

function createTreatment(): StoredOperation {
  const at = new Date(2026, 5, 1, 14, 30).toISOString();
  return {
    op: 'event.create',
    payload: { id: randomUUID(), netId, at, type: 'treatment', chemical: 'Wax', dosage: '40 l' },
  };
}

async function openNotSent(rowName: string | RegExp = /^Not sent, [\d,]+ change/): Promise<void> {
  await openFromMore('Settings');
  await pressButton(rowName);
}

/** The server refuses each treatment, because a diver may not log one. */
async function openRefusedTreatments(count = 1): Promise<void> {
  await storeOutbox(phone, farm.members.diver.id, Array.from({ length: count }, createTreatment));
  await renderAppAs(farm, 'diver', phone);
  await openNotSent();
}

function allowTreatments(): Promise<void> {
  return farm.sendOperations('manager', [
    { op: 'member.update', payload: { id: farm.members.diver.id, role: 'workshop' } },
  ]);
}

async function expectStoredEventCount(expected: number): Promise<void> {
  await waitFor(async () => {
    expect((await farm.pullRecords()).eventsByNetId.get(netId)).toHaveLength(expected);
  });
}

it('shows what was recorded, and why it was refused', async () => {
  await openRefusedTreatments();

  expect(await screen.findByText('Chemical treatment · N-001')).toBeOnTheScreen();
  expect(screen.getByText('1 Jun 2026, 14:30')).toBeOnTheScreen();
  expect(screen.getByText('Chemical: Wax')).toBeOnTheScreen();
  expect(screen.getByText('Dosage: 40 l')).toBeOnTheScreen();
  expect(screen.getByText('Your role does not allow this.')).toBeOnTheScreen();
});

it('says that a started task now belongs to someone else', async () => {
  const taskId = await createFarmTask(farm, { netId, assigneeId: farm.members.manager.id });
  await storeOutbox(phone, farm.members.diver.id, [
    { op: 'task.update', payload: { id: taskId, status: 'in_progress' } },
  ]);
  await renderAppAs(farm, 'diver', phone);

  await openNotSent();

  expect(await screen.findByText('This task has been given to someone else.')).toBeOnTheScreen();
});

it('sends an entry that is retried after its cause is fixed', async () => {
  await openRefusedTreatments();
  await allowTreatments();

  await pressButton('Retry');

  await expectStoredEventCount(1);
});

it('lists a retried entry again when it is refused again', async () => {
  await openRefusedTreatments();

  await pressButton('Retry');

  await screen.findByText('Retrying 1 change');
  expect(await screen.findByText('Your role does not allow this.')).toBeOnTheScreen();
});

it('sends every entry on Retry all', async () => {
  await openRefusedTreatments(3);
  await allowTreatments();

  await pressButton('Retry all');

  await expectStoredEventCount(3);
});

it('says that an entry retried without a connection is waiting', async () => {
  await openRefusedTreatments();
  phone.network.setOffline(true);

  await pressButton('Retry');

  expect(await screen.findByText(/^1 change is waiting to be sent/)).toBeOnTheScreen();
});

it('says when a retry cannot be stored', async () => {
  await openRefusedTreatments();
  phone.storage.isFull = true;

  await pressButton('Retry');

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
});

it('keeps an entry when the discard is not confirmed', async () => {
  await openRefusedTreatments();

  await pressButton('Discard');
  await pressButton('Keep it');

  expect(await screen.findByText('Chemical treatment · N-001')).toBeOnTheScreen();
});

it('does not list a discarded entry after a restart', async () => {
  await openRefusedTreatments();

  await pressButton('Discard');
  await pressButton('Discard change');
  await screen.findByText('Change discarded');
  await restartApp(phone);
  await openNotSent('Not sent, Nothing to review');

  expect(await screen.findByRole('heading', { name: 'Nothing to review' })).toBeOnTheScreen();
});

it('reports an entry that cannot be read', async () => {
  await phone.storage.setItem(`outbox/${farm.members.diver.id}/0000000001`, '{"formatVers');
  await renderAppAs(farm, 'diver', phone);

  await openNotSent();

  expect(await screen.findByText('1 saved change cannot be read')).toBeOnTheScreen();
});

it('renders only the first rows of thousands of entries', async () => {
  await openRefusedTreatments(2000);

  expect(await screen.findByText('2,000 changes')).toBeOnTheScreen();
  expect(screen.getAllByText('Chemical treatment · N-001').length).toBeLessThan(100);
});
