import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from './ThemedText';
import { theme } from '../../theme/theme';

interface KeyValueRowProps {
  label: string;
  value?: string;
  /** Shown below `value`, such as a badge. */
  children?: ReactNode;
}

export function KeyValueRow({ label, value, children }: KeyValueRowProps) {
  return (
    <View accessible style={styles.row}>
      <ThemedText color="textSecondary">{label}</ThemedText>
      <View style={styles.value}>
        {value !== undefined && (
          <ThemedText font="bodyBold" style={styles.valueText}>
            {value}
          </ThemedText>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A value that does not fit beside its label wraps to the next line.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: theme.space.lg,
    paddingVertical: theme.space.md,
  },
  value: { maxWidth: '100%', alignItems: 'flex-end', gap: theme.space.xs },
  valueText: { maxWidth: '100%' },
});
