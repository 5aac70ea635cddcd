import { StyleSheet, View } from 'react-native';

import { Banner, Card, ThemedText } from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import type { ImportPlan } from '../../../domain/import/planImport';
import { theme } from '../../../theme/theme';
import { countErrorRows, describeNewLocations, hasFailedInitialTest } from '../describePlan';

interface PreviewSummaryProps {
  plan: ImportPlan;
  ignoredRowCount: number;
}

export function PreviewSummary({ plan, ignoredRowCount }: PreviewSummaryProps) {
  const skippedCount = plan.existingRows.length + ignoredRowCount;
  const errorRowCount = countErrorRows(plan);
  const failedCount = plan.nets.filter(({ net }) => hasFailedInitialTest(net)).length;
  return (
    <>
      {plan.nets.length === 0 ? (
        <Banner tone="info" title="Nothing to import" message="This file has no new nets to add." />
      ) : (
        <Card style={styles.summary}>
          <View accessible>
            <ThemedText font="display" color="accentDark" maxFontSizeMultiplier={1.3}>
              {formatCount(plan.nets.length, 'new net')}
            </ThemedText>
            <ThemedText color="accentDark">{describeNewLocations(plan)}</ThemedText>
            {skippedCount > 0 && (
              <ThemedText color="accentDark">
                {formatCount(skippedCount, 'row')} skipped, listed below
              </ThemedText>
            )}
          </View>
        </Card>
      )}
      {errorRowCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(errorRowCount, 'row')} with errors will be left out`}
          message="Fix the spreadsheet now or later. Importing it again adds only the missing nets."
        />
      )}
      {failedCount > 0 && (
        <Banner
          tone="danger"
          title={`${formatCount(failedCount, 'net')} will be flagged “Failed test”`}
          message="The test result is below the minimum strength."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    borderColor: theme.color.accentBorder,
    backgroundColor: theme.tone.success.background,
  },
});
