import { isDatedBefore } from './backdating';
import type { Member, Net, NetEvent, NetStatus } from '../../generated/zod.gen';
import { hasFailedTest } from '../dueDates';
import { STATUS_LABELS } from '../labels';
import { voidEvent } from '../operations/voidRules';
import type { FarmRecords } from '../records/farmRecords';
import type { LoggedEventType } from '../transitions';

// What saving will do to the net, in the users' words. `at` is undefined for an event dated now.

function describeStatus(net: Net, status: NetStatus, at: string | undefined): string {
  const currentLabel = STATUS_LABELS[net.status];
  if (isDatedBefore(at, net.statusChangedAt)) {
    return `The status stays ${currentLabel}, because it was set after this time.`;
  }
  return status === net.status
    ? `The status stays ${currentLabel}.`
    : `The status changes to ${STATUS_LABELS[status]}.`;
}

function describeWork(net: Net, status: NetStatus, at: string | undefined): string {
  const statusText = describeStatus(net, status, at);
  return hasFailedTest(net)
    ? `${statusText} The failed test stands until the net passes a new one.`
    : statusText;
}

function describeTest(net: Net, at: string | undefined): string {
  if (isDatedBefore(at, net.lastTestAt)) {
    return 'A later test is on record, so the last result, the status and the due date do not change.';
  }
  return isDatedBefore(at, net.statusChangedAt)
    ? `This becomes the net's last test. ${describeStatus(net, net.status, at)}`
    : "This becomes the net's last test.";
}

export function describeEventEffect(
  net: Net,
  { type, at, repairFinished }: { type: LoggedEventType; at?: string; repairFinished?: boolean },
): string {
  switch (type) {
    case 'wash':
      return describeWork(net, 'clean', at);
    case 'repair':
      return describeWork(net, repairFinished ? 'clean' : 'in_repair', at);
    case 'strength_test':
      return describeTest(net, at);
    case 'treatment':
      return isDatedBefore(at, net.lastTreatmentAt)
        ? 'A later treatment is on record, so the due date does not change.'
        : "This becomes the net's last treatment.";
    case 'inspection':
      return describeStatus(net, net.status, undefined);
    case 'move':
      return isDatedBefore(at, net.statusChangedAt) || isDatedBefore(at, net.locationChangedAt)
        ? 'The net has moved or changed status since this time, so it stays where it is. The move is marked “Not applied”, and site managers are alerted.'
        : "This becomes the net's location.";
  }
}

export function listFailedTestEffects(net: Net, at: string | undefined): string[] {
  if (isDatedBefore(at, net.lastTestAt)) return [describeTest(net, at)];
  return [
    'The net is flagged “Failed test”, and site managers are alerted.',
    describeStatus(net, 'in_repair', at),
    ...(net.status === 'deployed' ? ['It is still at its cage, and may be holding fish.'] : []),
    'It cannot be deployed until it passes a new test, unless a site manager gives a reason.',
  ];
}

/** Runs the void rule without storing its result. `event` must be voidable, and `net` unarchived. */
export function listVoidEffects(
  records: FarmRecords,
  member: Member,
  net: Net,
  event: NetEvent,
): string[] {
  const context = { records, member, operationId: event.id, createdAt: event.at, now: event.at };
  const changes = voidEvent(context, { id: event.id, voidReason: '' });
  const nextNet = changes.nets?.[0] ?? net;
  const locationName = records.locations.get(nextNet.locationId)?.name ?? 'where it was';
  return [
    nextNet.status !== net.status && `The status goes back to ${STATUS_LABELS[nextNet.status]}.`,
    nextNet.locationId !== net.locationId && `The location goes back to ${locationName}.`,
    hasFailedTest(net) && !hasFailedTest(nextNet) && 'The “Failed test” flag is removed.',
    !hasFailedTest(net) &&
      hasFailedTest(nextNet) &&
      'The test before this one failed, so the net is flagged “Failed test”.',
    nextNet.lastTestAt !== net.lastTestAt && "It stops counting as the net's last test.",
    nextNet.lastTreatmentAt !== net.lastTreatmentAt &&
      "It stops counting as the net's last treatment.",
    Boolean(changes.tasks?.length) && 'The task that it completed is reopened.',
  ].filter((effect) => effect !== false);
}
