import type { Net, NetEvent, Shift, Task } from '../../generated/zod.gen';
import { normalizeNetCode } from '../netCodes';
import { compareTimestamps } from '../timestamps';
import type { FarmRecords } from './farmRecords';

const NO_EVENTS: readonly NetEvent[] = [];

export function findNetByCode(records: FarmRecords, code: string): Net | undefined {
  const netId = records.netIdsByCode.get(normalizeNetCode(code));
  return netId === undefined ? undefined : records.nets.get(netId);
}

export function findNetByTagUid(records: FarmRecords, tagUid: string): Net | undefined {
  const netId = records.netIdsByTagUid.get(tagUid);
  return netId === undefined ? undefined : records.nets.get(netId);
}

export function getNetEvents(records: FarmRecords, netId: string): readonly NetEvent[] {
  return records.eventsByNetId.get(netId) ?? NO_EVENTS;
}

// A void names only its event, and its preview, its check and each replay look that event up.
const netIdsByFoundEventId = new Map<string, string>();

/** The first call for an event scans the whole history. Prefer `getNetEvents` where the net is known. */
export function findEvent(records: FarmRecords, eventId: string): NetEvent | undefined {
  const findOnNet = (netId: string) =>
    getNetEvents(records, netId).find(({ id }) => id === eventId);
  const knownNetId = netIdsByFoundEventId.get(eventId);
  const knownEvent = knownNetId === undefined ? undefined : findOnNet(knownNetId);
  if (knownEvent) return knownEvent;

  for (const netId of records.eventsByNetId.keys()) {
    const event = findOnNet(netId);
    if (!event) continue;
    netIdsByFoundEventId.set(eventId, netId);
    return event;
  }
  return undefined;
}

/** Whether the event counts toward the net's state: neither voided nor marked "Not applied". */
export function isEffectiveEvent(event: NetEvent): boolean {
  return event.voidedAt === undefined && event.isHistoryOnly !== true;
}

/** Sort comparator: earlier `at` first, and on a tie the earlier arrival. */
export function compareEvents(left: NetEvent, right: NetEvent): number {
  return compareTimestamps(left.at, right.at) || (left.netVersion ?? 0) - (right.netVersion ?? 0);
}

export function findLatestEvent(
  events: readonly NetEvent[],
  isMatch: (event: NetEvent) => boolean,
): NetEvent | undefined {
  return events
    .filter((event) => isEffectiveEvent(event) && isMatch(event))
    .sort(compareEvents)
    .at(-1);
}

export function isOpenTask(task: Task): boolean {
  return task.status === 'open' || task.status === 'in_progress';
}

export function listNetTasks(records: FarmRecords, netId: string): Task[] {
  const taskIds = records.taskIdsByNetId.get(netId) ?? [];
  return taskIds.map((taskId) => records.tasks.get(taskId)).filter((task) => task !== undefined);
}

export function findOpenShift(shifts: FarmRecords['shifts'], memberId: string): Shift | undefined {
  return [...shifts.values()].find(
    (shift) => shift.memberId === memberId && shift.outAt === undefined,
  );
}
