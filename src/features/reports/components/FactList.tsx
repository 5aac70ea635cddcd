import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ThemedText } from '../../../components/ui';
import type { ReportFact } from '../../../domain/reports/types';
import { theme } from '../../../theme/theme';

// Above this scale, a date no longer fits in half of a card at 320 dp.
const MAX_TWO_COLUMN_FONT_SCALE = 1.5;

/** Labels and values in two columns, denser than KeyValueRow. */
export function FactList({ facts }: { facts: readonly ReportFact[] }) {
  const isStacked = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
  return (
    <View style={styles.list}>
      {facts.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={!isStacked && styles.row}
        >
          <ThemedText font="small" color="textSecondary" style={styles.label}>
            {label}
          </ThemedText>
          <ThemedText font="smallBold" style={!isStacked && styles.value}>
            {value}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: theme.space.xs },
  row: { flexDirection: 'row', columnGap: theme.space.sm },
  label: { minWidth: '44%' },
  value: { flex: 1 },
});
