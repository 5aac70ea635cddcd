import { StyleSheet, View } from 'react-native';

import { cardStyles } from './Card';
import type { Option } from './OptionRow';
import { ThemedText } from './ThemedText';
import { TouchTarget } from './TouchTarget';
import { theme } from '../../theme/theme';

interface SegmentedTabsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>) {
  return (
    <View role="tablist" style={[cardStyles.surface, styles.track]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TouchTarget
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <ThemedText font="bodyBold" color={isSelected ? 'accent' : 'textSecondary'} isCentered>
              {option.label}
            </ThemedText>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: theme.space.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: theme.radius.card - 1,
  },
  selected: { borderColor: theme.color.accent, backgroundColor: theme.tone.success.background },
});
