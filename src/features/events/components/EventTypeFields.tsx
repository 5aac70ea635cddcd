import { Controller } from 'react-hook-form';

import { RepairProgressInput } from './RepairProgressInput';
import { TreatmentFields } from './TreatmentFields';
import { FormInput } from '../../../components/form/FormInput';
import { LocationInput } from '../../../components/form/LocationInput';
import { describeMinimumStrength } from '../../../domain/events/strengthHistory';
import type { LoggedEventType } from '../../../domain/transitions';
import type { Net } from '../../../generated/zod.gen';
import type { LogEventFormApi } from '../logEventSchema';

function DamageFields({ form, repairLabel }: { form: LogEventFormApi; repairLabel: string }) {
  return (
    <>
      <FormInput
        control={form.control}
        name="holesFound"
        label="Holes found (optional)"
        keyboardType="number-pad"
        onNext={() => form.setFocus('repairNote')}
      />
      <FormInput
        control={form.control}
        name="repairNote"
        label={repairLabel}
        onNext={() => form.setFocus('note')}
      />
    </>
  );
}

interface EventTypeFieldsProps {
  form: LogEventFormApi;
  net: Net;
  type: LoggedEventType;
}

export function EventTypeFields({ form, net, type }: EventTypeFieldsProps) {
  switch (type) {
    case 'wash':
      return null;
    case 'treatment':
      return <TreatmentFields form={form} />;
    case 'repair':
      return (
        <>
          <RepairProgressInput form={form} />
          <DamageFields form={form} repairLabel="Repair details (optional)" />
        </>
      );
    case 'inspection':
      return <DamageFields form={form} repairLabel="Patched in the water (optional)" />;
    case 'strength_test':
      return (
        <FormInput
          control={form.control}
          name="breakingStrengthKg"
          label="Breaking strength"
          unit="kg"
          hint={describeMinimumStrength(net.minimumStrengthKg)}
          keyboardType="decimal-pad"
        />
      );
    case 'move':
      return (
        <Controller
          control={form.control}
          name="toLocationId"
          render={({ field, fieldState }) => (
            <LocationInput
              label="Move to"
              status={net.status}
              currentSiteId={net.siteId}
              value={field.value}
              errorMessage={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      );
  }
}
