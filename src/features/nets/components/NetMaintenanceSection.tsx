import { StrengthChart } from '../../../components/events/StrengthChart';
import { Badge, KeyValueRow, RowGroup, SectionHeading, ThemedText } from '../../../components/ui';
import { getNextDueDate, hasFailedTest, type MaintenanceKind } from '../../../domain/dueDates';
import { formatCount, formatDate } from '../../../domain/format';
import { describeTestOutcome } from '../../../domain/labels';
import { getLastTestMinimumKg, isBelowRaisedMinimum } from '../../../domain/lastTest';
import type { Net } from '../../../generated/zod.gen';
import { selectIsHistoryLoaded } from '../../../store/cache/cacheSlice';
import { useAppSelector } from '../../../store/hooks';
import { selectNetEvents } from '../netSelectors';

function TestOutcomeBadges({ net }: { net: Net }) {
  const events = useAppSelector((state) => selectNetEvents(state, net.id));
  const minimumKg = getLastTestMinimumKg(net, events);
  const outcome = describeTestOutcome(net.testPassed, minimumKg);
  const hasMinimumChanged = minimumKg > 0 && minimumKg !== net.minimumStrengthKg;
  const passTone = minimumKg > 0 ? 'success' : 'neutral';
  return (
    <>
      <Badge
        label={hasMinimumChanged ? `${outcome} · minimum was ${minimumKg} kg` : outcome}
        tone={hasFailedTest(net) ? 'danger' : passTone}
      />
      {isBelowRaisedMinimum(net) && <Badge label="Below the current minimum" tone="warning" />}
    </>
  );
}

function NextDueRow({ net, kind }: { net: Net; kind: MaintenanceKind }) {
  const intervalDays = kind === 'test' ? net.testIntervalDays : net.treatmentIntervalDays;
  const label = `Next ${kind}`;
  if (intervalDays === null || net.archived)
    return <KeyValueRow label={label} value="Not required" />;

  const dueDate = getNextDueDate(net, kind);
  return (
    <KeyValueRow label={label} value={dueDate ? formatDate(dueDate) : 'Due now'}>
      <ThemedText font="small" color="textSecondary">
        Every {formatCount(intervalDays, 'day')}
      </ThemedText>
    </KeyValueRow>
  );
}

export function NetMaintenanceSection({ net }: { net: Net }) {
  const isHistoryLoaded = useAppSelector(selectIsHistoryLoaded);
  const { lastTestAt, testResultKg, minimumStrengthKg, lastTreatmentAt } = net;
  return (
    <>
      <SectionHeading title="Tests and treatment" />
      <RowGroup>
        <KeyValueRow
          label="Last test"
          value={lastTestAt ? formatDate(lastTestAt) : 'Not recorded'}
        />
        {testResultKg !== undefined && (
          <KeyValueRow label="Result" value={`${testResultKg} kg`}>
            {isHistoryLoaded && <TestOutcomeBadges net={net} />}
          </KeyValueRow>
        )}
        <KeyValueRow
          label="Minimum strength"
          value={minimumStrengthKg === 0 ? 'Not set' : `${minimumStrengthKg} kg`}
        />
        <NextDueRow net={net} kind="test" />
      </RowGroup>
      <RowGroup>
        <KeyValueRow
          label="Last treatment"
          value={lastTreatmentAt ? formatDate(lastTreatmentAt) : 'Not recorded'}
        />
        <NextDueRow net={net} kind="treatment" />
      </RowGroup>
      <StrengthChart net={net} />
    </>
  );
}
