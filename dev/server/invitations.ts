import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import {
  changePassword,
  createAccount,
  startSession,
  zNormalizedEmail,
  zNormalizedRegistration,
} from './accounts';
import { ApiError, parseBody } from './ApiError';
import {
  authenticateMember,
  type ApiRequest,
  type ApiResponse,
  type Caller,
  type PendingInvitation,
  type ServerState,
} from './state';
import { zInvitationRequest, type Invitation, type Member } from '../../src/generated/zod.gen';

const INVITATION_LIFETIME_MS = 7 * millisecondsInDay;

function authenticateManager(state: ServerState, accessToken: string): Caller {
  const caller = authenticateMember(state, accessToken);
  if (caller.member.role !== 'manager') throw new ApiError('forbidden');
  return caller;
}

/** Invalidates the matching invitations, and returns their deleted records for the next commit. */
export function closeInvitations(
  state: ServerState,
  isMatch: (pending: PendingInvitation) => boolean,
): Invitation[] {
  const matches = state.pendingInvitations.filter(isMatch);
  state.pendingInvitations = state.pendingInvitations.filter((pending) => !isMatch(pending));
  return matches.map(({ invitation }) => ({ ...invitation, deleted: true }));
}

export function createInvitation(state: ServerState, request: ApiRequest): ApiResponse {
  const { farm, member } = authenticateManager(state, request.accessToken);
  const schema = zInvitationRequest.extend({ email: zNormalizedEmail });
  const { email, role } = parseBody(schema, request.body);
  if (state.accountsByEmail.get(email)?.farm === farm) {
    throw new ApiError('already_in_organisation', 'email');
  }

  const replacedInvitations = closeInvitations(
    state,
    (pending) => pending.farm === farm && pending.invitation.email === email,
  );
  const expiresAt = new Date(Date.now() + INVITATION_LIFETIME_MS).toISOString();
  const invitation = { id: randomUUID(), email, role, expiresAt };
  state.pendingInvitations.push({ invitation, farm, sender: member });
  farm.commitChanges({ invitations: [...replacedInvitations, invitation] });
  state.sendMail({
    to: email,
    subject: `${member.name} invited you to Netloft`,
    text: `Your invitation code:\n\n${state.verificationCodes.issueCode(invitation.id)}\n`,
  });
  return { status: 201, body: invitation };
}

export function revokeInvitation(state: ServerState, request: ApiRequest): ApiResponse {
  const { farm } = authenticateManager(state, request.accessToken);
  const invitationId = request.pathname.split('/').at(-1);
  const invitations = closeInvitations(
    state,
    (pending) => pending.farm === farm && pending.invitation.id === invitationId,
  );
  if (invitations.length === 0) throw new ApiError('not_found');
  farm.commitChanges({ invitations });
  return { status: 204 };
}

export function acceptInvitation(state: ServerState, { body }: ApiRequest): ApiResponse {
  const registration = parseBody(zNormalizedRegistration, body);
  const { email, verificationCode } = registration;
  const accepted = state.pendingInvitations.find(
    ({ invitation }) =>
      invitation.email === email &&
      state.verificationCodes.verifyCode(invitation.id, verificationCode),
  );
  if (!accepted) throw new ApiError('invalid_verification_code', 'verificationCode');
  const account = state.accountsByEmail.get(email) ?? createAccount(state, registration);
  if (account.farm) throw new ApiError('already_in_organisation');

  const member: Member = {
    id: account.id,
    orgId: accepted.sender.orgId,
    name: registration.name.trim(),
    email,
    role: accepted.invitation.role,
    active: true,
    pushToken: account.pushToken,
  };
  changePassword(state, account, registration.password);
  account.farm = accepted.farm;
  account.farm.commitChanges({
    members: [member],
    invitations: closeInvitations(state, (pending) => pending === accepted),
  });
  return startSession(state, account);
}
