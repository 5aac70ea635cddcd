import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';

import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { createPhone, renderAppAs, restartApp } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import type { TestFarm } from '../../../../tests/support/testFarm';
import { openFromMore, toggleSwitch } from '../../../../tests/support/userActions';
import type { AlertKind, Role } from '../../../generated/zod.gen';

const createFarm = setUpFarmFactory(startMemoryServer);

async function readPushToken(farm: TestFarm, role: Role) {
  return (await farm.pullRecords(role)).members.get(farm.members[role].id)?.pushToken;
}

async function renderAppWithPushToken(farm: TestFarm, role: Role) {
  const phone = await renderAppAs(farm, role);
  await waitFor(async () => expect(await readPushToken(farm, role)).toBeDefined());
  return phone;
}

function waitForNotification(phone: FakeServices, kind: AlertKind) {
  return waitFor(() => {
    const notification = phone.pushGateway.shownNotifications.find((shown) => shown.kind === kind);
    if (!notification) throw new Error(`no notification was shown: kind=${kind}`);
    return notification;
  });
}

async function failTest(farm: TestFarm, code: string) {
  const net = await farm.createNet({ code, minimumStrengthKg: 60 });
  await farm.createEvent('workshop', {
    netId: net.id,
    type: 'strength_test',
    breakingStrengthKg: 45,
  });
}

async function assignTask(farm: TestFarm, role: Role) {
  const net = await farm.createNet({ code: 'N-100' });
  const task = {
    id: randomUUID(),
    netId: net.id,
    assigneeId: farm.members[role].id,
    dueDate: '2099-01-01',
  };
  await farm.sendOperations('manager', [
    { op: 'task.create', payload: { ...task, type: 'inspection' } },
  ]);
}

describe('a tapped notification', () => {
  it('opens the failed nets for a failed test', async () => {
    const farm = await createFarm();
    await farm.createNet({ code: 'N-002' });
    const phone = await renderAppWithPushToken(farm, 'manager');
    await failTest(farm, 'N-001');
    const notification = await waitForNotification(phone, 'test_failed');

    act(() => phone.pushGateway.openNotification(notification));

    expect(await screen.findByRole('tab', { name: 'Nets', selected: true })).toBeVisible();
    expect(screen.getByRole('button', { name: /^N-00/ })).toHaveAccessibleName(/^N-001/);
  });

  it('opens Tasks for a new task', async () => {
    const farm = await createFarm();
    const phone = await renderAppWithPushToken(farm, 'diver');
    await assignTask(farm, 'diver');
    const notification = await waitForNotification(phone, 'task_assigned');

    act(() => phone.pushGateway.openNotification(notification));

    expect(await screen.findByRole('tab', { name: 'Tasks', selected: true })).toBeVisible();
  });
});

it('does not repeat an alert after a restart', async () => {
  const farm = await createFarm();
  const phone = await renderAppWithPushToken(farm, 'manager');
  await failTest(farm, 'N-001');
  await waitForNotification(phone, 'test_failed');

  await restartApp(phone);
  await failTest(farm, 'N-002');

  await waitFor(() => expect(phone.pushGateway.shownNotifications.at(-1)?.text).toContain('N-002'));
  expect(phone.pushGateway.shownNotifications).toHaveLength(2);
});

it('schedules the next 30 mornings while a net is due', async () => {
  const farm = await createFarm();
  await farm.createNet();

  const phone = await renderAppAs(farm, 'workshop');

  await waitFor(() => expect(phone.pushGateway.scheduledNotifications).toHaveLength(30));
});

it('cancels the scheduled mornings once the work is done', async () => {
  const farm = await createFarm();
  const net = await farm.createNet({ treatmentIntervalDays: null });
  const phone = await renderAppAs(farm, 'workshop');
  await waitFor(() => expect(phone.pushGateway.scheduledNotifications).not.toEqual([]));

  await farm.createEvent('workshop', {
    netId: net.id,
    type: 'strength_test',
    breakingStrengthKg: 80,
  });

  await waitFor(() => expect(phone.pushGateway.scheduledNotifications).toEqual([]));
});

describe('the Settings toggle', () => {
  it('stays off when permission is refused', async () => {
    const farm = await createFarm();
    const phone = createPhone(farm.server);
    phone.pushGateway.isPermissionGranted = false;
    await renderAppAs(farm, 'manager', phone);
    await openFromMore('Settings');

    await toggleSwitch('Notifications');

    expect(await screen.findByText(/Allow notifications for Netloft/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Notifications' })).not.toBeChecked();
  });

  it('removes the push token when turned off', async () => {
    const farm = await createFarm();
    await renderAppWithPushToken(farm, 'manager');
    await openFromMore('Settings');

    await toggleSwitch('Notifications');

    await waitFor(async () => expect(await readPushToken(farm, 'manager')).toBeUndefined());
  });
});
