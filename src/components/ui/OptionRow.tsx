import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { TouchTarget } from './TouchTarget';
import { theme } from '../../theme/theme';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

export interface OptionControlProps {
  option: Option<unknown>;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ option, isSelected, onPress }: OptionControlProps) {
  const { label, description, icon } = option;
  return (
    <TouchTarget
      role="radio"
      label={description ? `${label}, ${description}` : label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} color={isSelected ? theme.color.accent : undefined} />}
      <View style={styles.text}>
        <ThemedText font="bodyBold">{label}</ThemedText>
        {description ? (
          <ThemedText font="small" color="textSecondary" numberOfLines={4}>
            {description}
          </ThemedText>
        ) : null}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? theme.color.accent : theme.color.inputBorder}
      />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    minHeight: theme.size.largeControl,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
    borderWidth: 1,
    borderColor: theme.color.cardBorder,
    borderRadius: theme.radius.card,
    backgroundColor: theme.color.card,
  },
  selected: { borderColor: theme.color.accent, backgroundColor: theme.tone.success.background },
  text: { flexGrow: 1, flexShrink: 1 },
});
