import { URL } from 'node:url';

import type { Method } from 'axios';

import { ApiCaller } from '../../dev/seed/ApiCaller';
import { ApiError } from '../../dev/server/ApiError';
import { FarmStore } from '../../dev/server/FarmStore';
import { findHandler } from '../../dev/server/routes';
import { createServerState, type ApiResponse } from '../../dev/server/state';
import { listRows } from '../../src/domain/records/recordChanges';
import type { Role } from '../../src/generated/zod.gen';
import { createTestMember, createTestRecords, TEST_IDS } from '../support/records';
import type { TestFarm } from '../support/testFarm';

export interface FarmRequest {
  method: Method;
  /** The path and the query. */
  url: string;
  accessToken?: string;
  body?: unknown;
}

export interface FarmAccount {
  id: string;
  name: string;
  email: string;
  password: string;
}

/** A farm with a member of each role, on either server. */
export interface FarmApi {
  members: Record<Role, FarmAccount>;
  cageId: string;
  sendRequest: (request: FarmRequest, timeMs: number) => Promise<ApiResponse>;
}

/** The in-memory server's handlers are synchronous, and read the time with `new Date()`. */
function runAtTime<Result>(timeMs: number, callback: () => Result): Result {
  const SystemDate = Date;
  globalThis.Date = new Proxy(SystemDate, {
    construct: (target, args) =>
      Reflect.construct(target, args.length > 0 ? args : [timeMs]) as Date,
  });
  try {
    return callback();
  } finally {
    globalThis.Date = SystemDate;
  }
}

/** Calls the in-memory server's handlers directly, at the virtual time. */
export function createMemoryFarmApi(farm = new FarmStore()): FarmApi {
  const state = createServerState(() => undefined);
  farm.commitChanges(listRows(createTestRecords()));

  function addAccount(role: Role): FarmAccount {
    const { id, name, email } = createTestMember({ role });
    const account = { id, name, email, password: 'test-password' };
    state.accountsByEmail.set(email, { ...account, farm });
    return account;
  }

  function handleRequest({ method, url, accessToken = '', body }: FarmRequest): ApiResponse {
    const { pathname, searchParams: query } = new URL(url, 'http://localhost');
    try {
      return findHandler(method, pathname)(state, { accessToken, pathname, query, body });
    } catch (error) {
      if (error instanceof ApiError) return { status: error.status, body: error.body };
      throw error;
    }
  }

  return {
    members: {
      manager: addAccount('manager'),
      diver: addAccount('diver'),
      workshop: addAccount('workshop'),
      logistics: addAccount('logistics'),
    },
    cageId: TEST_IDS.cage,
    sendRequest: (request, timeMs) =>
      Promise.resolve(runAtTime(timeMs, () => handleRequest(request))),
  };
}

/** Sends real HTTP requests. That server keeps the real time, so a seed does not reproduce exactly. */
export function createHttpFarmApi({ server, members, locationIds }: TestFarm): FarmApi {
  return {
    members,
    cageId: locationIds.cage,
    sendRequest: ({ method, url, accessToken, body }) =>
      new ApiCaller(server.baseUrl, accessToken).sendRequest(method, url, body),
  };
}
