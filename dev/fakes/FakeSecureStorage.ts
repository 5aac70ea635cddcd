import type { StorageBackend } from './StorageBackend';
import type { SecureStorage } from '../../src/services/SecureStorage';

const MAX_VALUE_LENGTH = 2048;

function toBackendKey(key: string): string {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`invalid secure storage key: key=${key}`);
  return `secure/${key}`;
}

export class FakeSecureStorage implements SecureStorage {
  constructor(private readonly backend: StorageBackend) {}

  async getItem(key: string): Promise<string | null> {
    return this.backend.getItem(toBackendKey(key));
  }

  async setItem(key: string, value: string): Promise<void> {
    if (value.length > MAX_VALUE_LENGTH) {
      throw new Error(`secure storage value too long: key=${key} length=${value.length}`);
    }
    await this.backend.setItem(toBackendKey(key), value);
  }

  async removeItem(key: string): Promise<void> {
    await this.backend.removeItem(toBackendKey(key));
  }
}
