import { randomUUID } from 'node:crypto';

import {
  EMPTY_RECORDS,
  type FarmRecords,
  type RecordChanges,
} from '../../src/domain/records/farmRecords';
import { mergeRecords } from '../../src/domain/records/RecordsBuilder';
import {
  zRole,
  type Member,
  type Net,
  type NetEvent,
  type Role,
  type Shift,
  type Task,
} from '../../src/generated/zod.gen';

export const TEST_IDS = {
  organisation: '00000000-0000-4000-8000-000000000001',
  site: '00000000-0000-4000-8000-000000000002',
  net: '00000000-0000-4000-8000-000000000003',
  manager: '00000000-0000-4000-8000-000000000011',
  diver: '00000000-0000-4000-8000-000000000012',
  workshop: '00000000-0000-4000-8000-000000000013',
  logistics: '00000000-0000-4000-8000-000000000014',
  cage: '00000000-0000-4000-8000-000000000021',
  secondCage: '00000000-0000-4000-8000-000000000022',
  warehouse: '00000000-0000-4000-8000-000000000023',
  washingStation: '00000000-0000-4000-8000-000000000024',
};

export const TEST_ORGANISATION = {
  name: 'Fjord Salmon',
  siteName: 'Frøya',
  timeZone: 'Europe/Oslo',
};

export const TEST_MEMBER_NAMES: Record<Role, string> = {
  manager: 'Maren Holm',
  diver: 'Dag Eriksen',
  workshop: 'Wenche Berg',
  logistics: 'Lars Moen',
};

export const TEST_LOCATIONS = {
  cage: { name: 'Cage 1', kind: 'cage' },
  secondCage: { name: 'Cage 2', kind: 'cage' },
  warehouse: { name: 'Store A', kind: 'warehouse' },
  washingStation: { name: 'Wash bay', kind: 'washing_station' },
} as const;

const DEFAULT_TIMESTAMP = '2026-06-01T10:00:00.000Z';

/** N-001 with the id `TEST_IDS.net`: clean, at the cage, never tested or treated. */
export function createTestNet(overrides: Partial<Net> = {}): Net {
  return {
    id: TEST_IDS.net,
    orgId: TEST_IDS.organisation,
    code: 'N-001',
    status: 'clean',
    siteId: TEST_IDS.site,
    locationId: TEST_IDS.cage,
    testIntervalDays: 365,
    treatmentIntervalDays: 180,
    minimumStrengthKg: 0,
    archived: false,
    version: 1,
    createdAt: DEFAULT_TIMESTAMP,
    updatedAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

/** The workshop member's wash of the default net, with a new id. */
export function createTestEvent(overrides: Partial<NetEvent> = {}): NetEvent {
  return {
    id: randomUUID(),
    orgId: TEST_IDS.organisation,
    netId: TEST_IDS.net,
    type: 'wash',
    byMemberId: TEST_IDS.workshop,
    at: DEFAULT_TIMESTAMP,
    receivedAt: overrides.at ?? DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

/** The id, name and email follow from `role`, which defaults to manager. */
export function createTestMember(overrides: Partial<Member> = {}): Member {
  const { role = 'manager' } = overrides;
  return {
    id: TEST_IDS[role],
    orgId: TEST_IDS.organisation,
    name: TEST_MEMBER_NAMES[role],
    email: `${role}@netloft.example`,
    role,
    active: true,
    ...overrides,
  };
}

/** The diver's open inspection of the default net, with a new id. */
export function createTestTask(overrides: Partial<Task> = {}): Task {
  return {
    id: randomUUID(),
    orgId: TEST_IDS.organisation,
    netId: TEST_IDS.net,
    type: 'inspection',
    assigneeId: TEST_IDS.diver,
    createdBy: TEST_IDS.manager,
    createdAt: DEFAULT_TIMESTAMP,
    dueDate: '2026-06-08',
    status: 'open',
    ...overrides,
  };
}

/** The diver's open shift, with a new id and no coordinates. */
export function createTestShift(overrides: Partial<Shift> = {}): Shift {
  return {
    id: randomUUID(),
    memberId: TEST_IDS.diver,
    inAt: DEFAULT_TIMESTAMP,
    locationDenied: false,
    ...overrides,
  };
}

/** An organisation with a member of each role, a site and its four locations, plus `changes`. */
export function createTestRecords(changes: RecordChanges = {}): FarmRecords {
  const { organisation: orgId, site: siteId } = TEST_IDS;
  const { name, siteName, timeZone } = TEST_ORGANISATION;
  const locationKeys = Object.keys(TEST_LOCATIONS) as (keyof typeof TEST_LOCATIONS)[];
  const records = mergeRecords(EMPTY_RECORDS, {
    organisations: [{ id: orgId, name, timeZone, createdAt: DEFAULT_TIMESTAMP }],
    members: zRole.options.map((role) => createTestMember({ role })),
    sites: [{ id: siteId, orgId, name: siteName }],
    locations: locationKeys.map((key) => ({ id: TEST_IDS[key], siteId, ...TEST_LOCATIONS[key] })),
  });
  return mergeRecords(records, changes);
}
