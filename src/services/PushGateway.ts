import type { Unsubscribe } from './Unsubscribe';
import type { AlertKind } from '../generated/zod.gen';

export interface ScheduleOptions {
  /** A notification replaces any scheduled or shown one with the same identifier. */
  identifier?: string;
  kind?: AlertKind;
}

export interface ReceivedNotification {
  memberId: string;
  text: string;
  kind?: AlertKind;
  /** True when the user tapped the notification, and false when it only arrived. */
  isOpened: boolean;
}

export interface PushGateway {
  /** Resolves to null when permission is refused, else the device token or `local:<installId>`. */
  register(): Promise<string | null>;
  /** A tap that started the app is delivered to the first listener. */
  onReceive(listener: (notification: ReceivedNotification) => void): Unsubscribe;
  /** Shows `text` at the timestamp `at`, or at once when `at` has passed. */
  schedule(memberId: string, at: string, text: string, options?: ScheduleOptions): Promise<void>;
  cancel(identifier: string): Promise<void>;
  cancelAll(): Promise<void>;
}
