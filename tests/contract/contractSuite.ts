import { randomUUID } from 'node:crypto';

import { ApiCaller, createOperation, type EventInput } from '../../dev/seed/ApiCaller';
import type { ApiResponse } from '../../dev/server/state';
import {
  zErrorResponse,
  type ErrorCode,
  type Net,
  type Operation,
  type Role,
} from '../../src/generated/zod.gen';
import { setUpServer } from '../support/farmFixture';
import { startGoServer, startMemoryServer, type TestServer } from '../support/servers';
import type { TestFarm } from '../support/testFarm';

const SERVERS: { name: string; startServer: () => Promise<TestServer> }[] = [
  { name: 'in-memory', startServer: startMemoryServer },
  { name: 'Go', startServer: startGoServer },
];

/** Defines the same tests for both servers. The tests of one suite share a server. */
export function describeOnBothServers(
  subject: string,
  defineTests: (getServer: () => TestServer) => void,
): void {
  describe.each(SERVERS)(`${subject} on the $name server`, ({ startServer }) => {
    defineTests(setUpServer(startServer));
  });
}

export function postWithoutToken(server: TestServer, path: string, body: unknown) {
  return new ApiCaller(server.baseUrl).sendRequest('POST', path, body);
}

export function postOperation(farm: TestFarm, role: Role, operation: unknown) {
  return farm.getCaller(role).sendRequest('POST', '/outbox', operation);
}

/** An event dated now, which carries the version of `net`. */
export function createEventOperation(net: Net, input: EventInput): Operation {
  const payload = { id: randomUUID(), netId: net.id, at: new Date().toISOString(), ...input };
  return createOperation({ op: 'event.create', payload }, net.version);
}

export function expectError(actual: ApiResponse, status: number, errorCode: ErrorCode): void {
  expect(actual).toMatchObject({ status, body: { errorCode } });
}

export function expectInvalidField(actual: ApiResponse, fieldName: string): void {
  expectError(actual, 422, 'validation_failed');
  expect(Object.keys(zErrorResponse.parse(actual.body).fieldErrors ?? {})).toEqual([fieldName]);
}
