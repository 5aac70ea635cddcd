import * as z from 'zod';

import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { parseStoredValue } from '../parseStoredValue';
import { throwStorageError } from '../StorageError';

const alertSettingsSchema = z.object({
  /** Null when notifications are off on this phone. */
  pushToken: z.string().nullable(),
  /** Kept outside the cache, so that neither a cache reset nor a new sign-in repeats an alert. */
  shownAlertIds: z.array(z.string()),
});

export type AlertSettings = z.infer<typeof alertSettingsSchema>;

const getKey = (memberId: string) => `alerts/${memberId}`;

/** Undefined before the member's first sign-in on this phone. */
export async function readAlertSettings(
  storage: KeyValueStorage,
  memberId: string,
): Promise<AlertSettings | undefined> {
  return parseStoredValue(alertSettingsSchema, await storage.getItem(getKey(memberId)));
}

export function saveAlertSettings(
  storage: KeyValueStorage,
  memberId: string,
  settings: AlertSettings,
): Promise<void> {
  return storage.setItem(getKey(memberId), JSON.stringify(settings)).catch(throwStorageError);
}
