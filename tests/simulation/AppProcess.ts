import type { Scheduler } from './Scheduler';

/** One run of the app. After a kill, none of its timers, reads, writes or requests completes. */
export class AppProcess {
  isAlive = true;

  constructor(private readonly scheduler: Scheduler) {}

  readonly setTimeout = (callback: () => void, delayMs: number): (() => void) =>
    this.scheduler.setTimeout(() => {
      if (this.isAlive) callback();
    }, delayMs);

  waitForDelay(delayMs: number): Promise<void> {
    return new Promise((resolve) => this.setTimeout(resolve, delayMs));
  }
}
