import { useState } from 'react';

import { formatDate, formatTime } from '../../domain/format';
import { useServices } from '../hooks/useServices';
import { PickerButton, ThemedText, TwoColumnGrid } from '../ui';

interface DateTimeInputProps {
  dateLabel: string;
  timeLabel: string;
  value: Date;
  maximumDate?: Date;
  errorMessage?: string;
  onChange: (value: Date) => void;
}

export function DateTimeInput({
  dateLabel,
  timeLabel,
  value,
  maximumDate,
  errorMessage,
  onChange,
}: DateTimeInputProps) {
  const { DateTimePicker } = useServices();
  const [mode, setMode] = useState<'date' | 'time'>();
  return (
    <>
      <TwoColumnGrid>
        <PickerButton
          label={dateLabel}
          valueText={formatDate(value)}
          icon="calendar-outline"
          onPress={() => setMode('date')}
        />
        <PickerButton
          label={timeLabel}
          valueText={formatTime(value)}
          icon="time-outline"
          onPress={() => setMode('time')}
        />
      </TwoColumnGrid>
      {errorMessage !== undefined && (
        <ThemedText role="alert" font="small" color="danger">
          {errorMessage}
        </ThemedText>
      )}
      {mode && (
        <DateTimePicker
          title={mode === 'date' ? dateLabel : timeLabel}
          mode={mode}
          value={value}
          maximumDate={mode === 'date' ? maximumDate : undefined}
          onConfirm={(date) => {
            setMode(undefined);
            onChange(date);
          }}
          onCancel={() => setMode(undefined)}
        />
      )}
    </>
  );
}
