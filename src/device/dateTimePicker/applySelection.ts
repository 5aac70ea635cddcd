import { set } from 'date-fns';

import type { DateTimePickerProps } from '../../services/DateTimePicker';

/** Returns `value` with the local day or the local time of `selection`, according to `mode`. */
export function applySelection(
  value: Date,
  selection: Date,
  mode: DateTimePickerProps['mode'],
): Date {
  if (mode === 'time') {
    return set(value, {
      hours: selection.getHours(),
      minutes: selection.getMinutes(),
      seconds: 0,
      milliseconds: 0,
    });
  }
  return set(value, {
    year: selection.getFullYear(),
    month: selection.getMonth(),
    date: selection.getDate(),
  });
}
