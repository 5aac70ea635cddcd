import { createHttpClient, readBody, requireStatus } from './httpClient';
import {
  zRefreshResponse,
  zTokens,
  type LoginRequest,
  type PasswordResetRequest,
  type RegistrationRequest,
} from '../generated/zod.gen';
import type { Network } from '../services/Network';

/** The routes that take no access token. */
export function createAuthClient(network: Network, signal?: AbortSignal) {
  const http = createHttpClient(network, signal);
  return {
    requestEmailCode: (email: string) =>
      requireStatus(202, http.post('/auth/email-codes', { email })),
    register: (body: RegistrationRequest) => readBody(zTokens, http.post('/auth/register', body)),
    acceptInvitation: (body: RegistrationRequest) =>
      readBody(zTokens, http.post('/auth/accept-invitation', body)),
    resetPassword: (body: PasswordResetRequest) =>
      readBody(zTokens, http.post('/auth/reset-password', body)),
    signIn: (body: LoginRequest) => readBody(zTokens, http.post('/auth/login', body)),
    refreshAccessToken: (refreshToken: string) =>
      readBody(zRefreshResponse, http.post('/auth/refresh', { refreshToken })),
    signOut: (refreshToken: string) =>
      requireStatus(204, http.post('/auth/logout', { refreshToken })),
  };
}
