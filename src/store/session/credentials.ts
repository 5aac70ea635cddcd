import * as z from 'zod';

import type { Tokens } from '../../generated/zod.gen';
import { readInstallId, saveInstallId } from '../../services/installId';
import type { Services } from '../../services/Services';
import { parseStoredValue } from '../parseStoredValue';
import { throwStorageError } from '../StorageError';

const CREDENTIALS_KEY = 'credentials';

const credentialsSchema = z.object({
  memberId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
  hasOrganisation: z.boolean(),
});

export type Credentials = z.infer<typeof credentialsSchema>;

export function toCredentials({ orgId, ...tokens }: Tokens): Credentials {
  return { ...tokens, hasOrganisation: orgId !== undefined };
}

/** Rejects when a read fails, which is not the same as being signed out. */
export async function readCredentials(services: Services): Promise<Credentials | undefined> {
  if ((await readInstallId(services.storage)) === null) {
    // The iOS keychain outlives the app, so a new installation can find a previous owner's tokens.
    await removeCredentials(services);
    await saveInstallId(services.storage, services.createId());
  }
  return parseStoredValue(credentialsSchema, await services.secureStorage.getItem(CREDENTIALS_KEY));
}

export function saveCredentials(services: Services, credentials: Credentials): Promise<void> {
  return services.secureStorage
    .setItem(CREDENTIALS_KEY, JSON.stringify(credentials))
    .catch(throwStorageError);
}

export function removeCredentials(services: Services): Promise<void> {
  return services.secureStorage.removeItem(CREDENTIALS_KEY).catch(throwStorageError);
}
