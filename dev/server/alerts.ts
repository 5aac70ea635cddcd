import { randomUUID } from 'node:crypto';

import type { FarmRecords, RecordChanges } from '../../src/domain/records/farmRecords';
import { isOpenTask } from '../../src/domain/records/queries';
import type { AlertKind, AlertRecord, Member } from '../../src/generated/zod.gen';

/** The alerts that an accepted operation causes. `records` is the state before its `changes`. */
export function createAlerts(
  records: FarmRecords,
  changes: RecordChanges,
  now: string,
): AlertRecord[] {
  const alerts: AlertRecord[] = [];
  const addAlerts = (isRecipient: (member: Member) => boolean, kind: AlertKind, text: string) => {
    for (const member of records.members.values()) {
      if (member.active && member.pushToken !== undefined && isRecipient(member)) {
        alerts.push({ id: randomUUID(), memberId: member.id, kind, at: now, text });
      }
    }
  };
  const isManager = (member: Member) => member.role === 'manager';
  const getNetCode = (netId: string) => records.nets.get(netId)?.code ?? netId;

  for (const event of changes.events ?? []) {
    if (event.voidedAt !== undefined) continue;
    const netCode = getNetCode(event.netId);
    if (event.isHistoryOnly) {
      addAlerts(isManager, 'event_not_applied', `Not applied: work on net ${netCode}.`);
    } else if (event.passed === false) {
      addAlerts(isManager, 'test_failed', `Net ${netCode} failed its strength test.`);
    }
  }
  for (const task of changes.tasks ?? []) {
    if (!isOpenTask(task) || task.assigneeId === records.tasks.get(task.id)?.assigneeId) continue;
    const verb = task.type === 'wash' ? 'wash' : 'inspect';
    const text = `New task: ${verb} net ${getNetCode(task.netId)}.`;
    addAlerts((member) => member.id === task.assigneeId, 'task_assigned', text);
  }
  return alerts;
}
