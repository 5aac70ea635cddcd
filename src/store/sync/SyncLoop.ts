import { getBackoffDelayMs, MAX_SYNC_DELAY_MS } from './backoff';
import type { SyncContext } from './SyncContext';
import { SyncCycle } from './SyncCycle';
import type { Socket } from '../../services/Network';
import type { Unsubscribe } from '../../services/Unsubscribe';

/**
 * Runs one sync cycle at a time: on request, on foreground, on reconnect, on a change notification
 * and on a timer.
 */
export class SyncLoop {
  private readonly cycle: SyncCycle;
  private isStarted = false;
  private isCycleRequested = false;
  private runningCycles: Promise<void> | undefined;
  private cycleFailureCount = 0;
  private socket: Socket | undefined;
  private socketFailureCount = 0;
  private cancelTimer: (() => void) | undefined;
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly context: SyncContext) {
    this.cycle = new SyncCycle(context);
  }

  start(): Promise<void> {
    if (!this.isStarted) {
      const { appLifecycle, network } = this.context.services;
      this.isStarted = true;
      this.subscriptions = [
        network.onReconnect(() => this.restartConnection()),
        appLifecycle.onForegroundChange((isForeground) => {
          if (isForeground) this.restartConnection();
          else this.closeSocket();
        }),
      ];
    }
    return this.requestSync();
  }

  /** Resolves once the running cycle has ended. */
  async stop(): Promise<void> {
    this.isStarted = false;
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.cancelTimer?.();
    this.closeSocket();
    await this.runningCycles;
  }

  /** Resolves after a cycle that started after this call, whether or not it succeeded. */
  async requestSync(): Promise<void> {
    if (!this.isStarted) return;
    this.isCycleRequested = true;
    await (this.runningCycles ??= this.runRequestedCycles());
  }

  private async runRequestedCycles(): Promise<void> {
    // Yields until runningCycles is assigned: a store subscriber can request a sync synchronously.
    await Promise.resolve();
    while (this.isStarted && this.isCycleRequested) {
      this.isCycleRequested = false;
      const failure = await this.cycle.run();
      this.cycleFailureCount = failure ? this.cycleFailureCount + 1 : 0;
      if (failure) {
        this.scheduleRetry(this.cycleFailureCount);
      } else {
        // After a successful cycle the access token is known to be valid.
        this.openSocket();
        this.scheduleCycle(MAX_SYNC_DELAY_MS);
      }
    }
    this.runningCycles = undefined;
  }

  private scheduleRetry(failureCount: number): void {
    this.scheduleCycle(getBackoffDelayMs(failureCount, this.context.services.clock.getJitter()));
  }

  private scheduleCycle(delayMs: number): void {
    this.cancelTimer?.();
    if (!this.isStarted) return;
    this.cancelTimer = this.context.services.clock.setTimeout(
      () => void this.requestSync(),
      delayMs,
    );
  }

  private restartConnection(): void {
    // A socket from the previous connection can be dead without having reported it.
    this.closeSocket();
    this.cycleFailureCount = 0;
    this.cycle.restoreRequestSizes();
    void this.requestSync();
  }

  private openSocket(): void {
    if (this.socket || !this.isStarted || !this.context.services.appLifecycle.isForeground())
      return;
    this.socket = this.context.api.subscribeToChanges({
      onChange: () => {
        this.socketFailureCount = 0;
        void this.requestSync();
      },
      // The next cycle refreshes an expired token or learns of a deactivation, then reopens the socket.
      onClose: () => {
        this.socket = undefined;
        this.socketFailureCount += 1;
        this.scheduleRetry(this.socketFailureCount);
      },
    });
  }

  private closeSocket(): void {
    this.socket?.close();
    this.socket = undefined;
  }
}
