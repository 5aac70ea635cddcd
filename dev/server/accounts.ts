import { randomUUID } from 'node:crypto';

import { ApiError, parseBody } from './ApiError';
import {
  findMember,
  requireActiveAccount,
  type Account,
  type ApiRequest,
  type ApiResponse,
  type ServerState,
} from './state';
import { MAX_PASSWORD_BYTES } from '../../src/domain/accountFields';
import {
  zEmail,
  zEmailCodeRequest,
  zLoginRequest,
  zPassword,
  zPasswordResetRequest,
  zRefreshTokenRequest,
  zRegistrationRequest,
  type Tokens,
} from '../../src/generated/zod.gen';

export const zNormalizedEmail = zEmail
  .trim()
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+$/);

const NEW_CREDENTIAL_FIELDS = {
  email: zNormalizedEmail,
  password: zPassword.refine((password) => Buffer.byteLength(password) <= MAX_PASSWORD_BYTES),
};

export const zNormalizedRegistration = zRegistrationRequest.extend(NEW_CREDENTIAL_FIELDS);

function issueToken(accountsByToken: Map<string, Account>, account: Account): string {
  const token = randomUUID();
  accountsByToken.set(token, account);
  return token;
}

export function startSession(state: ServerState, account: Account): ApiResponse {
  const tokens: Tokens = {
    accessToken: issueToken(state.accountsByAccessToken, account),
    refreshToken: issueToken(state.accountsByRefreshToken, account),
    memberId: account.id,
    orgId: findMember(account)?.orgId,
  };
  return { status: 200, body: tokens };
}

/** Also revokes the account's tokens. */
export function changePassword(state: ServerState, account: Account, password: string): void {
  account.password = password;
  for (const accountsByToken of [state.accountsByAccessToken, state.accountsByRefreshToken]) {
    for (const [token, owner] of accountsByToken) {
      if (owner === account) accountsByToken.delete(token);
    }
  }
}

export function createAccount(
  state: ServerState,
  { email, name, password }: Omit<Account, 'id'>,
): Account {
  const account = { id: randomUUID(), email, name: name.trim(), password };
  state.accountsByEmail.set(email, account);
  return account;
}

export function requestEmailCode(state: ServerState, { body }: ApiRequest): ApiResponse {
  const { email } = parseBody(zEmailCodeRequest.extend({ email: zNormalizedEmail }), body);
  const code = state.verificationCodes.issueCode(email);
  state.sendMail({ to: email, subject: 'Your Netloft code', text: `Your code:\n\n${code}\n` });
  return { status: 202 };
}

export function registerAccount(state: ServerState, { body }: ApiRequest): ApiResponse {
  const registration = parseBody(zNormalizedRegistration, body);
  if (!state.verificationCodes.verifyCode(registration.email, registration.verificationCode)) {
    throw new ApiError('invalid_verification_code', 'verificationCode');
  }
  if (state.accountsByEmail.has(registration.email)) throw new ApiError('email_taken', 'email');
  state.verificationCodes.deleteCode(registration.email);
  return startSession(state, createAccount(state, registration));
}

export function resetPassword(state: ServerState, { body }: ApiRequest): ApiResponse {
  const reset = parseBody(zPasswordResetRequest.extend(NEW_CREDENTIAL_FIELDS), body);
  const account = state.accountsByEmail.get(reset.email);
  if (!account || !state.verificationCodes.verifyCode(reset.email, reset.verificationCode)) {
    throw new ApiError('invalid_verification_code', 'verificationCode');
  }
  changePassword(state, requireActiveAccount(account), reset.password);
  state.verificationCodes.deleteCode(reset.email);
  return startSession(state, account);
}

export function logIn(state: ServerState, { body }: ApiRequest): ApiResponse {
  const { email, password } = parseBody(zLoginRequest.extend({ email: zNormalizedEmail }), body);
  const account = state.accountsByEmail.get(email);
  if (account?.password !== password) throw new ApiError('invalid_credentials');
  return startSession(state, requireActiveAccount(account));
}

export function refreshAccessToken(state: ServerState, { body }: ApiRequest): ApiResponse {
  const { refreshToken } = parseBody(zRefreshTokenRequest, body);
  const account = requireActiveAccount(state.accountsByRefreshToken.get(refreshToken));
  return { status: 200, body: { accessToken: issueToken(state.accountsByAccessToken, account) } };
}

export function logOut(state: ServerState, { body }: ApiRequest): ApiResponse {
  state.accountsByRefreshToken.delete(parseBody(zRefreshTokenRequest, body).refreshToken);
  return { status: 204 };
}
