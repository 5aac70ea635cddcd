import { Controller } from 'react-hook-form';

import { RepairProgressInput } from './RepairProgressInput';
import { TreatmentFields } from './TreatmentFields';
import { FormInput } from '../../../components/form/FormInput';
import { CreatableLocationInput } from '../../../components/sites/CreatableLocationInput';
import { describeMinimumStrength } from '../../../domain/events/strengthHistory';
import type { LoggedEventType } from '../../../domain/transitions';
import type { Net } from '../../../generated/zod.gen';
import type { LogEventFormHandle } from '../logEventSchema';

function DamageFields({ form, repairLabel }: { form: LogEventFormHandle; repairLabel: string }) {
  return (
    <>
      <FormInput
        control={form.control}
        name="holesFound"
        label="Holes found (optional)"
        inputMode="numeric"
        onNext={() => form.setFocus('repairNote')}
      />
      <FormInput
        control={form.control}
        name="repairNote"
        label={repairLabel}
        placeholder="What, and where on the net"
        onNext={() => form.setFocus('note')}
      />
    </>
  );
}

interface EventTypeFieldsProps {
  form: LogEventFormHandle;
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
          inputMode="decimal"
        />
      );
    case 'move':
      return (
        <Controller
          control={form.control}
          name="toLocationId"
          render={({ field, fieldState }) => (
            <CreatableLocationInput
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
