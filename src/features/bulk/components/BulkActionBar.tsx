import { StyleSheet, View } from 'react-native';

import { Icon, ThemedText, TouchTarget } from '../../../components/ui';
import type { BulkAction } from '../../../domain/bulkActions';
import { theme } from '../../../theme/theme';
import { BULK_ACTION_DISPLAYS } from '../bulkActionDisplays';

// The bar never scrolls away, so its text grows less than the content's.
const MAX_LABEL_FONT_SCALE = 1.3;

interface BulkActionBarProps {
  actions: readonly BulkAction[];
  onPress: (action: BulkAction) => void;
}

export function BulkActionBar({ actions, onPress }: BulkActionBarProps) {
  return (
    <View style={styles.bar}>
      {actions.map((action) => {
        const { label, icon } = BULK_ACTION_DISPLAYS[action];
        return (
          <TouchTarget
            key={action}
            label={label}
            onPress={() => onPress(action)}
            style={styles.button}
          >
            <Icon name={icon} color={theme.color.onAccent} />
            <ThemedText
              font="smallBold"
              color="onAccent"
              isCentered
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {label}
            </ThemedText>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: theme.space.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: theme.size.largeControl,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.card,
    backgroundColor: theme.color.accent,
  },
});
