import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { EventTimeInput } from './EventTimeInput';
import { EventTypeFields } from './EventTypeFields';
import { EventTypeInput } from './EventTypeInput';
import { FailedTestSheet, type FailedTestConfirmation } from './FailedTestSheet';
import { FormInput } from '../../../components/form/FormInput';
import { FormScreenLayout } from '../../../components/form/FormScreenLayout';
import { useConfirmSaved } from '../../../components/hooks/useConfirmSaved';
import { useGetNow } from '../../../components/hooks/useNow';
import { useNetLocation } from '../../../components/nets/useNetLocation';
import { Banner, Card } from '../../../components/ui';
import { listBackdatedOnlyTypes } from '../../../domain/events/backdating';
import { STATUS_LABELS } from '../../../domain/labels';
import { isPassingResult } from '../../../domain/operations/lastMaintenance';
import { listLoggableEventTypes, type LoggedEventType } from '../../../domain/transitions';
import type { Net } from '../../../generated/zod.gen';
import { useAppNavigation } from '../../../navigation/routes';
import { useAppDispatch, useSession } from '../../../store/hooks';
import { logEvent } from '../logEvent';
import {
  createLogEventSchema,
  EMPTY_LOG_EVENT_VALUES,
  type LogEventOutput,
} from '../logEventSchema';

interface LogEventFormProps {
  net: Net;
  /** Preselected if the member can log it. */
  requestedType?: LoggedEventType;
  /** Set when the net changed under the form, and the member can no longer log anything. */
  unavailableReason?: string;
}

export function LogEventForm({ net, requestedType, unavailableReason }: LogEventFormProps) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const confirmSaved = useConfirmSaved();
  const getNow = useGetNow();
  const { role } = useSession().member;
  const { location } = useNetLocation(net);
  const [failedTest, setFailedTest] = useState<FailedTestConfirmation>();

  const types = listLoggableEventTypes(net, role);
  const backdatedOnlyTypes = listBackdatedOnlyTypes(net, role);
  const onlyType = types.length === 1 ? types[0] : undefined;
  const initialType =
    [...types, ...backdatedOnlyTypes].find((type) => type === requestedType) ?? onlyType;
  const form = useForm({
    resolver: zodResolver(createLogEventSchema(net, getNow)),
    defaultValues: { ...EMPTY_LOG_EVENT_VALUES, type: initialType ?? null },
  });
  const selectedType = useWatch({ control: form.control, name: 'type' });

  async function saveEvent(values: LogEventOutput) {
    if (
      values.type === 'strength_test' &&
      !isPassingResult(values.breakingStrengthKg, net.minimumStrengthKg)
    ) {
      const { breakingStrengthKg, at } = values;
      const isConfirmed = await new Promise<boolean>((resolve) =>
        setFailedTest({ breakingStrengthKg, at, onAnswer: resolve }),
      );
      setFailedTest(undefined);
      if (!isConfirmed) return;
    }
    confirmSaved(await dispatch(logEvent({ ...values, netId: net.id })));
    navigation.goBack();
  }

  return (
    <FormScreenLayout
      title="Log event"
      subtitle={[net.code, STATUS_LABELS[net.status], location?.name].join(' · ')}
      form={form}
      saveLabel="Save"
      onSave={saveEvent}
    >
      {unavailableReason !== undefined && <Banner tone="warning" message={unavailableReason} />}
      <EventTypeInput form={form} types={types} backdatedOnlyTypes={backdatedOnlyTypes} />
      {selectedType && (
        <Card>
          <EventTypeFields form={form} net={net} type={selectedType} />
          <EventTimeInput form={form} net={net} type={selectedType} />
          <FormInput control={form.control} name="note" label="Note (optional)" multiline />
        </Card>
      )}
      {failedTest && <FailedTestSheet net={net} {...failedTest} />}
    </FormScreenLayout>
  );
}
