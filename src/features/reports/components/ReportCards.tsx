import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FactList } from './FactList';
import { StatusBadge } from '../../../components/nets/StatusBadge';
import { Badge, BadgeRow, Card, ThemedText, type IconName } from '../../../components/ui';
import { EXCEPTION_FLAGS } from '../../../domain/reports/reportText';
import type {
  NetCondition,
  ReportEntry,
  ReportException,
  ReportFlag,
  ReportNet,
} from '../../../domain/reports/types';
import { theme } from '../../../theme/theme';

const FLAG_ICONS: Record<ReportFlag['tone'], IconName> = {
  danger: 'alert-circle-outline',
  warning: 'warning-outline',
  neutral: 'information-circle-outline',
};

function FlagBadges({ flags }: { flags: readonly ReportFlag[] }) {
  return flags.map((flag) => <Badge key={flag.label} {...flag} icon={FLAG_ICONS[flag.tone]} />);
}

interface ConditionCardProps {
  condition: NetCondition;
  flags: readonly ReportFlag[];
  children: ReactNode;
}

function ConditionCard({ condition: { net, locationText }, flags, children }: ConditionCardProps) {
  return (
    <Card style={styles.conditionCard}>
      <ThemedText font="heading3">{net.code}</ThemedText>
      <ThemedText font="small" color="textSecondary">
        {[net.name, locationText].filter(Boolean).join(' · ')}
      </ThemedText>
      <BadgeRow>
        <StatusBadge status={net.status} />
        <FlagBadges flags={flags} />
      </BadgeRow>
      {children}
    </Card>
  );
}

export function ExceptionCard({ exception }: { exception: ReportException }) {
  return (
    <ConditionCard condition={exception.condition} flags={[EXCEPTION_FLAGS[exception.kind]]}>
      <ThemedText font="small">{exception.details}</ThemedText>
    </ConditionCard>
  );
}

export function ReportNetCard({ reportNet }: { reportNet: ReportNet }) {
  const joinLines = (...lines: (string | undefined)[]) => lines.filter(Boolean).join('\n');
  const facts = [
    { label: 'Last test', value: joinLines(reportNet.lastTestText, reportNet.testResultText) },
    {
      label: 'Last treatment',
      value: joinLines(reportNet.lastTreatmentText, reportNet.lastChemical),
    },
    { label: 'Repairs in period', value: String(reportNet.repairCount) },
    ...reportNet.originFacts,
  ];
  return (
    <ConditionCard condition={reportNet} flags={reportNet.flags}>
      <FactList facts={facts} />
    </ConditionCard>
  );
}

export function EntryCard({ entry }: { entry: ReportEntry }) {
  const { details, flags, voidText } = entry;
  return (
    <Card accessible style={styles.entryCard}>
      <ThemedText font="smallBold" color="accent">
        {entry.netCode}
      </ThemedText>
      <ThemedText
        font="bodyBold"
        color={entry.isFailedTest ? 'danger' : 'text'}
        style={voidText !== undefined && styles.voided}
      >
        {entry.description}
      </ThemedText>
      {details !== '' && <ThemedText font="small">{details}</ThemedText>}
      <ThemedText font="small" color="textSecondary">
        {entry.personName} · {entry.dateText}
      </ThemedText>
      {voidText !== undefined && <ThemedText font="smallBold">{voidText}</ThemedText>}
      {flags.length > 0 && (
        <BadgeRow>
          <FlagBadges flags={flags} />
        </BadgeRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  conditionCard: { gap: theme.space.sm },
  entryCard: { gap: theme.space.xs, paddingVertical: theme.space.md },
  voided: { color: theme.color.textSecondary, textDecorationLine: 'line-through' },
});
