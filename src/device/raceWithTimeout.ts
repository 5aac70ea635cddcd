/** Settles like `promise`, or resolves to null when `timeoutMs` elapses first. */
export async function raceWithTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), timeoutMs);
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
