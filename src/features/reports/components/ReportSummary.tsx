import { StyleSheet, View } from 'react-native';

import { FactList } from './FactList';
import { useReportMetadata } from '../../../components/reports/useReportMetadata';
import { Banner, Card, ThemedText, TwoColumnGrid } from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import { listMetadataFacts } from '../../../domain/reports/reportMetadata';
import { INTEGRITY_SECTIONS } from '../../../domain/reports/reportText';
import type { CountGroup, IntegrityReport } from '../../../domain/reports/types';
import { theme } from '../../../theme/theme';

function CountTile({ label, count, tone }: CountGroup['counts'][number]) {
  const { foreground, background } = theme.tone[tone ?? 'neutral'];
  return (
    <View
      accessible
      aria-label={`${label}: ${count}`}
      style={[styles.tile, { backgroundColor: background }]}
    >
      <ThemedText font="heading2" style={tone && { color: foreground }}>
        {count}
      </ThemedText>
      <ThemedText font="caption" style={{ color: foreground }}>
        {label}
      </ThemedText>
    </View>
  );
}

export function ReportSummary({ report }: { report: IntegrityReport }) {
  const metadata = useReportMetadata();
  return (
    <>
      {metadata.pendingCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          message={`Includes ${formatCount(metadata.pendingCount, 'change')} not yet synced. The PDF says so.`}
        />
      )}
      <Card>
        <FactList facts={[...report.facts, ...listMetadataFacts(metadata)]} />
      </Card>
      {report.summary.map(({ title, counts }) => (
        <Card key={title} title={title}>
          <TwoColumnGrid>
            {counts.map((count) => (
              <CountTile key={count.label} {...count} />
            ))}
          </TwoColumnGrid>
        </Card>
      ))}
      <ThemedText font="small" color="textSecondary">
        {INTEGRITY_SECTIONS.summary.description}
      </ThemedText>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.input,
  },
});
