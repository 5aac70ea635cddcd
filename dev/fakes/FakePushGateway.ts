import { ListenerSet } from './ListenerSet';
import type { Clock } from '../../src/services/Clock';
import type {
  PushGateway,
  ReceivedNotification,
  ScheduleOptions,
} from '../../src/services/PushGateway';

export interface FakeNotification extends ScheduleOptions {
  memberId: string;
  at: string;
  text: string;
}

export class FakePushGateway implements PushGateway {
  isPermissionGranted = true;
  scheduledNotifications: readonly FakeNotification[] = [];
  /** Every notification that was shown, oldest first. A replacement is logged as another one. */
  shownNotifications: readonly FakeNotification[] = [];
  private readonly listeners = new ListenerSet<[ReceivedNotification]>();

  readonly onReceive = this.listeners.addListener;

  constructor(private readonly clock: Clock) {}

  register(): Promise<string | null> {
    return Promise.resolve(this.isPermissionGranted ? 'local:fake-device' : null);
  }

  async schedule(
    memberId: string,
    at: string,
    text: string,
    options?: ScheduleOptions,
  ): Promise<void> {
    if (options?.identifier !== undefined) await this.cancel(options.identifier);
    this.scheduledNotifications = [
      ...this.scheduledNotifications,
      { memberId, at, text, ...options },
    ];
    this.showDueNotifications();
  }

  cancel(identifier: string): Promise<void> {
    this.scheduledNotifications = this.scheduledNotifications.filter(
      (notification) => notification.identifier !== identifier,
    );
    return Promise.resolve();
  }

  cancelAll(): Promise<void> {
    this.scheduledNotifications = [];
    return Promise.resolve();
  }

  /** Shows the scheduled notifications whose time has come on the device's clock. */
  showDueNotifications(): void {
    const nowMs = this.clock.getTime();
    const dueNotifications = this.scheduledNotifications.filter(
      ({ at }) => Date.parse(at) <= nowMs,
    );
    this.scheduledNotifications = this.scheduledNotifications.filter(
      ({ at }) => Date.parse(at) > nowMs,
    );
    this.shownNotifications = [...this.shownNotifications, ...dueNotifications];
    for (const notification of dueNotifications) {
      this.listeners.notifyListeners({ ...notification, isOpened: false });
    }
  }

  openNotification(notification: FakeNotification): void {
    this.listeners.notifyListeners({ ...notification, isOpened: true });
  }
}
