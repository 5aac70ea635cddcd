import { randomUUID } from 'node:crypto';

import { TEST_LOCATIONS, TEST_MEMBER_NAMES, TEST_ORGANISATION } from './records';
import type { TestServer } from './servers';
import {
  addMember,
  createOrganisation,
  registerAccount,
  type AccountFields,
} from '../../dev/seed/accountFlows';
import { ApiCaller, createOperation, type EventInput } from '../../dev/seed/ApiCaller';
import type { OperationInput } from '../../src/domain/operations/types';
import type { FarmRecords } from '../../src/domain/records/farmRecords';
import {
  zOperationResponse,
  type Net,
  type NetCreatePayload,
  type Role,
  type Tokens,
} from '../../src/generated/zod.gen';

interface TestMember extends AccountFields {
  id: string;
  tokens: Tokens;
}

export interface TestFarm<Server extends TestServer = TestServer> {
  server: Server;
  orgId: string;
  siteId: string;
  locationIds: Record<keyof typeof TEST_LOCATIONS, string>;
  members: Record<Role, TestMember>;
  /** Calls any route with the member's `tokens.accessToken`. */
  getCaller: (role: Role) => ApiCaller;
  /** Throws unless each operation is accepted. */
  sendOperations: (role: Role, inputs: OperationInput[]) => Promise<void>;
  /** By default N-001, clean, at the cage. */
  createNet: (fields?: Partial<NetCreatePayload> & { tagUid?: string }) => Promise<Net>;
  /** Returns the event's id. `at` defaults to now. */
  createEvent: (role: Role, input: EventInput & { netId: string; at?: string }) => Promise<string>;
  /** The records that `role` can see, by default the manager. */
  pullRecords: (role?: Role) => Promise<FarmRecords>;
}

/** The fields of a new account, with an email that no other test uses. */
export function createAccountFields(role: Role): AccountFields {
  const email = `${role}-${randomUUID().slice(-12)}@netloft.example`;
  return { name: TEST_MEMBER_NAMES[role], email, password: 'test-password' };
}

async function createOrganisationWithMembers(server: TestServer) {
  const account = createAccountFields('manager');
  const tokens = await registerAccount(server, account);
  const caller = new ApiCaller(server.baseUrl, tokens.accessToken);
  const { id: siteId, orgId } = await createOrganisation(caller, TEST_ORGANISATION);
  const manager = { ...account, id: tokens.memberId, tokens: { ...tokens, orgId } };

  const addCrewMember = async (role: Role): Promise<TestMember> => {
    const crewAccount = createAccountFields(role);
    const crewTokens = await addMember(server, caller, { ...crewAccount, role });
    return { ...crewAccount, id: crewTokens.memberId, tokens: crewTokens };
  };
  const [diver, workshop, logistics] = await Promise.all([
    addCrewMember('diver'),
    addCrewMember('workshop'),
    addCrewMember('logistics'),
  ]);
  return { orgId, siteId, members: { manager, diver, workshop, logistics } };
}

async function sendNetOperation(caller: ApiCaller, input: OperationInput): Promise<Net> {
  const body = await caller.callRoute('POST', '/outbox', createOperation(input));
  const net = zOperationResponse.parse(body).records?.nets[0];
  if (!net) throw new Error(`response to op=${input.op} has no net`);
  return net;
}

/** Creates a new organisation with a member of each role, through the public API. */
export async function createTestFarm<Server extends TestServer>(
  server: Server,
): Promise<TestFarm<Server>> {
  const { orgId, siteId, members } = await createOrganisationWithMembers(server);
  const getCaller = (role: Role) => new ApiCaller(server.baseUrl, members[role].tokens.accessToken);
  const sendOperations = (role: Role, inputs: OperationInput[]) =>
    getCaller(role).sendOperations(inputs.map((input) => createOperation(input)));

  const createLocation = async (key: keyof typeof TEST_LOCATIONS) => {
    const payload = { id: randomUUID(), siteId, ...TEST_LOCATIONS[key] };
    await sendOperations('manager', [{ op: 'location.create', payload }]);
    return payload.id;
  };
  const locationIds = {
    cage: await createLocation('cage'),
    secondCage: await createLocation('secondCage'),
    warehouse: await createLocation('warehouse'),
    washingStation: await createLocation('washingStation'),
  };

  return {
    server,
    orgId,
    siteId,
    locationIds,
    members,
    getCaller,
    sendOperations,
    createNet: async ({ tagUid, ...fields } = {}) => {
      const manager = getCaller('manager');
      const payload = { id: randomUUID(), code: 'N-001', locationId: locationIds.cage, ...fields };
      const net = await sendNetOperation(manager, { op: 'net.create', payload });
      if (tagUid === undefined) return net;
      return sendNetOperation(manager, { op: 'net.link_tag', payload: { id: net.id, tagUid } });
    },
    createEvent: async (role, input) => {
      const payload = { ...input, id: randomUUID(), at: input.at ?? new Date().toISOString() };
      await sendOperations(role, [{ op: 'event.create', payload }]);
      return payload.id;
    },
    pullRecords: (role = 'manager') => getCaller(role).pullRecords(),
  };
}
