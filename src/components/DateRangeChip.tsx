import { useState } from 'react';

import { DateRangeInput } from './form/DateRangeInput';
import { useGetNow } from './hooks/useNow';
import { Button, Chip, Sheet } from './ui';
import type { DateRange } from '../domain/calendarDates';
import { formatDateRange, getDateRangePresets } from '../domain/dateRanges';

interface DateRangeChipProps {
  value: DateRange | undefined;
  onChange: (value: DateRange | undefined) => void;
}

/** A list's date filter, for a FilterBar. */
export function DateRangeChip({ value, onChange }: DateRangeChipProps) {
  const getNow = useGetNow();
  const [editedRange, setEditedRange] = useState<DateRange>();
  const rangeText = value && formatDateRange(value);

  function applyRange(range: DateRange | undefined) {
    setEditedRange(undefined);
    onChange(range);
  }

  const footer = (
    <>
      <Button label="Show these dates" isLarge onPress={() => applyRange(editedRange)} />
      <Button label="Show all dates" variant="text" onPress={() => applyRange(undefined)} />
    </>
  );
  return (
    <>
      <Chip
        label={rangeText ?? 'Date'}
        accessibilityLabel={`Date: ${rangeText ?? 'All dates'}`}
        isSelected={value !== undefined}
        hasMenu
        onPress={() => setEditedRange(value ?? getDateRangePresets(getNow())['Last 7 days'])}
      />
      {editedRange && (
        <Sheet title="Date" footer={footer} onClose={() => setEditedRange(undefined)}>
          <DateRangeInput value={editedRange} onChange={setEditedRange} />
        </Sheet>
      )}
    </>
  );
}
