/** Runs asynchronous functions one at a time, in the order of the calls. */
export class SerialQueue {
  private tail: Promise<unknown> = Promise.resolve();

  run<Result>(callback: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(callback);
    this.tail = result.catch(() => undefined);
    return result;
  }

  async waitUntilIdle(): Promise<void> {
    await this.tail;
  }
}
