import type { EventPayload, Net, NetEvent } from '../../generated/zod.gen';
import { hasFailedTest } from '../dueDates';
import type { RecordChanges } from '../records/farmRecords';
import { getNetEvents } from '../records/queries';
import { getEarlierTimestamp, isEarlier } from '../timestamps';
import { LOGGED_EVENT_RULES, QUICK_ACTION_RULES, REQUIRED_LOCATION_KINDS } from '../transitions';
import { applyEventEffects } from './eventEffects';
import { isPassingResult } from './lastMaintenance';
import { requireLocation, requireLocationKind, requireNet } from './preconditions';
import { RuleError } from './RuleError';
import { completeMatchingTask } from './taskRules';
import type { RuleContext } from './types';
import { updateFields } from './updateFields';
import { incrementVersion, isVersionedEvent } from './versions';

/** A status change or move that a later change has overtaken is kept as history only. */
function isSuperseded(net: Net, event: NetEvent): boolean {
  if (event.type !== 'status_change' && event.type !== 'move') return false;
  return (
    isEarlier(event.at, net.statusChangedAt) ||
    (event.toLocationId !== undefined && isEarlier(event.at, net.locationChangedAt))
  );
}

function buildEvent({ member, now }: RuleContext, net: Net, payload: EventPayload): NetEvent {
  const { id, netId, type, at, isHistoryOnly, ...typeFields } = payload;
  const event = updateFields<NetEvent>(
    {
      id,
      orgId: member.orgId,
      netId,
      type,
      byMemberId: member.id,
      at: getEarlierTimestamp(at, now),
      receivedAt: now,
    },
    typeFields,
  );
  if (isVersionedEvent(payload)) event.netVersion = net.version + 1;
  if (isHistoryOnly === true || isSuperseded(net, event)) event.isHistoryOnly = true;
  if (payload.type === 'strength_test') {
    event.minimumStrengthKg = net.minimumStrengthKg;
    event.passed = isPassingResult(payload.breakingStrengthKg, net.minimumStrengthKg);
  }
  return event;
}

function checkStatus(net: Net, event: NetEvent): void {
  if (event.statusAction) {
    const { fromStatuses } = QUICK_ACTION_RULES[event.statusAction];
    if (!fromStatuses.includes(net.status)) throw new RuleError('invalid_transition');
  } else if (event.type !== 'status_change' && event.type !== 'scan') {
    // Work dated before the last status change happened under an earlier status.
    const isBackdated = isEarlier(event.at, net.statusChangedAt);
    const { fromStatuses } = LOGGED_EVENT_RULES[event.type];
    if (!isBackdated && !fromStatuses.includes(net.status)) throw new RuleError('net_deployed');
  }
}

function checkDestination({ records }: RuleContext, net: Net, event: NetEvent): void {
  if (event.type !== 'status_change' && event.type !== 'move') return;
  const status = event.statusAction ? QUICK_ACTION_RULES[event.statusAction].toStatus : net.status;
  if (event.toLocationId === undefined && REQUIRED_LOCATION_KINDS[status] === undefined) return;
  const location = requireLocation(records, event.toLocationId ?? net.locationId, 'toLocationId');
  requireLocationKind(location, status, 'toLocationId');
}

/** Records `payload` on `net`, which can hold changes that `context.records` does not have yet. */
export function recordEvent(context: RuleContext, net: Net, payload: EventPayload): RecordChanges {
  const { records, member, now } = context;
  if (getNetEvents(records, net.id).some(({ id }) => id === payload.id)) {
    throw new RuleError('duplicate_id', 'id');
  }
  const event = buildEvent(context, net, payload);
  const listChangedNets = (changedNet: Net) =>
    isVersionedEvent(payload) ? [incrementVersion(changedNet, now)] : [];

  if (event.isHistoryOnly) {
    // A deleted location is still a valid id for history.
    if (event.toLocationId !== undefined && !records.locations.has(event.toLocationId)) {
      throw new RuleError('location_not_found', 'toLocationId');
    }
    return { nets: listChangedNets(net), events: [event] };
  }

  if (net.archived && event.type !== 'scan') throw new RuleError('net_archived');
  checkStatus(net, event);
  checkDestination(context, net, event);
  if (event.statusAction === 'deploy' && hasFailedTest(net)) {
    if (member.role !== 'manager') throw new RuleError('failed_test');
    if (event.note === undefined) throw new RuleError('failed_test', 'note');
    event.isFailedTestOverride = true;
  }

  const applied = applyEventEffects(records, net, event);
  return {
    nets: listChangedNets(applied.net),
    events: [applied.event],
    tasks: completeMatchingTask(records, event),
  };
}

export function createEvent(context: RuleContext, payload: EventPayload): RecordChanges {
  return recordEvent(context, requireNet(context.records, payload.netId, 'netId'), payload);
}
