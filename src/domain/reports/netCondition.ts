import type { DateFormatter } from './DateFormatter';
import { EXCEPTION_FLAGS, NOT_RECORDED } from './reportText';
import type { NetCondition, ReportFlag } from './types';
import type { Net, NetEvent } from '../../generated/zod.gen';
import { getDueStatus, hasFailedTest, type MaintenanceKind } from '../dueDates';
import { describeDueStatus, describeTestOutcome } from '../labels';
import { getLastTestMinimumKg, isBelowRaisedMinimum } from '../lastTest';
import type { FarmRecords } from '../records/farmRecords';
import { findLatestEvent, getNetEvents } from '../records/queries';
import { isEarlier } from '../timestamps';

/** What every part of one report is built from. */
export interface ReportContext {
  records: FarmRecords;
  todayNumber: number;
  formatter: DateFormatter;
}

/** Such as "45 kg, minimum 60 kg · Failed". */
function describeLastResult(net: Net, events: readonly NetEvent[]): string | undefined {
  if (net.testResultKg === undefined) return net.lastTestAt && 'Result not recorded';
  const minimumKg = getLastTestMinimumKg(net, events);
  const minimumText = minimumKg > 0 ? `, minimum ${minimumKg} kg` : '';
  return `${net.testResultKg} kg${minimumText} · ${describeTestOutcome(net.testPassed, minimumKg)}`;
}

function findLastChemical(net: Net, events: readonly NetEvent[]): string | undefined {
  const isLastTreatment = ({ type, at }: NetEvent) =>
    type === 'treatment' && !isEarlier(at, net.lastTreatmentAt);
  return findLatestEvent(events, isLastTreatment)?.chemical;
}

function listDueFlags(net: Net, kind: MaintenanceKind, todayNumber: number): ReportFlag[] {
  const status = getDueStatus(net, kind, todayNumber);
  const label = describeDueStatus(kind, status);
  return label ? [{ label, tone: status.state === 'overdue' ? 'danger' : 'warning' }] : [];
}

function listNetFlags(net: Net, todayNumber: number): ReportFlag[] {
  const flags: ReportFlag[] = [];
  if (net.archived) flags.push({ label: 'Archived', tone: 'neutral' });
  if (hasFailedTest(net)) flags.push(EXCEPTION_FLAGS.failed);
  if (isBelowRaisedMinimum(net)) {
    flags.push({ label: `Below current minimum of ${net.minimumStrengthKg} kg`, tone: 'warning' });
  }
  return [
    ...flags,
    ...listDueFlags(net, 'test', todayNumber),
    ...listDueFlags(net, 'treatment', todayNumber),
  ];
}

export function buildNetCondition(context: ReportContext, net: Net): NetCondition {
  const { records, todayNumber, formatter } = context;
  const events = getNetEvents(records, net.id);
  const describeLastDate = (lastAt: string | undefined, intervalDays: number | null) => {
    if (lastAt !== undefined) return formatter.formatDate(new Date(lastAt));
    return intervalDays === null ? 'Not required' : NOT_RECORDED;
  };
  const locationName = records.locations.get(net.locationId)?.name;
  return {
    net,
    locationText: [locationName, records.sites.get(net.siteId)?.name].join(' · '),
    lastTestText: describeLastDate(net.lastTestAt, net.testIntervalDays),
    testResultText: describeLastResult(net, events),
    lastTreatmentText: describeLastDate(net.lastTreatmentAt, net.treatmentIntervalDays),
    lastChemical: findLastChemical(net, events),
    flags: listNetFlags(net, todayNumber),
  };
}
