import type { KeyValueStorage } from './KeyValueStorage';

const INSTALL_ID_KEY = 'installId';

/** Null on the first start after an installation, until `saveInstallId` is called. */
export function readInstallId(storage: KeyValueStorage): Promise<string | null> {
  return storage.getItem(INSTALL_ID_KEY);
}

export function saveInstallId(storage: KeyValueStorage, installId: string): Promise<void> {
  return storage.setItem(INSTALL_ID_KEY, installId);
}
