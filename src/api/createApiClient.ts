import {
  createAuthorizedHttpClient,
  type AuthorizationOptions,
} from './createAuthorizedHttpClient';
import { readBody, requireStatus } from './httpClient';
import { readSyncPage } from './readSyncPage';
import {
  zBatchResponse,
  zInvitation,
  zOperationResponse,
  zOrganisation,
  type InvitationRequest,
  type Operation,
  type OrganisationRequest,
} from '../generated/zod.gen';
import type { Network, Socket } from '../services/Network';

// The reply to a repeat is an empty object, so only strictness tells it from a portal's JSON.
const operationResponseSchema = zOperationResponse.strict();
const batchResponseSchema = zBatchResponse.refine(({ results }) => results.length > 0);

export type ApiClient = ReturnType<typeof createApiClient>;

/** The routes of a signed-in member. */
export function createApiClient(network: Network, options: AuthorizationOptions) {
  const { http, getAccessToken } = createAuthorizedHttpClient(network, options);

  function subscribeToChanges(handlers: { onChange: () => void; onClose: () => void }): Socket {
    const url = http.getUri({ url: '/sync/notifications' }).replace(/^http/, 'ws');
    const socket = network.openSocket(url, {
      onOpen: () => socket.send(JSON.stringify({ accessToken: getAccessToken() })),
      onMessage: handlers.onChange,
      onClose: handlers.onClose,
    });
    return socket;
  }

  return {
    createOrganisation: (body: OrganisationRequest) =>
      readBody(zOrganisation, http.post('/organisations', body)),
    createInvitation: (body: InvitationRequest) =>
      readBody(zInvitation, http.post('/invitations', body)),
    revokeInvitation: (id: string) => requireStatus(204, http.delete(`/invitations/${id}`)),
    setPushToken: (pushToken: string | null) =>
      requireStatus(204, http.put('/me/push-token', { pushToken })),
    getSyncPage: (since: string | undefined, limit: number) =>
      readSyncPage(http.get('/sync', { params: { since, limit } })),
    sendOperation: (operation: Operation) =>
      readBody(operationResponseSchema, http.post('/outbox', operation)),
    sendBatch: (operations: readonly Operation[]) =>
      readBody(batchResponseSchema, http.post('/outbox/batch', { operations })),
    subscribeToChanges,
  };
}
