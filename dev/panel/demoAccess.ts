import { createApiClient } from '../../src/api/createApiClient';
import { createAuthClient } from '../../src/api/createAuthClient';
import { MAX_PAGE_SIZE } from '../../src/api/limits';
import type { SlicedSyncPage } from '../../src/api/readSyncPage';
import { normalizeNetCode } from '../../src/domain/netCodes';
import type { Role, Tokens } from '../../src/generated/zod.gen';
import { FakeNetwork } from '../fakes/FakeNetwork';
import { DEMO_PASSWORD, getDemoLogin } from '../seed/demoLogins';

// The panel has its own connection, so it keeps working while the app is switched offline.
function createPanelNetwork(apiBaseUrl: string): FakeNetwork {
  return new FakeNetwork(apiBaseUrl, (url) => new WebSocket(url));
}

export function fetchDemoTokens(apiBaseUrl: string, role: Role): Promise<Tokens> {
  const { email } = getDemoLogin(role);
  return createAuthClient(createPanelNetwork(apiBaseUrl)).signIn({
    email,
    password: DEMO_PASSWORD,
  });
}

/** The UID of the tag on the demo farm's net with `code`, as the server knows it. */
export async function fetchDemoTagUid(
  apiBaseUrl: string,
  code: string,
): Promise<string | undefined> {
  const api = createApiClient(createPanelNetwork(apiBaseUrl), {
    ...(await fetchDemoTokens(apiBaseUrl, 'manager')),
    signal: new AbortController().signal,
    onSessionEnd: () => undefined,
  });
  let page: SlicedSyncPage | undefined;
  do {
    page = await api.getSyncPage(page?.cursor, MAX_PAGE_SIZE);
    const nets = [...page.readSlices()].flatMap((slice) => slice.nets ?? []);
    const net = nets.find((row) => normalizeNetCode(row.code) === normalizeNetCode(code));
    if (net) return net.tagUid;
  } while (page.hasMore);
  return undefined;
}
