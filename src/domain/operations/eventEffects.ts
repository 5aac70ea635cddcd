import type { Net, NetEvent, NetStatus } from '../../generated/zod.gen';
import type { FarmRecords } from '../records/farmRecords';
import { isEarlier } from '../timestamps';
import { QUICK_ACTION_RULES } from '../transitions';
import { requireLocation } from './preconditions';

function isLatestTest(net: Net, event: NetEvent): boolean {
  return event.type === 'strength_test' && !isEarlier(event.at, net.lastTestAt);
}

/** The status that the event sets, or undefined when it leaves the status alone. */
function getResultingStatus(net: Net, event: NetEvent): NetStatus | undefined {
  if (isEarlier(event.at, net.statusChangedAt)) return undefined;
  if (event.statusAction) return QUICK_ACTION_RULES[event.statusAction].toStatus;
  if (event.type === 'wash') return 'clean';
  if (event.type === 'repair') return event.repairFinished ? 'clean' : 'in_repair';
  return isLatestTest(net, event) && event.passed === false ? 'in_repair' : undefined;
}

/** Returns the net after a valid event, and the event with the status and location it changed. */
export function applyEventEffects(
  records: FarmRecords,
  previousNet: Net,
  validEvent: NetEvent,
): { net: Net; event: NetEvent } {
  const net = { ...previousNet };
  const event = { ...validEvent };

  const status = getResultingStatus(previousNet, event);
  if (status !== undefined) {
    event.fromStatus = previousNet.status;
    event.toStatus = status;
    net.status = status;
    net.statusChangedAt = event.at;
  }
  if (event.toLocationId !== undefined) {
    event.fromLocationId = previousNet.locationId;
    net.locationId = event.toLocationId;
    net.siteId = requireLocation(records, event.toLocationId, 'toLocationId').siteId;
    net.locationChangedAt = event.at;
  }
  if (isLatestTest(previousNet, event)) {
    net.lastTestAt = event.at;
    net.testResultKg = event.breakingStrengthKg;
    net.testPassed = event.passed;
  }
  if (event.type === 'treatment' && !isEarlier(event.at, previousNet.lastTreatmentAt)) {
    net.lastTreatmentAt = event.at;
  }
  return { net, event };
}
