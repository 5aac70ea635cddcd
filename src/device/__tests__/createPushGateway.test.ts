import type { Notification } from 'expo-notifications';

import type * as FakeNotifications from './fakeNotificationsModule';
import {
  notificationCenter,
  resetNotificationCenter,
  tapShownNotification,
} from './fakeNotificationsModule';
import { saveInstallId } from '../../services/installId';
import type { PushGateway } from '../../services/PushGateway';
import { createPushGateway } from '../createPushGateway';
import { storage } from '../storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'expo-notifications',
  () =>
    jest.requireActual<typeof FakeNotifications>('./fakeNotificationsModule')
      .fakeNotificationsModule,
);

const NOW = '2027-03-15T10:00:00Z';
const TOMORROW = '2027-03-16T07:00:00Z';
const MEMBER_ID = 'member-1';
const TEXT = '2 nets are due';

let gateway: PushGateway;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  resetNotificationCenter();
  await saveInstallId(storage, 'install-1');
  gateway = createPushGateway(storage);
});

afterEach(() => jest.useRealTimers());

describe('register', () => {
  it('returns the device token', async () => {
    expect(await gateway.register()).toBe('device-token');
  });

  it('returns null when the status is denied, although `granted` is true', async () => {
    notificationCenter.permission = { status: 'denied', granted: true };

    expect(await gateway.register()).toBeNull();
  });

  it('returns a local token when the phone has no push service', async () => {
    notificationCenter.getDeviceToken = () => Promise.reject(new Error('No FirebaseApp'));

    expect(await gateway.register()).toBe('local:install-1');
  });

  it('returns a local token when the device token times out', async () => {
    notificationCenter.getDeviceToken = () => new Promise(() => undefined);

    const actual = gateway.register();
    await jest.runAllTimersAsync();

    expect(await actual).toBe('local:install-1');
  });
});

describe('schedule', () => {
  it('schedules a future notification for its time', async () => {
    await gateway.schedule(MEMBER_ID, TOMORROW, TEXT, { identifier: 'summary' });

    expect(notificationCenter.scheduledRequests.get('summary')).toMatchObject({
      content: { body: TEXT },
      trigger: { type: 'date', date: Date.parse(TOMORROW), channelId: 'alerts' },
    });
  });

  it.each([
    ['has passed', '2027-03-15T07:00:00Z'],
    ['is within the current second', '2027-03-15T10:00:00.900Z'],
  ])('shows a notification at once when its time %s', async (_description, at) => {
    await gateway.schedule(MEMBER_ID, at, TEXT);

    expect(notificationCenter.shownRequests.size).toBe(1);
  });

  it('replaces a scheduled notification with an immediate one', async () => {
    await gateway.schedule(MEMBER_ID, TOMORROW, TEXT, { identifier: 'summary' });

    await gateway.schedule(MEMBER_ID, NOW, TEXT, { identifier: 'summary' });

    expect(notificationCenter.scheduledRequests.size).toBe(0);
  });

  it('shows a banner while the app is open', async () => {
    const actual = await notificationCenter.handler?.handleNotification({} as Notification);

    expect(actual).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
  });
});

describe('cancel', () => {
  it('cancels only the given identifier', async () => {
    await gateway.schedule(MEMBER_ID, TOMORROW, TEXT, { identifier: 'first' });
    await gateway.schedule(MEMBER_ID, TOMORROW, TEXT, { identifier: 'second' });

    await gateway.cancel('first');

    expect([...notificationCenter.scheduledRequests.keys()]).toEqual(['second']);
  });
});

describe('cancelAll', () => {
  it('removes shown notifications', async () => {
    await gateway.schedule(MEMBER_ID, NOW, TEXT);

    await gateway.cancelAll();

    expect(notificationCenter.shownRequests.size).toBe(0);
  });

  it('cancels a notification that is still being scheduled', async () => {
    await Promise.all([
      gateway.schedule(MEMBER_ID, TOMORROW, TEXT, { identifier: 'summary' }),
      gateway.cancelAll(),
    ]);

    expect(notificationCenter.scheduledRequests.size).toBe(0);
  });
});

describe('onReceive', () => {
  const listener = jest.fn();

  beforeEach(() => listener.mockClear());

  it('reports an arrival', async () => {
    gateway.onReceive(listener);

    await gateway.schedule(MEMBER_ID, NOW, TEXT, { kind: 'due_summary' });

    expect(listener.mock.calls).toEqual([
      [{ memberId: MEMBER_ID, text: TEXT, kind: 'due_summary', isOpened: false }],
    ]);
  });

  it('reports a tap', async () => {
    await gateway.schedule(MEMBER_ID, NOW, TEXT);
    gateway.onReceive(listener);

    tapShownNotification();

    expect(listener.mock.calls).toEqual([[{ memberId: MEMBER_ID, text: TEXT, isOpened: true }]]);
  });

  it('gives the tap that started the app to the first listener only', async () => {
    await gateway.schedule(MEMBER_ID, NOW, TEXT);
    tapShownNotification();
    const secondListener = jest.fn();

    gateway.onReceive(listener);
    gateway.onReceive(secondListener);

    expect(listener.mock.calls).toEqual([[{ memberId: MEMBER_ID, text: TEXT, isOpened: true }]]);
    expect(secondListener).not.toHaveBeenCalled();
  });

  it('ignores a notification with no member id', () => {
    notificationCenter.shownRequests.set('remote', { content: { body: TEXT }, trigger: null });
    gateway.onReceive(listener);

    tapShownNotification();

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports nothing after unsubscribing', async () => {
    const unsubscribe = gateway.onReceive(listener);

    unsubscribe();
    await gateway.schedule(MEMBER_ID, NOW, TEXT);
    tapShownNotification();

    expect(listener).not.toHaveBeenCalled();
  });
});
