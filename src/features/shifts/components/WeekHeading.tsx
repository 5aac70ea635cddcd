import { StyleSheet, View } from 'react-native';

import { ThemedText } from '../../../components/ui';
import { describeWeek, type ShiftWeek } from '../../../domain/shiftList';
import { formatDuration } from '../../../domain/shifts';
import { theme } from '../../../theme/theme';

export function WeekHeading({ week, nowMs }: { week: ShiftWeek; nowMs: number }) {
  const title = describeWeek(week, nowMs);
  const totalText = formatDuration(week.durationMs);
  return (
    <View accessible role="heading" aria-label={`${title}, total ${totalText}`} style={styles.row}>
      <ThemedText font="heading3">{title}</ThemedText>
      <ThemedText font="bodyBold" color="accent">
        {totalText}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: theme.space.md,
    paddingTop: theme.space.md,
  },
});
