import {
  logIn,
  logOut,
  refreshAccessToken,
  registerAccount,
  requestEmailCode,
  resetPassword,
} from './accounts';
import { ApiError, parseBody } from './ApiError';
import { acceptInvitation, createInvitation, revokeInvitation } from './invitations';
import { createOrganisation, setPushToken } from './organisations';
import { applyOperationBatch, applySingleOperation } from './outbox';
import { getSyncPage } from './pull';
import type { ApiRequest, ApiResponse, ServerState } from './state';
import { zSwitches } from './switches';

type Handler = (state: ServerState, request: ApiRequest) => ApiResponse;

export const SWITCHES_PATH = '/dev/switches';

function updateSwitches({ switches }: ServerState, { body }: ApiRequest): ApiResponse {
  return { status: 200, body: Object.assign(switches, parseBody(zSwitches.partial(), body)) };
}

const HANDLERS_BY_ROUTE: Record<string, Handler> = {
  'POST /auth/email-codes': requestEmailCode,
  'POST /auth/register': registerAccount,
  'POST /auth/accept-invitation': acceptInvitation,
  'POST /auth/reset-password': resetPassword,
  'POST /auth/login': logIn,
  'POST /auth/refresh': refreshAccessToken,
  'POST /auth/logout': logOut,
  'POST /organisations': createOrganisation,
  'POST /invitations': createInvitation,
  'DELETE /invitations/{id}': revokeInvitation,
  'PUT /me/push-token': setPushToken,
  'GET /sync': getSyncPage,
  'POST /outbox': applySingleOperation,
  'POST /outbox/batch': applyOperationBatch,
  'GET /healthz': () => ({ status: 200 }),
  [`PUT ${SWITCHES_PATH}`]: updateSwitches,
};

export function findHandler(method: string, pathname: string): Handler {
  const routePath = pathname.replace(/^\/invitations\/[^/]+$/, '/invitations/{id}');
  const handler = HANDLERS_BY_ROUTE[`${method} ${routePath}`];
  if (!handler) throw new ApiError('not_found');
  return handler;
}
