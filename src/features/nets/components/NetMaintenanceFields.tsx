import { useWatch } from 'react-hook-form';

import { IntervalInput } from './IntervalInput';
import { NetFormSection } from './NetFormSection';
import { FormInput } from '../../../components/form/FormInput';
import type { NetFormHandle } from '../netFormSchema';

const FIELD_NAMES = ['minimumStrengthKg', 'testIntervalDays', 'treatmentIntervalDays'] as const;

export function NetMaintenanceFields({ form }: { form: NetFormHandle }) {
  const { control } = form;
  const [minimumKg, testDays, treatmentDays] = useWatch({ control, name: FIELD_NAMES });
  const summary = [
    minimumKg ? `Minimum ${minimumKg} kg` : 'No minimum strength',
    testDays && `test every ${testDays} days`,
    treatmentDays && `treat every ${treatmentDays} days`,
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <NetFormSection
      form={form}
      fieldNames={FIELD_NAMES}
      icon="barbell-outline"
      title="Tests and treatment"
      summary={summary}
    >
      <FormInput
        control={control}
        name="minimumStrengthKg"
        label="Minimum strength"
        unit="kg"
        inputMode="decimal"
        placeholder="No minimum"
        hint="A test result below this is a failed test."
        onNext={() => form.setFocus('testIntervalDays')}
      />
      <IntervalInput control={control} name="testIntervalDays" label="Test interval" />
      <IntervalInput control={control} name="treatmentIntervalDays" label="Treatment interval" />
    </NetFormSection>
  );
}
