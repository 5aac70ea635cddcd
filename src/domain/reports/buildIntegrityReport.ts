import { countRepairs } from './countRepairs';
import { DateFormatter } from './DateFormatter';
import { listCoveredNets } from './listCoveredNets';
import { listExceptions } from './listExceptions';
import { buildNetCondition, type ReportContext } from './netCondition';
import { listOriginFacts } from './netFacts';
import { listNetEntries } from './reportEntries';
import { NOT_RECORDED } from './reportText';
import { summariseReport } from './summariseReport';
import type { IntegrityReport, ReportEntry, ReportNet } from './types';
import type { EventType, Net, NetEvent, Site } from '../../generated/zod.gen';
import type { DateRange } from '../calendarDates';
import { formatDateRange, getRangeBounds } from '../dateRanges';
import type { FarmRecords } from '../records/farmRecords';
import { getNetEvents } from '../records/queries';

const WORK_TYPES: readonly EventType[] = ['inspection', 'strength_test', 'repair', 'treatment'];

interface IntegrityReportOptions {
  site: Site;
  range: DateRange;
  /** The day of the overdue flags, from `getDayNumber`. */
  todayNumber: number;
}

/** A deployment that was not applied is listed too, because the net can be in the water. */
function isListedEvent(event: NetEvent): boolean {
  return (
    WORK_TYPES.includes(event.type) || event.voidedAt !== undefined || event.isHistoryOnly === true
  );
}

function buildReportNet(
  context: ReportContext,
  net: Net,
  site: Site,
  rangeEvents: readonly NetEvent[],
): ReportNet {
  const condition = buildNetCondition(context, net);
  if (net.siteId !== site.id) condition.flags.unshift({ label: 'Left the site', tone: 'neutral' });
  return {
    ...condition,
    id: net.id,
    originFacts: listOriginFacts(net).filter(({ value }) => value !== NOT_RECORDED),
    repairCount: countRepairs(rangeEvents),
  };
}

/** `records` must hold the whole history. */
export function buildIntegrityReport(
  records: FarmRecords,
  { site, range, todayNumber }: IntegrityReportOptions,
): IntegrityReport {
  const context = { records, todayNumber, formatter: new DateFormatter() };
  const bounds = getRangeBounds(range);
  const isInRange = (timeMs: number) => timeMs >= bounds.startMs && timeMs < bounds.endMs;

  const nets: ReportNet[] = [];
  const entries: ReportEntry[] = [];
  for (const net of listCoveredNets(records, site.id, range)) {
    const events = getNetEvents(records, net.id).filter(({ at }) => isInRange(Date.parse(at)));
    nets.push(buildReportNet(context, net, site, events));
    // These include the net's initial test and treatment, which can be outside the range.
    const netEntries = listNetEntries(context, net, events.filter(isListedEvent));
    entries.push(...netEntries.filter(({ timeMs }) => isInRange(timeMs)));
  }

  const workEntries = entries.filter(({ voidText }) => voidText === undefined);
  const voidedEntries = entries.filter(({ voidText }) => voidText !== undefined);
  const exceptions = listExceptions(context, nets, bounds);
  return {
    siteName: site.name,
    range,
    facts: [
      { label: 'Licence number', value: site.licenceNumber ?? NOT_RECORDED },
      { label: 'Period', value: formatDateRange(range) },
    ],
    summary: summariseReport({ nets, exceptions, workEntries }, site.id),
    exceptions,
    nets,
    workEntries,
    voidedEntries,
  };
}
