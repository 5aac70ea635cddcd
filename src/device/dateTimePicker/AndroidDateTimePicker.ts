import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { applySelection } from './applySelection';
import type { DateTimePickerProps } from '../../services/DateTimePicker';

/** Opens the system dialog once for each `mode`. Opening it again would reset the selection. */
export function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const getInitialDates = useEffectEvent(() => ({ value, minimumDate, maximumDate }));
  const reportResult = useEffectEvent((selection: Date | null) => {
    if (selection) onConfirm(applySelection(value, selection, mode));
    else onCancel();
  });

  useEffect(() => {
    let isOpen = true;

    function handleClose(selection: Date | null): void {
      if (!isOpen) return;
      isOpen = false;
      reportResult(selection);
    }

    DateTimePickerAndroid.open({
      ...getInitialDates(),
      mode,
      onValueChange: (_event, selection) => handleClose(selection),
      onDismiss: () => handleClose(null),
      onError: () => handleClose(null),
    });

    return () => {
      if (!isOpen) return;
      isOpen = false;
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
