import { randomUUID } from 'node:crypto';

import {
  describeOnBothServers,
  expectError,
  expectInvalidField,
  postOperation,
} from './contractSuite';
import type { Net } from '../../src/generated/zod.gen';
import { createTestFarm, type TestFarm } from '../support/testFarm';

const AT = '2024-06-01T10:00:00Z';

describeOnBothServers('invalid operations', (getServer) => {
  // No test here changes a record, so they share a farm.
  let farm: TestFarm;
  let net: Net;
  beforeAll(async () => {
    farm = await createTestFarm(getServer());
    net = await farm.createNet();
  });

  function createValidPayloads() {
    const id = randomUUID();
    const netId = net.id;
    const assigneeId = farm.members.diver.id;
    return {
      'site.create': { id, name: 'Hitra' },
      'location.create': { id, siteId: farm.siteId, name: 'Cage 3', kind: 'cage' },
      'net.create': { id, code: 'N-002', locationId: farm.locationIds.cage },
      'net.update': { id: netId },
      'net.link_tag': { id: netId, tagUid: '04A1B2C3' },
      'event.create': { id, netId, at: AT, type: 'strength_test', breakingStrengthKg: 80 },
      'task.create': { id, netId, assigneeId, type: 'inspection', dueDate: '2024-06-08' },
      'shift.clock_in': { id, at: AT, locationDenied: false, lat: 63.7, lon: 8.5 },
      'member.update': { id: assigneeId },
    };
  }

  function createRawOperation(op: keyof ReturnType<typeof createValidPayloads>, fields = {}) {
    const payload = { ...createValidPayloads()[op], ...fields };
    return { id: randomUUID(), op, payload, createdAt: AT };
  }

  it.each([
    ['site.create', 'name', '   '],
    ['site.create', 'name', 'Hit\u0000ra'],
    ['site.create', 'id', 'AAAAAAAA-0000-4000-8000-000000000000'],
    ['site.create', 'colour', 'blue'],
    ['location.create', 'kind', 'boat'],
    ['net.create', 'code', undefined],
    ['net.create', 'code', 'N'.repeat(41)],
    ['net.create', 'meshMm', 0],
    ['net.create', 'meshMm', '22'],
    ['net.create', 'testIntervalDays', 1.5],
    ['net.create', 'purchaseDate', '2026-02-31'],
    ['net.update', 'code', null],
    ['net.update', 'status', 'deployed'],
    ['net.link_tag', 'tagUid', '04:A1:B2:C3'],
    ['event.create', 'at', '0000-01-01T00:00:00+01:00'],
    ['event.create', 'at', 'yesterday'],
    ['event.create', 'type', 'paint'],
    ['event.create', 'breakingStrengthKg', -1],
    ['event.create', 'breakingStrengthKg', undefined],
    ['event.create', 'passed', true],
    ['event.create', 'chemical', 'Wax coating'],
    ['task.create', 'dueDate', '2101-01-01'],
    ['shift.clock_in', 'lat', 91],
    ['shift.clock_in', 'lon', undefined],
    ['member.update', 'role', 'owner'],
  ] as const)(
    'answers %s with %s=%j by naming the field, and stores nothing',
    async (op, fieldName, value) => {
      const expected = await farm.pullRecords();
      const operation = createRawOperation(op, { [fieldName]: value });

      expectInvalidField(await postOperation(farm, 'manager', operation), fieldName);
      expect(await farm.pullRecords()).toEqual(expected);
    },
  );

  it.each([
    ['id', '1'],
    ['op', 'net.delete'],
    ['payload', null],
    ['createdAt', '1969-12-31T23:59:59Z'],
    ['version', 0],
  ])("names the operation's %s when it is %j", async (fieldName, value) => {
    const operation = { ...createRawOperation('net.update'), [fieldName]: value };

    expectInvalidField(await postOperation(farm, 'manager', operation), fieldName);
  });

  it('validates before it checks the role', async () => {
    const operation = createRawOperation('site.create', { name: '' });

    expectInvalidField(await postOperation(farm, 'diver', operation), 'name');
  });

  it('answers a body that is not JSON with 400', async () => {
    expectError(await postOperation(farm, 'manager', '{"id":'), 400, 'malformed_request');
  });
});
