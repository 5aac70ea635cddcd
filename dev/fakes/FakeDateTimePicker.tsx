import { endOfDay, isValid, lightFormat, parse, startOfDay } from 'date-fns';
import { useState } from 'react';

import { ConfirmationSheet, LabeledInput } from '../../src/components/ui';
import type { DateTimePickerProps } from '../../src/services/DateTimePicker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** A typed date or time, in a field labelled "YYYY-MM-DD" or "HH:MM". */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, minimumDate, maximumDate } = props;
  const [text, setText] = useState(lightFormat(value, PATTERNS[mode]));

  const parts = {
    date: lightFormat(value, PATTERNS.date),
    time: lightFormat(value, PATTERNS.time),
    [mode]: text,
  };
  const date = parse(`${parts.date} ${parts.time}`, `${PATTERNS.date} ${PATTERNS.time}`, value);
  const isSelectable =
    isValid(date) &&
    date >= startOfDay(minimumDate ?? date) &&
    date <= endOfDay(maximumDate ?? date);

  return (
    <ConfirmationSheet
      title={props.title}
      confirmLabel="Done"
      isConfirmDisabled={!isSelectable}
      onConfirm={() => props.onConfirm(date)}
      onClose={props.onCancel}
    >
      <LabeledInput
        label={PATTERNS[mode].toUpperCase()}
        errorMessage={isSelectable ? undefined : "The phone's picker would not offer this."}
        value={text}
        onChangeText={setText}
      />
    </ConfirmationSheet>
  );
}
