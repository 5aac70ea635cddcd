import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { TouchTarget } from './TouchTarget';
import { theme } from '../../theme/theme';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  isSelected?: boolean;
  /** Shows a chevron, for a chip that opens a sheet. */
  hasMenu?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  accessibilityLabel = label,
  isSelected = false,
  hasMenu = false,
  onPress,
}: ChipProps) {
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <TouchTarget
      label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <ThemedText font="smallBold" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </ThemedText>
        {hasMenu && (
          <Icon name="chevron-down" color={theme.color[color]} size={theme.size.smallIcon} />
        )}
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: 260 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.xs,
    minHeight: 40,
    paddingHorizontal: theme.space.md,
    borderWidth: 1,
    borderColor: theme.color.inputBorder,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.card,
  },
  selected: { borderColor: theme.color.accent, backgroundColor: theme.color.accent },
  label: { flexShrink: 1 },
});
