import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import { createSerialQueue } from './createSerialQueue';
import { raceWithTimeout } from './raceWithTimeout';
import { zAlertKind } from '../generated/zod.gen';
import { readInstallId } from '../services/installId';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import type { PushGateway, ReceivedNotification } from '../services/PushGateway';
import type { Unsubscribe } from '../services/Unsubscribe';

const CHANNEL_ID = 'alerts';
const DEVICE_TOKEN_TIMEOUT_MS = 5_000;
// Android drops a date that has passed. iOS rounds it down to a second, and then refuses it.
const MIN_DATE_TRIGGER_DELAY_MS = 2_000;

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

const notificationDataSchema = z.object({ memberId: z.string(), kind: zAlertKind.optional() });

async function requestPermission(): Promise<boolean> {
  // Android 13 shows no permission prompt until the app has a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Nets and tasks',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  // On Android, `granted` ignores whether notifications are switched off in the system settings.
  const { status } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return status === Notifications.PermissionStatus.GRANTED;
}

/** The native call rejects on Android without Firebase, and never settles on an offline iPhone. */
async function getDeviceToken(): Promise<string | null> {
  const request = Notifications.getDevicePushTokenAsync().catch(() => null);
  const token = await raceWithTimeout(request, DEVICE_TOKEN_TIMEOUT_MS);
  return typeof token?.data === 'string' ? token.data : null;
}

async function getLocalToken(storage: KeyValueStorage): Promise<string> {
  const installId = await readInstallId(storage);
  if (installId === null) throw new Error('PushGateway.register requires a saved installId');
  return `local:${installId}`;
}

function createTrigger(at: string): Notifications.NotificationTriggerInput {
  const atMs = Date.parse(at);
  // A trigger that names only a channel is immediate.
  if (atMs - Date.now() < MIN_DATE_TRIGGER_DELAY_MS) return { channelId: CHANNEL_ID };
  return {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: atMs,
    channelId: CHANNEL_ID,
  };
}

function subscribeToNotifications(
  listener: (notification: ReceivedNotification) => void,
): Unsubscribe {
  function reportNotification({ request }: Notifications.Notification, isOpened: boolean): void {
    const { success, data } = notificationDataSchema.safeParse(request.content.data);
    if (success) listener({ ...data, text: request.content.body ?? '', isOpened });
  }

  function reportTap({ notification }: Notifications.NotificationResponse): void {
    // The native module keeps the last tap, and would give it to the next listener too.
    Notifications.clearLastNotificationResponse();
    reportNotification(notification, true);
  }

  const subscriptions = [
    Notifications.addNotificationReceivedListener((notification) =>
      reportNotification(notification, false),
    ),
    Notifications.addNotificationResponseReceivedListener(reportTap),
  ];
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createPushGateway(storage: KeyValueStorage): PushGateway {
  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
  });
  // Calls run in order, so that cancelAll at sign-out also covers a schedule that is in progress.
  const enqueueTask = createSerialQueue();

  return {
    async register() {
      if (!(await requestPermission())) return null;
      return (await getDeviceToken()) ?? getLocalToken(storage);
    },

    onReceive: subscribeToNotifications,

    schedule: (memberId, at, text, { identifier, kind } = {}) =>
      enqueueTask(async () => {
        // On Android, an immediate notification leaves a scheduled one with its identifier in place.
        if (identifier !== undefined)
          await Notifications.cancelScheduledNotificationAsync(identifier);
        await Notifications.scheduleNotificationAsync({
          identifier,
          content: { body: text, sound: true, data: kind ? { memberId, kind } : { memberId } },
          trigger: createTrigger(at),
        });
      }),

    cancel: (identifier) =>
      enqueueTask(() => Notifications.cancelScheduledNotificationAsync(identifier)),

    cancelAll: () =>
      enqueueTask(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
      }),
  };
}
