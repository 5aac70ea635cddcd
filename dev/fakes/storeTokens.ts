import type { Tokens } from '../../src/generated/zod.gen';
import { saveInstallId } from '../../src/services/installId';
import type { Services } from '../../src/services/Services';
import { saveCredentials, toCredentials } from '../../src/store/session/credentials';

/** Leaves storage as a sign-in does, so that the app's next start opens as that member. */
export async function storeTokens(services: Services, tokens: Tokens): Promise<void> {
  await saveInstallId(services.storage, services.createId());
  await saveCredentials(services, toCredentials(tokens));
}
