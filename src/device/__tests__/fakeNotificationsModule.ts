import type { NotificationHandler, NotificationRequestInput } from 'expo-notifications';
import { Platform } from 'react-native';

interface FakeNotification {
  request: NotificationRequestInput;
}

interface FakeResponse {
  notification: FakeNotification;
}

class NotificationCenter {
  permission = { status: 'granted', granted: true };
  getDeviceToken = (): Promise<string> => Promise.resolve('device-token');
  channelIds = new Set<string>();
  scheduledRequests = new Map<string, NotificationRequestInput>();
  shownRequests = new Map<string, NotificationRequestInput>();
  handler?: NotificationHandler;
  lastResponse: FakeResponse | null = null;
  arrivalListeners = new Set<(notification: FakeNotification) => void>();
  tapListeners = new Set<(response: FakeResponse) => void>();
}

export const notificationCenter = new NotificationCenter();

export function resetNotificationCenter(): void {
  Object.assign(notificationCenter, new NotificationCenter());
}

export function tapShownNotification(): void {
  const [request] = notificationCenter.shownRequests.values();
  if (!request) throw new Error('shownRequests is empty');
  const response = { notification: { request } };
  notificationCenter.lastResponse = response;
  notificationCenter.tapListeners.forEach((listener) => listener(response));
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** The part of expo-notifications that the adapter uses, on top of `notificationCenter`. */
export const fakeNotificationsModule = {
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },

  setNotificationChannelAsync: (channelId: string) => notificationCenter.channelIds.add(channelId),
  requestPermissionsAsync() {
    const canPrompt = Platform.OS === 'ios' || notificationCenter.channelIds.size > 0;
    return canPrompt ? notificationCenter.permission : { status: 'undetermined', granted: false };
  },
  getDevicePushTokenAsync: async () => ({ data: await notificationCenter.getDeviceToken() }),

  scheduleNotificationAsync(request: NotificationRequestInput) {
    const { identifier = 'generated', trigger } = request;
    if (trigger && 'date' in trigger) {
      notificationCenter.scheduledRequests.set(identifier, request);
    } else {
      notificationCenter.shownRequests.set(identifier, request);
      notificationCenter.arrivalListeners.forEach((listener) => listener({ request }));
    }
  },
  cancelScheduledNotificationAsync: (identifier: string) =>
    notificationCenter.scheduledRequests.delete(identifier),
  cancelAllScheduledNotificationsAsync: () => notificationCenter.scheduledRequests.clear(),
  dismissAllNotificationsAsync: () => notificationCenter.shownRequests.clear(),

  setNotificationHandler(handler: NotificationHandler) {
    notificationCenter.handler = handler;
  },
  addNotificationReceivedListener: (listener: (notification: FakeNotification) => void) =>
    addListener(notificationCenter.arrivalListeners, listener),
  addNotificationResponseReceivedListener: (listener: (response: FakeResponse) => void) =>
    addListener(notificationCenter.tapListeners, listener),
  getLastNotificationResponse: () => notificationCenter.lastResponse,
  clearLastNotificationResponse() {
    notificationCenter.lastResponse = null;
  },
};
