import { StyleSheet, View } from 'react-native';

import { ThemedText } from '../../../components/ui';
import type { ReportFact } from '../../../domain/reports/types';
import { theme } from '../../../theme/theme';

/** Labels and values in two columns, denser than KeyValueRow. */
export function FactList({ facts }: { facts: readonly ReportFact[] }) {
  return (
    <View style={styles.list}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.row}>
          <ThemedText font="small" color="textSecondary" style={styles.label}>
            {label}
          </ThemedText>
          <ThemedText font="smallBold" style={styles.value}>
            {value}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: theme.space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.space.sm },
  label: { minWidth: '40%', maxWidth: '100%' },
  // With large text, a label leaves less than this basis, and its value takes the next line.
  value: { flexGrow: 1, flexBasis: '50%', maxWidth: '100%' },
});
