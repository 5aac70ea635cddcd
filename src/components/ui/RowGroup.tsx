import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { cardStyles } from './Card';
import { theme } from '../../theme/theme';

/** A card of LinkRow or KeyValueRow children, with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <View style={[cardStyles.surface, styles.group]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divider}>
            {row}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: theme.space.lg },
  divider: { borderTopWidth: 1, borderTopColor: theme.color.cardBorder },
});
