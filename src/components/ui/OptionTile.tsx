import { StyleSheet } from 'react-native';

import { cardStyles } from './Card';
import { Icon } from './Icon';
import type { OptionControlProps } from './OptionRow';
import { ThemedText } from './ThemedText';
import { TouchTarget } from './TouchTarget';
import { theme } from '../../theme/theme';

/** One choice in a TwoColumnGrid. */
export function OptionTile({ option, isSelected, onPress }: OptionControlProps) {
  return (
    <TouchTarget
      role="radio"
      label={option.label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[cardStyles.surface, styles.tile, isSelected && styles.selected]}
    >
      {option.icon && <Icon name={option.icon} color={theme.color.accent} size={26} />}
      <ThemedText font="smallBold" color={isSelected ? 'accent' : 'text'} isCentered>
        {option.label}
      </ThemedText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.xs,
    padding: theme.space.md,
    borderWidth: 2,
  },
  selected: { borderColor: theme.color.accent, backgroundColor: theme.tone.success.background },
});
