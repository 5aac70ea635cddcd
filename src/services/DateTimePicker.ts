import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Receives `value` with its local day or its local time replaced, according to `mode`. */
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** A modal picker that is open while it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
