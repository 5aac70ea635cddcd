import { randomUUID } from 'node:crypto';

import { ApiError, parseBody } from './ApiError';
import { FarmStore } from './FarmStore';
import {
  authenticateAccount,
  findMember,
  type ApiRequest,
  type ApiResponse,
  type ServerState,
} from './state';
import { updateFields } from '../../src/domain/operations/updateFields';
import { zOrganisationRequest, zPushTokenRequest } from '../../src/generated/zod.gen';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export function createOrganisation(state: ServerState, request: ApiRequest): ApiResponse {
  const account = authenticateAccount(state, request.accessToken);
  const { name, siteName, timeZone } = parseBody(zOrganisationRequest, request.body);
  if (!isTimeZone(timeZone)) throw new ApiError('validation_failed', 'timeZone');
  if (account.farm) throw new ApiError('already_in_organisation');

  const orgId = randomUUID();
  const createdAt = new Date().toISOString();
  const organisation = { id: orgId, name: name.trim(), timeZone, createdAt };
  const { id, email, pushToken } = account;
  account.farm = new FarmStore();
  account.farm.commitChanges({
    organisations: [organisation],
    members: [{ id, orgId, name: account.name, email, role: 'manager', active: true, pushToken }],
    sites: [{ id: randomUUID(), orgId, name: siteName.trim() }],
  });
  return { status: 201, body: organisation };
}

export function setPushToken(state: ServerState, request: ApiRequest): ApiResponse {
  const account = authenticateAccount(state, request.accessToken);
  const { pushToken } = parseBody(zPushTokenRequest, request.body);
  account.pushToken = pushToken ?? undefined;
  const member = findMember(account);
  if (member) account.farm?.commitChanges({ members: [updateFields(member, { pushToken })] });
  return { status: 204 };
}
