import { StyleSheet, View } from 'react-native';

import { DateInput } from './DateInput';
import type { DateRange } from '../../domain/calendarDates';
import { getDateRangePresets } from '../../domain/dateRanges';
import { theme } from '../../theme/theme';
import { useNow } from '../hooks/useNow';
import { Chip } from '../ui';

interface DateRangeInputProps {
  value: DateRange;
  onChange: (value: DateRange) => void;
}

/** Presets and two dates. One end pushes the other, so the range is always valid. */
export function DateRangeInput({ value: { startDate, endDate }, onChange }: DateRangeInputProps) {
  const presets = getDateRangePresets(useNow());
  return (
    <>
      <View style={styles.presets}>
        {Object.entries(presets).map(([label, range]) => (
          <Chip
            key={label}
            label={label}
            isSelected={range.startDate === startDate && range.endDate === endDate}
            onPress={() => onChange(range)}
          />
        ))}
      </View>
      <DateInput
        label="From"
        value={startDate}
        onChange={(date) => onChange({ startDate: date, endDate: date > endDate ? date : endDate })}
      />
      <DateInput
        label="To"
        value={endDate}
        onChange={(date) =>
          onChange({ startDate: date < startDate ? date : startDate, endDate: date })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.space.sm },
});
