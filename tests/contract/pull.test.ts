import { randomUUID } from 'node:crypto';

import { describeOnBothServers, expectError, expectInvalidField } from './contractSuite';
import { countRows } from '../../src/domain/records/recordChanges';
import type { Role } from '../../src/generated/zod.gen';
import { updateMember } from '../support/farmMembers';
import { createTestFarm, type TestFarm } from '../support/testFarm';

describeOnBothServers('GET /sync', (getServer) => {
  let farm: TestFarm;
  beforeEach(async () => {
    farm = await createTestFarm(getServer());
  });

  const pullPage = (role: Role, since?: string) => farm.getCaller(role).pullPage({ since });

  describe('paging', () => {
    it('returns an empty last page when nothing changed', async () => {
      const { cursor } = await pullPage('manager');

      const actual = await pullPage('manager', cursor);

      expect(actual).toMatchObject({ hasMore: false, isCacheReset: false });
      expect(countRows(actual.records)).toBe(0);
    });

    it('returns each record that changed after the cursor once, in its latest version', async () => {
      const { cursor } = await pullPage('manager');
      const net = await farm.createNet({ tagUid: '04A1B2C3' });

      const { records } = await pullPage('manager', cursor);

      expect(records.nets).toEqual([net]);
      expect(countRows(records)).toBe(1);
    });

    it('sets hasMore when the limit ends a page', async () => {
      expect((await farm.getCaller('manager').pullPage({ limit: 1 })).hasMore).toBe(true);
    });

    it.each([1, 3])('gives the same records in pages of limit=%i as in one page', async (limit) => {
      const net = await farm.createNet({ tagUid: '04A1B2C3' });
      await farm.createEvent('workshop', { netId: net.id, type: 'wash' });

      const actual = await farm.getCaller('manager').pullRecords(limit);

      expect(actual).toEqual(await farm.pullRecords());
    });

    it('sends a deleted record with its name', async () => {
      const { cursor } = await pullPage('diver');
      const payload = { id: farm.locationIds.secondCage };
      await farm.sendOperations('manager', [{ op: 'location.delete', payload }]);

      const { records } = await pullPage('diver', cursor);

      expect(records.locations).toMatchObject([{ name: 'Cage 2', deleted: true }]);
    });

    it('refuses a malformed cursor', async () => {
      const actual = await farm.getCaller('diver').sendRequest('GET', '/sync?since=not-a-cursor');

      expectError(actual, 400, 'invalid_cursor');
    });

    it.each(['0', '5001', 'many'])('refuses limit=%s', async (limit) => {
      const actual = await farm.getCaller('diver').sendRequest('GET', `/sync?limit=${limit}`);

      expectInvalidField(actual, 'limit');
    });
  });

  describe('visibility', () => {
    async function clockIn(role: Role): Promise<string> {
      const payload = { id: randomUUID(), at: new Date().toISOString(), locationDenied: true };
      await farm.sendOperations(role, [{ op: 'shift.clock_in', payload }]);
      return payload.id;
    }

    it('gives a crew member only their own shifts', async () => {
      const ownShiftId = await clockIn('diver');
      await clockIn('workshop');

      expect([...(await farm.pullRecords('diver')).shifts.keys()]).toEqual([ownShiftId]);
    });

    it("gives a manager everyone's shifts", async () => {
      await clockIn('diver');
      await clockIn('workshop');

      expect((await farm.pullRecords('manager')).shifts.size).toBe(2);
    });

    it('gives invitations to managers only', async () => {
      expect((await farm.pullRecords('manager')).invitations.size).toBe(3);
      expect((await farm.pullRecords('diver')).invitations.size).toBe(0);
    });

    it('shows a push token only to its owner', async () => {
      const { id } = farm.members.diver;

      await farm.getCaller('diver').callRoute('PUT', '/me/push-token', { pushToken: 'device-1' });

      expect((await farm.pullRecords('diver')).members.get(id)?.pushToken).toBe('device-1');
      expect((await farm.pullRecords('manager')).members.get(id)).not.toHaveProperty('pushToken');
    });

    it("hides another organisation's records", async () => {
      const expected = await farm.pullRecords();

      await (await createTestFarm(farm.server)).createNet();

      expect(await farm.pullRecords()).toEqual(expected);
    });

    it.each([
      ['diver', 'manager'],
      ['manager', 'diver'],
    ] as const)('resets the cache when a %s becomes a %s', async (oldRole, newRole) => {
      await updateMember(farm, 'diver', { role: oldRole });
      const { cursor } = await pullPage('diver');
      await updateMember(farm, 'diver', { role: newRole });

      const actual = await pullPage('diver', cursor);

      expect(actual.isCacheReset).toBe(true);
      expect(countRows(actual.records)).toBe(countRows((await pullPage('diver')).records));
    });

    it('keeps the cache across a change between crew roles', async () => {
      const { cursor } = await pullPage('diver');

      await updateMember(farm, 'diver', { role: 'workshop' });

      expect((await pullPage('diver', cursor)).isCacheReset).toBe(false);
    });

    it("resets the cache for another organisation's cursor", async () => {
      const otherFarm = await createTestFarm(farm.server);
      const { cursor } = await otherFarm.getCaller('manager').pullPage();

      expect((await pullPage('manager', cursor)).isCacheReset).toBe(true);
    });
  });
});
