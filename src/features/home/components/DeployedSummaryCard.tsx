import { StyleSheet, View } from 'react-native';

import { Card, ProgressBar, ThemedText } from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import { theme } from '../../../theme/theme';

interface DeployedSummaryCardProps {
  deployedCount: number;
  netCount: number;
}

export function DeployedSummaryCard({ deployedCount, netCount }: DeployedSummaryCardProps) {
  return (
    <Card accessible style={styles.card}>
      <View style={styles.figures}>
        <ThemedText font="display" color="accentDark">
          {deployedCount}
        </ThemedText>
        <ThemedText font="bodyBold" color="accentDark">
          of {formatCount(netCount, 'net')} deployed
        </ThemedText>
      </View>
      <ProgressBar value={deployedCount} total={netCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: theme.space.sm,
    borderColor: theme.color.accentBorder,
    backgroundColor: theme.tone.success.background,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: theme.space.sm,
  },
});
