import { useController } from 'react-hook-form';

import { DateInput } from '../../../components/form/DateInput';
import { useNow } from '../../../components/hooks/useNow';
import { toCalendarDate } from '../../../domain/calendarDates';
import type { NetFormHandle } from '../netFormSchema';

interface PastDateInputProps {
  control: NetFormHandle['control'];
  name: 'initialTestAt' | 'initialTreatmentAt' | 'purchaseDate';
  label: string;
}

/** An optional day, no later than today. */
export function PastDateInput({ control, name, label }: PastDateInputProps) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const today = toCalendarDate(useNow());
  return (
    <DateInput
      label={label}
      value={value}
      maximumDate={today}
      errorMessage={fieldState.error?.message}
      onChange={onChange}
      onClear={() => onChange(null)}
    />
  );
}
