import { StyleSheet, View } from 'react-native';

import { Card, ProgressBar, ThemedText } from '../../../components/ui';
import { theme } from '../../../theme/theme';

interface ProgressCardProps {
  savedCount: number;
  sentCount: number;
  total: number;
}

function ProgressRow({ label, value, total }: { label: string; value: number; total: number }) {
  const valueText = `${value} of ${total}`;
  return (
    <View accessible role="progressbar" aria-label={`${label}: ${valueText}`} style={styles.row}>
      <View style={styles.labels}>
        <ThemedText font="bodyBold">{label}</ThemedText>
        <ThemedText color="textSecondary">{valueText}</ThemedText>
      </View>
      <ProgressBar value={value} total={total} />
    </View>
  );
}

export function ProgressCard({ savedCount, sentCount, total }: ProgressCardProps) {
  return (
    <Card style={styles.card}>
      <ProgressRow label="Saved on this phone" value={savedCount} total={total} />
      <ProgressRow label="Sent to your team" value={sentCount} total={total} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: theme.space.lg },
  row: { gap: theme.space.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: theme.space.sm,
  },
});
