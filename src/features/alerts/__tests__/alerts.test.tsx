import { act, screen, waitFor } from '@testing-library/react-native';

import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { createFarmStrengthTest } from '../../../../tests/support/eventActions';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { createFarmTask } from '../../../../tests/support/farmTasks';
import { createPhone, renderAppAs, restartApp } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import type { TestFarm } from '../../../../tests/support/testFarm';
import { openFromMore, pressButton, toggleSwitch } from '../../../../tests/support/userActions';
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

function tapNotification(phone: FakeServices, memberId: string, kind: AlertKind): void {
  const at = new Date().toISOString();
  act(() => phone.pushGateway.openNotification({ memberId, kind, at, text: 'Alert text' }));
}

async function createFailedNet(farm: TestFarm, code: string) {
  const net = await farm.createNet({ code, minimumStrengthKg: 60 });
  await createFarmStrengthTest(farm, net.id, 45);
}

describe('a tapped notification', () => {
  it('opens the failed nets for a failed test', async () => {
    const farm = await createFarm();
    await farm.createNet({ code: 'N-002' });
    const phone = await renderAppWithPushToken(farm, 'manager');
    await createFailedNet(farm, 'N-001');
    const notification = await waitForNotification(phone, 'test_failed');

    act(() => phone.pushGateway.openNotification(notification));

    expect(await screen.findByRole('tab', { name: 'Nets', selected: true })).toBeVisible();
    expect(screen.getByRole('button', { name: /^N-00/ })).toHaveAccessibleName(/^N-001/);
  });

  it.each([
    { initialTestAt: undefined, expected: 'Flag: Due soon' },
    { initialTestAt: '2020-01-01T12:00:00Z', expected: 'Flag: Overdue' },
  ])(
    'opens the Net list with "$expected" for a due summary',
    async ({ initialTestAt, expected }) => {
      const farm = await createFarm();
      await farm.createNet({ initialTestAt });
      const phone = await renderAppWithPushToken(farm, 'workshop');

      tapNotification(phone, farm.members.workshop.id, 'due_summary');

      expect(await screen.findByRole('button', { name: expected })).toBeVisible();
    },
  );

  it('opens the entries that were not applied, also after that filter was cleared', async () => {
    const farm = await createFarm();
    const phone = await renderAppWithPushToken(farm, 'manager');
    tapNotification(phone, farm.members.manager.id, 'event_not_applied');
    await pressButton('Clear filters');
    await screen.findByText('0 entries');

    tapNotification(phone, farm.members.manager.id, 'event_not_applied');

    expect(await screen.findByText('0 entries not applied')).toBeOnTheScreen();
  });

  it('is ignored when it belongs to another member', async () => {
    const farm = await createFarm();
    const phone = await renderAppWithPushToken(farm, 'diver');

    tapNotification(phone, farm.members.manager.id, 'task_assigned');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('opens Tasks for a new task', async () => {
    const farm = await createFarm();
    const phone = await renderAppWithPushToken(farm, 'diver');
    await createFarmTask(farm, { netId: (await farm.createNet()).id });
    const notification = await waitForNotification(phone, 'task_assigned');

    act(() => phone.pushGateway.openNotification(notification));

    expect(await screen.findByRole('tab', { name: 'Tasks', selected: true })).toBeVisible();
  });
});

it('does not repeat an alert after a restart', async () => {
  const farm = await createFarm();
  const phone = await renderAppWithPushToken(farm, 'manager');
  await createFailedNet(farm, 'N-001');
  await waitForNotification(phone, 'test_failed');

  await restartApp(phone);
  await createFailedNet(farm, 'N-002');

  await waitFor(() => expect(phone.pushGateway.shownNotifications.at(-1)?.text).toContain('N-002'));
  expect(phone.pushGateway.shownNotifications).toHaveLength(2);
});

it('schedules the summaries of the next 30 days while a net is due', async () => {
  const farm = await createFarm();
  await farm.createNet();

  const phone = await renderAppAs(farm, 'workshop');

  await waitFor(() => expect(phone.pushGateway.scheduledNotifications).toHaveLength(30));
});

it('cancels the scheduled summaries once the work is done', async () => {
  const farm = await createFarm();
  const net = await farm.createNet({ treatmentIntervalDays: null });
  const phone = await renderAppAs(farm, 'workshop');
  await waitFor(() => expect(phone.pushGateway.scheduledNotifications).not.toEqual([]));

  await createFarmStrengthTest(farm, net.id, 80);

  await waitFor(() => expect(phone.pushGateway.scheduledNotifications).toEqual([]));
});

describe('the Settings toggle', () => {
  it('cancels the scheduled summaries when turned off', async () => {
    const farm = await createFarm();
    await farm.createNet();
    const phone = await renderAppAs(farm, 'manager');
    await waitFor(() => expect(phone.pushGateway.scheduledNotifications).not.toEqual([]));
    await openFromMore('Settings');

    await toggleSwitch('Notifications');

    await waitFor(() => expect(phone.pushGateway.scheduledNotifications).toEqual([]));
  });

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
