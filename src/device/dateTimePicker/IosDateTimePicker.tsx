import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { applySelection } from './applySelection';
import { Button, Sheet } from '../../components/ui';
import type { DateTimePickerProps } from '../../services/DateTimePicker';
import { theme } from '../../theme/theme';

function clampDate(date: Date, minimumDate?: Date, maximumDate?: Date): Date {
  if (minimumDate && date < minimumDate) return minimumDate;
  if (maximumDate && date > maximumDate) return maximumDate;
  return date;
}

export function IosDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  // The native picker shows the nearest limit for a `value` out of range, and reports no change.
  const [selection, setSelection] = useState(() => clampDate(value, minimumDate, maximumDate));
  const footer = (
    <Button
      label="Done"
      isLarge
      onPress={() => onConfirm(applySelection(value, selection, mode))}
    />
  );
  return (
    <Sheet title={title} onClose={onCancel} footer={footer}>
      <NativeDateTimePicker
        accessibilityLabel={title}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selection}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        themeVariant="light"
        accentColor={theme.color.accent}
        onValueChange={(_event, date) => setSelection(date)}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
