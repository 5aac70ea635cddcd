import { StyleSheet, View } from 'react-native';

import { Card, OptionRow, ThemedText } from '../../../components/ui';
import { formatCalendarDate } from '../../../domain/format';
import { DATE_ORDERS, type DateOrder } from '../../../domain/import/dateCells';
import type { AmbiguousDate } from '../../../domain/import/detectNotations';
import { theme } from '../../../theme/theme';

interface DateOrderCardProps {
  ambiguousDate: AmbiguousDate;
  value: DateOrder | undefined;
  onChange: (dateOrder: DateOrder) => void;
}

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  day_first: 'Day first',
  month_first: 'Month first',
  year_first: 'Year first',
};

export function DateOrderCard({ ambiguousDate, value, onChange }: DateOrderCardProps) {
  const options = DATE_ORDERS.flatMap((order) => {
    const date = ambiguousDate.readings[order];
    if (date === undefined) return [];
    return { value: order, label: formatCalendarDate(date), description: DATE_ORDER_LABELS[order] };
  });
  return (
    <Card title={`Which day is ${ambiguousDate.cell}?`}>
      <ThemedText color="textSecondary">Every date in the file is read the same way.</ThemedText>
      <View role="radiogroup" style={styles.options}>
        {options.map((option) => (
          <OptionRow
            key={option.value}
            option={option}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { gap: theme.space.sm },
});
