import type { StorageBackend } from './StorageBackend';
import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

const MAX_READABLE_VALUE_LENGTH = 2_000_000;

/** Has both platforms' limits: an oversized value cannot be read, and `setItems` is not atomic. */
export class FakeKeyValueStorage implements KeyValueStorage {
  isFull = false;
  /** This many of the next reads fail. */
  failingReadCount = 0;

  constructor(private readonly backend: StorageBackend) {}

  async getItem(key: string): Promise<string | null> {
    if (this.failingReadCount > 0) {
      this.failingReadCount -= 1;
      throw new Error(`simulated read failure: key=${key}`);
    }
    const value = await this.backend.getItem(key);
    if (value !== null && value.length > MAX_READABLE_VALUE_LENGTH) {
      throw new Error(`value exceeds Android's limit: key=${key} length=${value.length}`);
    }
    return value;
  }

  getItems(keys: readonly string[]): Promise<(string | null)[]> {
    return Promise.all(keys.map((key) => this.getItem(key)));
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFull) throw new Error(`simulated full disk: key=${key}`);
    await this.backend.setItem(key, value);
  }

  async setItems(entries: readonly (readonly [string, string])[]): Promise<void> {
    for (const [key, value] of entries) await this.setItem(key, value);
  }

  async removeItems(keys: readonly string[]): Promise<void> {
    for (const key of keys) await this.backend.removeItem(key);
  }

  getAllKeys(): Promise<readonly string[]> {
    return this.backend.getAllKeys();
  }
}
