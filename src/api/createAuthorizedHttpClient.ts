import { isAxiosError, type AxiosInstance, type InternalAxiosRequestConfig } from 'axios';

import { createAuthClient } from './createAuthClient';
import { ApiError, toRequestError } from './errors';
import { createHttpClient } from './httpClient';
import type { Network } from '../services/Network';

export type SessionEndReason = 'expired' | 'deactivated';

export interface AuthorizationOptions {
  accessToken: string;
  refreshToken: string;
  /** Aborts this session's requests. */
  signal: AbortSignal;
  onSessionEnd: (reason: SessionEndReason) => void;
}

function getSessionEndReason(error: unknown): SessionEndReason | undefined {
  const requestError = toRequestError(error);
  if (!(requestError instanceof ApiError)) return undefined;
  if (requestError.body.errorCode === 'member_deactivated') return 'deactivated';
  return requestError.status === 401 ? 'expired' : undefined;
}

/** A client that is bound to one member's tokens, so no request can go out under another's. */
export function createAuthorizedHttpClient(
  network: Network,
  options: AuthorizationOptions,
): { http: AxiosInstance; getAccessToken: () => string } {
  const http = createHttpClient(network, options.signal);
  const httpWithoutRetry = createHttpClient(network, options.signal);
  const authClient = createAuthClient(network, options.signal);
  let { accessToken } = options;
  let pendingRefresh: Promise<void> | undefined;

  async function refreshAccessToken(): Promise<void> {
    try {
      ({ accessToken } = await authClient.refreshAccessToken(options.refreshToken));
    } catch (error) {
      if (!(error instanceof ApiError) || getSessionEndReason(error)) throw error;
      // The caller would take this status for the answer to its own request, which was not run.
      const message = `token refresh failed: status=${error.status}`;
      throw new ApiError(503, { errorCode: 'service_unavailable', message });
    } finally {
      pendingRefresh = undefined;
    }
  }

  function addAuthorization(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
    config.headers.setAuthorization(`Bearer ${accessToken}`);
    return config;
  }

  async function retryAfterRefresh(error: unknown) {
    const config = isAxiosError(error) ? error.config : undefined;
    if (!config || getSessionEndReason(error) !== 'expired') throw error;
    // Requests that fail together share one refresh, also when it has finished in the meantime.
    if (config.headers.get('Authorization') === `Bearer ${accessToken}`) {
      await (pendingRefresh ??= refreshAccessToken());
    }
    return httpWithoutRetry.request(addAuthorization(config));
  }

  function reportSessionEnd(error: unknown): never {
    const reason = getSessionEndReason(error);
    if (reason) options.onSessionEnd(reason);
    throw error;
  }

  http.interceptors.request.use(addAuthorization);
  http.interceptors.response.use(undefined, retryAfterRefresh);
  http.interceptors.response.use(undefined, reportSessionEnd);
  return { http, getAccessToken: () => accessToken };
}
