import { StyleSheet, View } from 'react-native';

import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { MAX_HEADER_FONT_SCALE, ThemedText } from './ThemedText';
import { TouchTarget } from './TouchTarget';
import { theme } from '../../theme/theme';

export interface HeaderAction extends Required<ButtonAction> {
  /** For the screen's main action. Any other shows only its icon. */
  isLabelShown?: boolean;
}

export function HeaderButton({ label, icon, onPress, isLabelShown = false }: HeaderAction) {
  if (!isLabelShown)
    return <IconButton label={label} icon={icon} color="onAccent" onPress={onPress} />;
  return (
    <TouchTarget label={label} onPress={() => onPress()} style={styles.target}>
      <View style={styles.pill}>
        <Icon name={icon} color={theme.color.accent} size={18} />
        <ThemedText font="smallBold" color="accent" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {label}
        </ThemedText>
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingLeft: theme.space.xs, paddingRight: theme.space.md },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.xs,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.card,
  },
});
