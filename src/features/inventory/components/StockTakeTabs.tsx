import { StyleSheet, View } from 'react-native';

import { cardStyles, ThemedText, TouchTarget } from '../../../components/ui';
import type { StockTakeGroup, StockTakeResult } from '../../../domain/stockTake';
import { theme, type ToneName } from '../../../theme/theme';

const TABS: { group: StockTakeGroup; label: string; tone: ToneName }[] = [
  { group: 'found', label: 'Found', tone: 'success' },
  { group: 'missing', label: 'Missing', tone: 'warning' },
  { group: 'elsewhere', label: 'Elsewhere', tone: 'info' },
];

interface StockTakeTabsProps {
  result: StockTakeResult;
  selectedGroup: StockTakeGroup;
  onSelect: (group: StockTakeGroup) => void;
}

/** The three running counts. Each one selects its list. */
export function StockTakeTabs({ result, selectedGroup, onSelect }: StockTakeTabsProps) {
  return (
    <View role="tablist" style={styles.row}>
      {TABS.map(({ group, label, tone }) => {
        const { foreground, background } = theme.tone[tone];
        const isSelected = group === selectedGroup;
        return (
          <TouchTarget
            key={group}
            role="tab"
            label={`${label}: ${result[group].length}`}
            aria-selected={isSelected}
            onPress={() => onSelect(group)}
            style={[
              cardStyles.surface,
              styles.tab,
              isSelected && { borderColor: foreground, backgroundColor: background },
            ]}
          >
            <ThemedText font="heading1" style={{ color: foreground }}>
              {result[group].length}
            </ThemedText>
            <ThemedText font="smallBold" color="textSecondary">
              {label}
            </ThemedText>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm, marginTop: theme.space.xs },
  tab: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingHorizontal: theme.space.xs,
    paddingVertical: theme.space.sm,
    borderWidth: 2,
  },
});
