import type { URLSearchParams } from 'node:url';

import { ApiError } from './ApiError';
import type { FarmStore } from './FarmStore';
import type { Switches } from './switches';
import { VerificationCodes } from './VerificationCodes';
import type { Invitation, Member } from '../../src/generated/zod.gen';
import type { Mail } from '../backend/Mailbox';

export interface Account {
  /** Also the member id. */
  id: string;
  email: string;
  name: string;
  password: string;
  /** Copied to the member record when the account joins an organisation. */
  pushToken?: string;
  farm?: FarmStore;
}

export interface PendingInvitation {
  invitation: Invitation;
  farm: FarmStore;
  sender: Member;
}

export interface ServerState {
  accountsByEmail: Map<string, Account>;
  accountsByAccessToken: Map<string, Account>;
  accountsByRefreshToken: Map<string, Account>;
  pendingInvitations: PendingInvitation[];
  verificationCodes: VerificationCodes;
  switches: Switches;
  sendMail: (mail: Mail) => void;
}

export interface ApiRequest {
  accessToken: string;
  pathname: string;
  query: URLSearchParams;
  body: unknown;
}

export interface ApiResponse {
  status: number;
  body?: unknown;
}

export interface Caller {
  farm: FarmStore;
  member: Member;
}

export function createServerState(sendMail: (mail: Mail) => void): ServerState {
  return {
    accountsByEmail: new Map(),
    accountsByAccessToken: new Map(),
    accountsByRefreshToken: new Map(),
    pendingInvitations: [],
    verificationCodes: new VerificationCodes(),
    switches: { delayMs: 0, isOffline: false, isConflictForced: false },
    sendMail,
  };
}

export function findMember(account: Account): Member | undefined {
  return account.farm?.records.members.get(account.id);
}

export function requireActiveAccount(account: Account | undefined): Account {
  if (!account) throw new ApiError('unauthorized');
  if (findMember(account)?.active === false) throw new ApiError('member_deactivated');
  return account;
}

export function authenticateAccount(state: ServerState, accessToken: string): Account {
  return requireActiveAccount(state.accountsByAccessToken.get(accessToken));
}

export function authenticateMember(state: ServerState, accessToken: string): Caller {
  const account = authenticateAccount(state, accessToken);
  const member = findMember(account);
  if (!account.farm || !member) throw new ApiError('organisation_required');
  return { farm: account.farm, member };
}
