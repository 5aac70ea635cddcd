import { NativeModules } from 'react-native';

import type * as StorageModule from '../storage';

type NativeCallback = (error: { message: string } | null, result?: unknown) => void;

const values = new Map<string, string>();
let nativeError: { message: string } | null;

// AsyncStorage looks up its native module on import, so the adapter is loaded after this.
NativeModules.RNCAsyncStorage = {
  // Android returns rows in the database's order, not in the order of `keys`.
  multiGet(keys: string[], callback: NativeCallback) {
    const rows = [...keys].sort().map((key) => [key, values.get(key) ?? null]);
    callback(nativeError, rows);
  },
  multiSet(entries: [string, string][], callback: NativeCallback) {
    entries.forEach(([key, value]) => values.set(key, value));
    callback(nativeError);
  },
  multiRemove(keys: string[], callback: NativeCallback) {
    keys.forEach((key) => values.delete(key));
    callback(nativeError);
  },
  getAllKeys: (callback: NativeCallback) => callback(nativeError, [...values.keys()]),
};
const { storage } = jest.requireActual<typeof StorageModule>('../storage');

beforeEach(() => {
  values.clear();
  nativeError = null;
});

it('reads a value that it wrote', async () => {
  await storage.setItem('outbox', '[]');

  expect(await storage.getItem('outbox')).toBe('[]');
});

it('returns values in the order of their keys', async () => {
  await storage.setItems([
    ['events', '1'],
    ['nets', '2'],
  ]);

  expect(await storage.getItems(['nets', 'events'])).toEqual(['2', '1']);
});

it('returns null for a missing key', async () => {
  expect(await storage.getItems(['nets'])).toEqual([null]);
});

it('accepts an empty batch', async () => {
  await expect(storage.setItems([])).resolves.toBeUndefined();
});

it('removes only the given keys', async () => {
  await storage.setItems([
    ['nets', '1'],
    ['outbox', '2'],
  ]);

  await storage.removeItems(['nets']);

  expect(await storage.getAllKeys()).toEqual(['outbox']);
});

it('rejects a failed read', async () => {
  nativeError = { message: 'Row too big to fit into CursorWindow' };

  await expect(storage.getItems(['events'])).rejects.toThrow('Row too big');
});

it('rejects a failed write', async () => {
  nativeError = { message: 'database or disk is full' };

  await expect(storage.setItems([['outbox', '[]']])).rejects.toThrow('disk is full');
});
