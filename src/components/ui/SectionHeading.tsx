import { StyleSheet, View } from 'react-native';

import { Button, type ButtonAction } from './Button';
import { ThemedText } from './ThemedText';
import { theme } from '../../theme/theme';

interface SectionHeadingProps {
  title: string;
  action?: ButtonAction;
}

export function SectionHeading({ title, action }: SectionHeadingProps) {
  return (
    <View style={styles.row}>
      <ThemedText role="heading" font="heading3" style={styles.title}>
        {title}
      </ThemedText>
      {action && (
        <Button
          {...action}
          variant="text"
          accessibilityLabel={`${action.label}: ${title}`}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginTop: theme.space.md },
  title: { flex: 1 },
  // The 48 dp target overlaps the gaps around the row, so headings with and without it align.
  action: { marginVertical: -theme.space.md, marginRight: -theme.space.md },
});
