import { randomUUID } from 'node:crypto';

import { describeOnBothServers } from './contractSuite';
import { zRole, type Role } from '../../src/generated/zod.gen';
import { createTestFarm, type TestFarm } from '../support/testFarm';

describeOnBothServers('alerts that operations cause', (getServer) => {
  let farm: TestFarm;
  let netId: string;

  const setPushToken = (role: Role, pushToken: string | null) =>
    farm.getCaller(role).callRoute('PUT', '/me/push-token', { pushToken });
  const logTest = (breakingStrengthKg: number) =>
    farm.createEvent('workshop', { netId, type: 'strength_test', breakingStrengthKg });

  beforeEach(async () => {
    farm = await createTestFarm(getServer());
    // With no intervals the net is never due, so the Go server's daily summary stays out.
    const fields = { minimumStrengthKg: 60, testIntervalDays: null, treatmentIntervalDays: null };
    netId = (await farm.createNet(fields)).id;
    for (const role of zRole.options) await setPushToken(role, `device-of-${role}`);
  });

  async function listReceivedAlerts() {
    const receivedAlerts = [];
    for (const role of zRole.options) {
      const { alerts } = await farm.pullRecords(role);
      for (const { kind } of alerts.values()) receivedAlerts.push({ role, kind });
    }
    return receivedAlerts;
  }

  it('alerts managers of a failed test', async () => {
    await logTest(45.5);

    expect(await listReceivedAlerts()).toEqual([{ role: 'manager', kind: 'test_failed' }]);
  });

  it('alerts nobody of a passed test', async () => {
    await logTest(60);

    expect(await listReceivedAlerts()).toEqual([]);
  });

  it('skips a member who has cleared their push token', async () => {
    await setPushToken('manager', null);

    await logTest(45.5);

    expect(await listReceivedAlerts()).toEqual([]);
  });

  it('alerts managers of an event that was not applied', async () => {
    const deploy = { netId, type: 'status_change', statusAction: 'deploy' } as const;

    await farm.createEvent('diver', { ...deploy, isHistoryOnly: true });

    expect(await listReceivedAlerts()).toEqual([{ role: 'manager', kind: 'event_not_applied' }]);
  });

  describe("a diver's new task", () => {
    const DIVER_ALERT = { role: 'diver', kind: 'task_assigned' };
    const id = randomUUID();

    beforeEach(async () => {
      const assigneeId = farm.members.diver.id;
      const payload = { id, netId, assigneeId, type: 'inspection', dueDate: '2027-03-15' } as const;
      await farm.sendOperations('manager', [{ op: 'task.create', payload }]);
    });

    function reassignToManager(status: 'open' | 'cancelled') {
      const payload = { id, status, assigneeId: farm.members.manager.id };
      return farm.sendOperations('manager', [{ op: 'task.update', payload }]);
    }

    it('alerts the diver', async () => {
      expect(await listReceivedAlerts()).toEqual([DIVER_ALERT]);
    });

    it('alerts the next assignee when it is reassigned', async () => {
      await reassignToManager('open');

      expect(await listReceivedAlerts()).toEqual([
        { ...DIVER_ALERT, role: 'manager' },
        DIVER_ALERT,
      ]);
    });

    it('alerts nobody else when it is reassigned and cancelled at once', async () => {
      await reassignToManager('cancelled');

      expect(await listReceivedAlerts()).toEqual([DIVER_ALERT]);
    });
  });
});
