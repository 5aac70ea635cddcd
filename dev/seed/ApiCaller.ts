import { randomUUID } from 'node:crypto';

import axios, { type Method } from 'axios';

import { MAX_BATCH_SIZE } from '../../src/api/limits';
import type { OperationInput } from '../../src/domain/operations/types';
import { EMPTY_RECORDS, type FarmRecords } from '../../src/domain/records/farmRecords';
import { RecordsBuilder } from '../../src/domain/records/RecordsBuilder';
import {
  zBatchResponse,
  zSyncPage,
  type EventPayload,
  type Operation,
  type OperationResult,
  type SyncPage,
} from '../../src/generated/zod.gen';
import type { ApiResponse } from '../server/state';

type ToEventInput<Payload> = Payload extends EventPayload
  ? Omit<Payload, 'id' | 'netId' | 'at'>
  : never;

/** An event's type and the fields of that type. */
export type EventInput = ToEventInput<EventPayload>;

export function getSuccessBody(route: string, response: ApiResponse): unknown {
  if (response.status >= 300) {
    throw new Error(`${route} failed: response=${JSON.stringify(response)}`);
  }
  return response.body;
}

/** Gives `input` a new id and the current time. Without `version`, no version is checked. */
export function createOperation(input: OperationInput, version?: number): Operation {
  return { ...input, id: randomUUID(), createdAt: new Date().toISOString(), version };
}

/** Calls the public API from Node, for the demo seed, the tests and the benchmarks. */
export class ApiCaller {
  constructor(
    private readonly baseUrl: string,
    private readonly accessToken?: string,
  ) {}

  /** Resolves with any status. */
  async sendRequest(method: Method, path: string, body?: unknown): Promise<ApiResponse> {
    const { status, data } = await axios.request<unknown>({
      method,
      url: this.baseUrl + path,
      data: body,
      headers: this.accessToken ? { Authorization: `Bearer ${this.accessToken}` } : {},
      validateStatus: null,
      // The server is on this machine, so an HTTP_PROXY in the environment must not apply.
      proxy: false,
    });
    return { status, body: data };
  }

  /** Resolves with the body of a 2xx response, and throws on any other status. */
  async callRoute(method: Method, path: string, body?: unknown): Promise<unknown> {
    return getSuccessBody(`${method} ${path}`, await this.sendRequest(method, path, body));
  }

  async sendBatch(operations: readonly unknown[]): Promise<OperationResult[]> {
    const body = await this.callRoute('POST', '/outbox/batch', { operations });
    return zBatchResponse.parse(body).results;
  }

  /** Sends any number of operations in order, and throws unless each is accepted. */
  async sendOperations(operations: readonly Operation[]): Promise<void> {
    for (let offset = 0; offset < operations.length; offset += MAX_BATCH_SIZE) {
      const batch = operations.slice(offset, offset + MAX_BATCH_SIZE);
      const results = await this.sendBatch(batch);
      const index = results.findIndex(({ status }) => status !== 200);
      if (index !== -1) {
        const details = JSON.stringify({ result: results[index], operation: batch[index] });
        throw new Error(`operation at index=${offset + index} was rejected: ${details}`);
      }
    }
  }

  async pullPage({ since, limit }: { since?: string; limit?: number } = {}): Promise<SyncPage> {
    const path = axios.getUri({ url: '/sync', params: { since, limit } });
    return zSyncPage.parse(await this.callRoute('GET', path));
  }

  /** Pulls every page, from the first. */
  async pullRecords(limit?: number): Promise<FarmRecords> {
    const builder = new RecordsBuilder(EMPTY_RECORDS);
    let page: SyncPage | undefined;
    do {
      page = await this.pullPage({ since: page?.cursor, limit });
      builder.upsert(page.records);
    } while (page.hasMore);
    return builder.records;
  }
}
