import type { ReportContext } from './netCondition';
import { EXCEPTION_FLAGS, NOT_RECORDED } from './reportText';
import type { ReportEntry, ReportFlag } from './types';
import type { EventType, Net, NetEvent } from '../../generated/zod.gen';
import { describeEvent } from '../describeEvent';
import { describeMinimumStrength } from '../events/strengthHistory';
import { summariseEventDetails } from '../events/summariseEventDetails';
import { describeTestOutcome } from '../labels';
import { isPassingResult } from '../operations/lastMaintenance';

const INITIAL_WORK_NOTE = 'Done before the net was registered';

function getMemberName({ records }: ReportContext, memberId = ''): string {
  return records.members.get(memberId)?.name ?? NOT_RECORDED;
}

function listEntryFlags(event: NetEvent): ReportFlag[] {
  const flags: ReportFlag[] = [];
  if (event.isHistoryOnly) flags.push({ label: 'Not applied', tone: 'warning' });
  if (event.isFailedTestOverride) flags.push(EXCEPTION_FLAGS.override);
  return flags;
}

function describeVoiding(context: ReportContext, event: NetEvent): string | undefined {
  if (event.voidedAt === undefined) return undefined;
  const dateText = context.formatter.formatDateTime(new Date(event.voidedAt));
  const personName = getMemberName(context, event.voidedBy);
  return `Voided by ${personName} on ${dateText}. Reason: ${event.voidReason ?? NOT_RECORDED}`;
}

export function buildEventEntry(context: ReportContext, net: Net, event: NetEvent): ReportEntry {
  const instant = new Date(event.at);
  return {
    id: event.id,
    type: event.type,
    netCode: net.code,
    timeMs: instant.getTime(),
    dateText: context.formatter.formatDateTime(instant),
    description: describeEvent(event, context.records.locations),
    details: summariseEventDetails(event, context.records.locations),
    personName: getMemberName(context, event.byMemberId),
    isFailedTest: event.passed === false,
    isHistoryOnly: event.isHistoryOnly,
    flags: listEntryFlags(event),
    voidText: describeVoiding(context, event),
  };
}

function describeInitialTest({ initialTestResultKg: resultKg, minimumStrengthKg }: Net) {
  if (resultKg === undefined) return { description: 'Tested · Result not recorded' };
  const passed = isPassingResult(resultKg, minimumStrengthKg);
  const minimumText = minimumStrengthKg > 0 && describeMinimumStrength(minimumStrengthKg);
  return {
    description: `Tested at ${resultKg} kg · ${describeTestOutcome(passed, minimumStrengthKg)}`,
    details: [minimumText, INITIAL_WORK_NOTE].filter(Boolean).join(' · '),
    isFailedTest: !passed,
  };
}

/** The test and the treatment from the Net form or an import, which have no person or time. */
function listInitialEntries({ formatter }: ReportContext, net: Net): ReportEntry[] {
  const createEntry = (type: EventType, at: string) => ({
    id: `${net.id}/${type}`,
    type,
    netCode: net.code,
    timeMs: Date.parse(at),
    dateText: formatter.formatDate(new Date(at)),
    details: INITIAL_WORK_NOTE,
    personName: NOT_RECORDED,
    isFailedTest: false,
    flags: [],
  });
  const entries: ReportEntry[] = [];
  if (net.initialTestAt !== undefined) {
    entries.push({
      ...createEntry('strength_test', net.initialTestAt),
      ...describeInitialTest(net),
    });
  }
  if (net.initialTreatmentAt !== undefined) {
    entries.push({ ...createEntry('treatment', net.initialTreatmentAt), description: 'Treated' });
  }
  return entries;
}

/** `events` with the net's initial test and treatment, oldest first. */
export function listNetEntries(
  context: ReportContext,
  net: Net,
  events: readonly NetEvent[],
): ReportEntry[] {
  return [
    ...listInitialEntries(context, net),
    ...events.map((event) => buildEventEntry(context, net, event)),
  ].sort((left, right) => left.timeMs - right.timeMs);
}
