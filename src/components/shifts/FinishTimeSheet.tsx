import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import * as z from 'zod';

import { useRecordClockAction } from './useRecordClockAction';
import { formatDateTime } from '../../domain/format';
import { MAX_SHIFT_HOURS } from '../../domain/shifts';
import {
  describeShiftLength,
  suggestFinishTime,
  validateFinishTime,
} from '../../domain/shiftTimes';
import type { Shift } from '../../generated/zod.gen';
import { DateTimeInput } from '../form/DateTimeInput';
import { FormSheet } from '../form/FormSheet';
import { useGetNow, useNow } from '../hooks/useNow';
import { ThemedText } from '../ui';

/** Clocks out of a shift that was left open, at the time that the member really finished. */
export function FinishTimeSheet({ shift, onClose }: { shift: Shift; onClose: () => void }) {
  const now = useNow();
  const getNow = useGetNow();
  const recordClockAction = useRecordClockAction();
  const inAt = new Date(shift.inAt);

  const outAtSchema = z.date().superRefine((outAt, context) => {
    const message = validateFinishTime(inAt, outAt, getNow());
    if (message !== undefined) context.addIssue(message);
  });
  const form = useForm({
    resolver: zodResolver(z.object({ outAt: outAtSchema })),
    defaultValues: { outAt: suggestFinishTime(inAt, now) },
    mode: 'onChange',
  });
  const { field, fieldState, formState } = useController({ control: form.control, name: 'outAt' });

  return (
    <FormSheet
      title="When did you finish?"
      message={`You clocked in on ${formatDateTime(inAt)}, more than ${MAX_SHIFT_HOURS} hours ago. Set the time you really finished.`}
      form={form}
      saveLabel="Save finish time"
      onSave={({ outAt }) =>
        recordClockAction({ op: 'shift.clock_out', shiftId: shift.id, at: outAt })
      }
      onClose={onClose}
    >
      <DateTimeInput
        dateLabel="Finish date"
        timeLabel="Finish time"
        value={field.value}
        maximumDate={now}
        errorMessage={fieldState.error?.message}
        onChange={field.onChange}
      />
      {!fieldState.invalid && (
        <ThemedText color="textSecondary" aria-live="polite">
          {formState.isSubmitting ? 'Finding location…' : describeShiftLength(inAt, field.value)}
        </ThemedText>
      )}
      <ThemedText font="small" color="textSecondary">
        The location saved with this clock-out is where you are now.
      </ThemedText>
    </FormSheet>
  );
}
