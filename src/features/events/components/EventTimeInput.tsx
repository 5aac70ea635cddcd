import { useController, useWatch } from 'react-hook-form';

import { DateTimeInput } from '../../../components/form/DateTimeInput';
import { useNow } from '../../../components/hooks/useNow';
import { Banner } from '../../../components/ui';
import { isEarlierDateRequired } from '../../../domain/events/backdating';
import { describeEventEffect } from '../../../domain/events/describeEffects';
import { formatDateTime } from '../../../domain/format';
import type { LoggedEventType } from '../../../domain/transitions';
import type { Net } from '../../../generated/zod.gen';
import type { LogEventFormHandle } from '../logEventSchema';

interface EventTimeInputProps {
  form: LogEventFormHandle;
  net: Net;
  type: LoggedEventType;
}

/** The date and time, with what an entry at that time does to the net. */
export function EventTimeInput({ form: { control }, net, type }: EventTimeInputProps) {
  const now = useNow();
  const { field, fieldState } = useController({ control, name: 'at' });
  const repairFinished = useWatch({ control, name: 'repairFinished' });
  const at = field.value ?? undefined;
  const errorMessage = fieldState.error?.message;
  const needsEarlierDate = isEarlierDateRequired(net, type, at);

  function renderNotice() {
    if (needsEarlierDate) {
      const since = net.statusChangedAt ? formatDateTime(net.statusChangedAt) : 'it was registered';
      return (
        <Banner
          tone={errorMessage ? 'danger' : 'warning'}
          title={errorMessage ?? 'Needs an earlier time'}
          message={`${net.code} has been in the water since ${since}.`}
        />
      );
    }
    const effect = describeEventEffect(net, { type, at, repairFinished });
    if (at !== undefined) {
      const resetAction = { label: 'Use the current time', onPress: () => field.onChange(null) };
      return (
        <Banner
          tone="info"
          title={`Logged for ${formatDateTime(at)}`}
          message={effect}
          action={resetAction}
        />
      );
    }
    return (type === 'wash' || type === 'repair') && <Banner tone="neutral" message={effect} />;
  }

  return (
    <>
      <DateTimeInput
        dateLabel="Date"
        timeLabel="Time"
        value={at === undefined ? now : new Date(at)}
        maximumDate={now}
        errorMessage={needsEarlierDate ? undefined : errorMessage}
        onChange={(date) => field.onChange(date.toISOString())}
      />
      {renderNotice()}
    </>
  );
}
