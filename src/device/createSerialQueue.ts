/** Returns a function that starts each task once the previous task has resolved or rejected. */
export function createSerialQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
