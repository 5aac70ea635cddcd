import { setImmediate as flushMicrotasks } from 'node:timers/promises';

const START_TIME_MS = Date.parse('2026-06-01T06:00:00Z');

type Callback = () => void | Promise<void>;

/** Virtual time. Callbacks run one at a time in a fixed order, so that a seed reproduces exactly. */
export class Scheduler {
  private elapsedMs = 0;
  private skippedMs = 0;
  private readonly timers: { dueMs: number; callback?: Callback }[] = [];

  /** The true time, in epoch milliseconds. */
  getTime(): number {
    return START_TIME_MS + this.skippedMs + this.elapsedMs;
  }

  /** Advances the time without running a timer, as while every app is suspended. */
  skipTime(durationMs: number): void {
    this.skippedMs += durationMs;
  }

  /** No virtual time passes until the promise that `callback` returns has resolved. */
  setTimeout(callback: Callback, delayMs: number): () => void {
    const timer: (typeof this.timers)[number] = {
      dueMs: this.elapsedMs + Math.round(delayMs),
      callback,
    };
    const index = this.timers.findLastIndex(({ dueMs }) => dueMs <= timer.dueMs) + 1;
    this.timers.splice(index, 0, timer);
    return () => {
      timer.callback = undefined;
    };
  }

  async advanceTime(durationMs: number): Promise<void> {
    const endMs = this.elapsedMs + durationMs;
    await flushMicrotasks();
    for (let timer = this.timers[0]; timer && timer.dueMs <= endMs; timer = this.timers[0]) {
      this.timers.shift();
      this.elapsedMs = timer.dueMs;
      if (!timer.callback) continue;
      await timer.callback();
      await flushMicrotasks();
    }
    this.elapsedMs = endMs;
  }
}
