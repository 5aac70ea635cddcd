import axios, { type AxiosInstance, type AxiosResponse } from 'axios';
import type * as z from 'zod';

import { ConnectionError, toRequestError } from './errors';
import type { Network } from '../services/Network';

const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(network: Network, signal?: AbortSignal): AxiosInstance {
  return axios.create({
    baseURL: network.apiBaseUrl,
    adapter: network.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    signal,
  });
}

async function receiveResponse(request: Promise<AxiosResponse>): Promise<AxiosResponse<unknown>> {
  try {
    return await request;
  } catch (error) {
    throw toRequestError(error);
  }
}

/** A captive portal also answers 200, so a reply counts only when its body matches `schema`. */
export function parseBody<Body>(
  schema: z.ZodType<Body>,
  { status, data }: { status: number; data: unknown },
): Body {
  const body = schema.safeParse(data);
  if (!body.success) {
    const path = body.error.issues[0]?.path.join('.') ?? '';
    throw new ConnectionError(`status=${status} with an unexpected body at path="${path}"`);
  }
  return body.data;
}

export async function readBody<Body>(
  schema: z.ZodType<Body>,
  request: Promise<AxiosResponse>,
): Promise<Body> {
  return parseBody(schema, await receiveResponse(request));
}

/** For a reply with no body, where only the status tells the API from a captive portal. */
export async function requireStatus(
  expectedStatus: number,
  request: Promise<AxiosResponse>,
): Promise<void> {
  const { status } = await receiveResponse(request);
  if (status !== expectedStatus) {
    throw new ConnectionError(`status=${status}, expected ${expectedStatus}`);
  }
}
