import type { RangeBounds } from './listCoveredNets';
import type { ReportContext } from './netCondition';
import { buildEventEntry } from './reportEntries';
import { EXCEPTION_KINDS, NOT_RECORDED } from './reportText';
import type { ExceptionKind, NetCondition, ReportException } from './types';
import type { Net, NetEvent } from '../../generated/zod.gen';
import { getDueStatus, hasFailedTest } from '../dueDates';
import { describeDueStatus } from '../labels';
import { getNetEvents, isEffectiveEvent } from '../records/queries';

/** The overrides under which the net was deployed at any time in the range, or still is. */
function listOverrides(events: readonly NetEvent[], { startMs, endMs }: RangeBounds): NetEvent[] {
  const statusChanges = events.filter((event) => event.toStatus && isEffectiveEvent(event));
  return statusChanges.filter((event, index) => {
    if (!event.isFailedTestOverride) return false;
    const nextChange = statusChanges[index + 1];
    return !nextChange || (Date.parse(event.at) < endMs && Date.parse(nextChange.at) >= startMs);
  });
}

function describeOverride(context: ReportContext, net: Net, event: NetEvent): string {
  const { description, personName, dateText } = buildEventEntry(context, net, event);
  const reason = event.note ?? NOT_RECORDED;
  return `${description} after a failed test, by ${personName} on ${dateText}. Reason: ${reason}`;
}

function describeOverdueWork(net: Net, todayNumber: number): string {
  return (['test', 'treatment'] as const)
    .map((kind) => ({ kind, status: getDueStatus(net, kind, todayNumber) }))
    .filter(({ status }) => status.state === 'overdue')
    .map(({ kind, status }) => describeDueStatus(kind, status))
    .join(' · ');
}

/** One text for each exception of `kind` that the net has. */
function describeExceptions(
  context: ReportContext,
  kind: ExceptionKind,
  { net, lastTestText, testResultText }: NetCondition,
  bounds: RangeBounds,
): string[] {
  const { records, todayNumber } = context;
  switch (kind) {
    case 'failed':
      return hasFailedTest(net) ? [[lastTestText, testResultText].join(' · ')] : [];
    case 'overdue':
      return [describeOverdueWork(net, todayNumber)].filter(Boolean);
    case 'never_tested':
      return getDueStatus(net, 'test', todayNumber).state === 'never_done'
        ? ['No strength test is on record, so one is due now.']
        : [];
    case 'override':
      return listOverrides(getNetEvents(records, net.id), bounds).map((event) =>
        describeOverride(context, net, event),
      );
  }
}

/** By kind, then in the order of `conditions`. */
export function listExceptions(
  context: ReportContext,
  conditions: readonly NetCondition[],
  bounds: RangeBounds,
): ReportException[] {
  return EXCEPTION_KINDS.flatMap((kind) =>
    conditions.flatMap((condition) =>
      describeExceptions(context, kind, condition, bounds).map((details, index) => ({
        id: `${kind}/${condition.net.id}/${index}`,
        kind,
        condition,
        details,
      })),
    ),
  );
}
