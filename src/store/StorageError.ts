/** The phone's storage refused a write, usually because it is full. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super(`storage write failed: ${String(cause)}`, { cause });
    this.name = 'StorageError';
  }
}

export function throwStorageError(cause: unknown): never {
  throw new StorageError(cause);
}
