import { StyleSheet, View } from 'react-native';

import { ThemedText, TouchTarget, type ButtonAction } from '../../../components/ui';
import { theme } from '../../../theme/theme';

interface NetListSummaryProps {
  countText: string;
  actions: readonly ButtonAction[];
}

/** The result count, and the actions on the whole result. */
export function NetListSummary({ countText, actions }: NetListSummaryProps) {
  return (
    <View style={styles.row}>
      <ThemedText aria-live="polite" font="smallBold" color="textSecondary" style={styles.count}>
        {countText}
      </ThemedText>
      {actions.map(({ label, onPress }) => (
        <TouchTarget key={label} label={label} onPress={onPress} style={styles.action}>
          <ThemedText font="smallBold" color="accent">
            {label}
          </ThemedText>
        </TouchTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: theme.space.lg,
    minHeight: theme.size.control,
  },
  count: { flexGrow: 1 },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
});
