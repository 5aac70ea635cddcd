import { endOfDay } from 'date-fns';
import { useState } from 'react';

import { parseCalendarDate, toCalendarDate } from '../../domain/calendarDates';
import { formatCalendarDate } from '../../domain/format';
import type { CalendarDate } from '../../generated/zod.gen';
import { useGetNow } from '../hooks/useNow';
import { useServices } from '../hooks/useServices';
import { PickerButton, type InputGroupProps } from '../ui';

interface DateInputProps extends InputGroupProps {
  value: CalendarDate | null;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onChange: (value: CalendarDate) => void;
  /** Makes the date optional. */
  onClear?: () => void;
}

export function DateInput({
  value,
  // A day inside the API's range in every time zone.
  minimumDate = '1970-01-02',
  maximumDate = '2100-12-30',
  onChange,
  ...buttonProps
}: DateInputProps) {
  const { DateTimePicker } = useServices();
  const getNow = useGetNow();
  const [pickerValue, setPickerValue] = useState<Date>();
  return (
    <>
      <PickerButton
        {...buttonProps}
        valueText={value ? formatCalendarDate(value) : undefined}
        placeholder="Choose a date"
        icon="calendar-outline"
        onPress={() => setPickerValue(value ? parseCalendarDate(value) : getNow())}
      />
      {pickerValue && (
        <DateTimePicker
          title={buttonProps.label}
          mode="date"
          value={pickerValue}
          minimumDate={parseCalendarDate(minimumDate)}
          maximumDate={endOfDay(parseCalendarDate(maximumDate))}
          onConfirm={(date) => {
            setPickerValue(undefined);
            onChange(toCalendarDate(date));
          }}
          onCancel={() => setPickerValue(undefined)}
        />
      )}
    </>
  );
}
