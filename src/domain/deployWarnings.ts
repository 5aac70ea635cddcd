import { getDueStatus, type MaintenanceKind } from './dueDates';
import { formatCount } from './format';
import { isBelowRaisedMinimum } from './lastTest';
import { sortNaturally } from './naturalSort';
import type { Net } from '../generated/zod.gen';
import type { FarmRecords } from './records/farmRecords';
import { findLatestEvent, getNetEvents } from './records/queries';

function getOverdueWarning(net: Net, kind: MaintenanceKind, todayNumber: number) {
  const { state, daysUntilDue = 0 } = getDueStatus(net, kind, todayNumber);
  if (state !== 'overdue') return undefined;
  return `Its ${kind} is ${formatCount(-daysUntilDue, 'day')} overdue.`;
}

function getUntestedWarning(net: Net, todayNumber: number) {
  const { state } = getDueStatus(net, 'test', todayNumber);
  return state === 'never_done' ? 'It has never been tested.' : undefined;
}

function getStrengthWarning(net: Net) {
  if (!isBelowRaisedMinimum(net)) return undefined;
  return `Its last result is below the current minimum of ${net.minimumStrengthKg} kg.`;
}

function getRepairWarning(records: FarmRecords, net: Net) {
  const repair = findLatestEvent(getNetEvents(records, net.id), ({ type }) => type === 'repair');
  return repair && !repair.repairFinished ? 'Its latest repair was not finished.' : undefined;
}

function getOccupiedCageWarning(records: FarmRecords, net: Net, cageId: string | undefined) {
  const cage = cageId === undefined ? undefined : records.locations.get(cageId);
  const otherNets = [...records.nets.values()].filter(
    ({ id, status, locationId }) => locationId === cageId && status === 'deployed' && id !== net.id,
  );
  if (!cage || otherNets.length === 0) return undefined;
  const codes = sortNaturally(otherNets, ({ code }) => code).map(({ code }) => code);
  return `${cage.name} already has ${codes.join(', ')} deployed.`;
}

/** What to know before deploying `net` to `cageId`, in the users' words. None of it blocks Deploy. */
export function listDeployWarnings(
  records: FarmRecords,
  net: Net,
  cageId: string | undefined,
  todayNumber: number,
): string[] {
  return [
    getOverdueWarning(net, 'test', todayNumber),
    getOverdueWarning(net, 'treatment', todayNumber),
    getUntestedWarning(net, todayNumber),
    getStrengthWarning(net),
    getRepairWarning(records, net),
    getOccupiedCageWarning(records, net, cageId),
  ].filter((warning) => warning !== undefined);
}
