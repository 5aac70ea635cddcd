import { isAxiosError } from 'axios';

import { zErrorResponse, type ErrorResponse } from '../generated/zod.gen';

/** The API answered with one of its own errors. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorResponse,
  ) {
    super(`API error status=${status} errorCode=${body.errorCode}: ${body.message}`);
    this.name = 'ApiError';
  }
}

/** No reply came from the API, so the outcome is unknown: no signal, a timeout or a captive portal. */
export class ConnectionError extends Error {
  constructor(detail: string) {
    super(`no valid API response: ${detail}`);
    this.name = 'ConnectionError';
  }
}

/** Converts an axios error, which holds the request's tokens. Any other error is returned as it is. */
export function toRequestError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  const body = zErrorResponse.safeParse(error.response?.data);
  return error.response && body.success
    ? new ApiError(error.response.status, body.data)
    : new ConnectionError(error.message);
}
