import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';

import { DateTimeInput } from '../../../components/form/DateTimeInput';
import { FormInput } from '../../../components/form/FormInput';
import { FormSheet } from '../../../components/form/FormSheet';
import { useConfirmSaved } from '../../../components/hooks/useConfirmSaved';
import { useGetNow, useNow } from '../../../components/hooks/useNow';
import { SegmentedTabs, ThemedText, type Option } from '../../../components/ui';
import { isClockOutMissed } from '../../../domain/shifts';
import { describeShiftLength, suggestFinishTime } from '../../../domain/shiftTimes';
import type { Shift } from '../../../generated/zod.gen';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { enqueueOperation } from '../../../store/outbox/outboxThunks';
import { selectShifts } from '../../../store/shifts/shiftSelectors';
import { createCorrectionSchema, type Correction } from '../correctionSchema';

const SHIFT_STATE_OPTIONS: Option<'open' | 'finished'>[] = [
  { value: 'open', label: 'Still on shift' },
  { value: 'finished', label: 'Finished' },
];

/** Null while the member is probably still at work. */
function getInitialFinishTime(shift: Shift, now: Date): Date | null {
  if (shift.outAt !== undefined) return new Date(shift.outAt);
  return isClockOutMissed(shift, now.getTime())
    ? suggestFinishTime(new Date(shift.inAt), now)
    : null;
}

export function CorrectionSheet({ shift, onClose }: { shift: Shift; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const confirmSaved = useConfirmSaved();
  const now = useNow();
  const getNow = useGetNow();
  const otherShifts = useAppSelector(selectShifts).filter(
    ({ id, memberId }) => memberId === shift.memberId && id !== shift.id,
  );

  const form = useForm({
    resolver: zodResolver(createCorrectionSchema(otherShifts, getNow)),
    defaultValues: {
      inAt: new Date(shift.inAt),
      outAt: getInitialFinishTime(shift, now),
      correctionReason: '',
    },
    mode: 'onChange',
  });
  const { control } = form;
  const start = useController({ control, name: 'inAt', rules: { deps: 'outAt' } });
  const finish = useController({ control, name: 'outAt', rules: { deps: 'inAt' } });

  async function saveCorrection({ inAt, outAt, correctionReason }: Correction) {
    const payload = {
      id: shift.id,
      inAt: inAt.toISOString(),
      outAt: outAt?.toISOString(),
      correctionReason,
    };
    await dispatch(enqueueOperation({ op: 'shift.correct', payload }));
    confirmSaved('Shift corrected');
  }

  return (
    <FormSheet
      title="Correct this shift"
      message="The original times stay on record."
      form={form}
      saveLabel="Save correction"
      onSave={saveCorrection}
      onClose={onClose}
    >
      <DateTimeInput
        dateLabel="Start date"
        timeLabel="Start time"
        value={start.field.value}
        maximumDate={now}
        errorMessage={start.fieldState.error?.message}
        onChange={start.field.onChange}
      />
      {shift.outAt === undefined && (
        <SegmentedTabs
          options={SHIFT_STATE_OPTIONS}
          value={finish.field.value ? 'finished' : 'open'}
          onChange={(state) => {
            const outAt = finish.field.value ?? suggestFinishTime(start.field.value, getNow());
            finish.field.onChange(state === 'finished' ? outAt : null);
          }}
        />
      )}
      {finish.field.value && (
        <DateTimeInput
          dateLabel="Finish date"
          timeLabel="Finish time"
          value={finish.field.value}
          maximumDate={now}
          errorMessage={finish.fieldState.error?.message}
          onChange={finish.field.onChange}
        />
      )}
      {finish.field.value && finish.field.value >= start.field.value && (
        <ThemedText color="textSecondary">
          {describeShiftLength(start.field.value, finish.field.value)}
        </ThemedText>
      )}
      <FormInput control={control} name="correctionReason" label="Reason" multiline />
    </FormSheet>
  );
}
