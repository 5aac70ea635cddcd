import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ApiResponse } from '../../../dev/server/state';
import type { ErrorCode, Operation } from '../../../src/generated/zod.gen';

export const CAPTIVE_PORTAL_RESPONSE = { status: 200, body: '<html>Sign in to Wi-Fi</html>' };

export function createErrorResponse(status: number, errorCode: ErrorCode): ApiResponse {
  return { status, body: { errorCode, message: 'simulated error' } };
}

export function parseRequestBody({ data }: InternalAxiosRequestConfig): unknown {
  return typeof data === 'string' ? JSON.parse(data) : undefined;
}

export function listSentOperations({ url, body }: { url?: string; body?: unknown }): Operation[] {
  if (url === '/outbox') return [body as Operation];
  return url === '/outbox/batch' ? (body as { operations: Operation[] }).operations : [];
}

/** Settles as an axios adapter does, which rejects on an error status. */
export function settleRequest(
  config: InternalAxiosRequestConfig,
  { status, body }: ApiResponse,
): Promise<AxiosResponse> {
  const data = typeof body === 'string' ? body : JSON.stringify(body);
  const response = { status, statusText: '', headers: {}, data, config };
  return status < 300
    ? Promise.resolve(response)
    : Promise.reject(new AxiosError(`status=${status}`, undefined, config, undefined, response));
}

export function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

export function createTimeoutError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);
}
