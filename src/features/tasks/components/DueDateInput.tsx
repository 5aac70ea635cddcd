import { addDays } from 'date-fns';
import { StyleSheet, View } from 'react-native';

import { DateInput } from '../../../components/form/DateInput';
import { useNow } from '../../../components/hooks/useNow';
import { Chip } from '../../../components/ui';
import { toCalendarDate } from '../../../domain/calendarDates';
import type { CalendarDate } from '../../../generated/zod.gen';
import { theme } from '../../../theme/theme';

const PRESET_DAY_OFFSETS = { Today: 0, Tomorrow: 1, 'In a week': 7 };

interface DueDateInputProps {
  value: CalendarDate;
  onChange: (value: CalendarDate) => void;
}

export function DueDateInput({ value, onChange }: DueDateInputProps) {
  const now = useNow();
  return (
    <View style={styles.group}>
      <DateInput
        label="Due date"
        value={value}
        minimumDate={toCalendarDate(now)}
        onChange={onChange}
      />
      <View style={styles.presets}>
        {Object.entries(PRESET_DAY_OFFSETS).map(([label, dayOffset]) => {
          const date = toCalendarDate(addDays(now, dayOffset));
          return (
            <Chip
              key={label}
              label={label}
              isSelected={date === value}
              onPress={() => onChange(date)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: theme.space.xs },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.space.sm },
});
