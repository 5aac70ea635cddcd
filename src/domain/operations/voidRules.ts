import type { EventVoidPayload, Net, NetEvent } from '../../generated/zod.gen';
import type { FarmRecords, RecordChanges } from '../records/farmRecords';
import {
  findEvent,
  findLatestEvent,
  getNetEvents,
  isEffectiveEvent,
  listNetTasks,
} from '../records/queries';
import { isLocationKindAllowed } from '../transitions';
import { recomputeLastMaintenance } from './lastMaintenance';
import { requireUnarchivedNet } from './preconditions';
import { RuleError } from './RuleError';
import type { RuleContext } from './types';
import { updateFields } from './updateFields';
import { incrementVersion } from './versions';

const hasStatusChange = (event: NetEvent) => event.toStatus !== undefined;
const hasLocationChange = (event: NetEvent) => event.toLocationId !== undefined;

function hasStateChange(event: NetEvent): boolean {
  return isEffectiveEvent(event) && (hasStatusChange(event) || hasLocationChange(event));
}

/** Whether the net's current status and location are still those that `event` left. */
function isLastStateChange(net: Net, event: NetEvent, otherEvents: readonly NetEvent[]): boolean {
  const isLaterArrival = (other: NetEvent) => (other.netVersion ?? 0) > (event.netVersion ?? 0);
  return (
    hasStateChange(event) &&
    (event.toStatus ?? net.status) === net.status &&
    (event.toLocationId ?? net.locationId) === net.locationId &&
    !otherEvents.some((other) => isLaterArrival(other) && hasStateChange(other))
  );
}

function restorePreviousState(
  records: FarmRecords,
  net: Net,
  event: NetEvent,
  otherEvents: readonly NetEvent[],
): Net {
  const status = event.fromStatus ?? net.status;
  const location = records.locations.get(event.fromLocationId ?? net.locationId);
  // The previous location can have been deleted, or have changed its kind, since the net left it.
  if (!location || location.deleted || !isLocationKindAllowed(status, location.kind)) return net;

  return updateFields(net, {
    status,
    siteId: location.siteId,
    locationId: location.id,
    statusChangedAt: findLatestEvent(otherEvents, hasStatusChange)?.at ?? null,
    locationChangedAt: findLatestEvent(otherEvents, hasLocationChange)?.at ?? null,
  });
}

export function isVoidable(event: NetEvent): boolean {
  return event.type !== 'scan' && event.voidedAt === undefined;
}

export function voidEvent(context: RuleContext, payload: EventVoidPayload): RecordChanges {
  const { records, member, createdAt, now } = context;
  const event = findEvent(records, payload.id);
  if (!event) throw new RuleError('event_not_found', 'id');
  if (!isVoidable(event)) throw new RuleError('event_not_voidable');
  const net = requireUnarchivedNet(records, event.netId, 'id');

  const otherEvents = getNetEvents(records, net.id).filter(({ id }) => id !== event.id);
  const restoredNet = isLastStateChange(net, event, otherEvents)
    ? restorePreviousState(records, net, event, otherEvents)
    : net;
  const { voidReason } = payload;
  return {
    nets: [incrementVersion(recomputeLastMaintenance(restoredNet, otherEvents), now)],
    events: [updateFields(event, { voidedAt: createdAt, voidedBy: member.id, voidReason })],
    tasks: listNetTasks(records, net.id)
      .filter((task) => task.doneEventId === event.id)
      .map((task) => updateFields(task, { status: 'open', doneEventId: null })),
  };
}
