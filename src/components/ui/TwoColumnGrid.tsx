import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { theme } from '../../theme/theme';

/** Two equal columns. A child that needs more than half the width, as with large text, takes a row. */
export function TwoColumnGrid({ children }: { children: ReactNode }) {
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={styles.cell}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -theme.space.xs },
  cell: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: theme.space.xs },
});
