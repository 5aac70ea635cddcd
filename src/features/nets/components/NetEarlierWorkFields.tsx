import { NetFormSection } from './NetFormSection';
import { PastDateInput } from './PastDateInput';
import { FormInput } from '../../../components/form/FormInput';
import type { NetFormHandle } from '../netFormSchema';

const FIELD_NAMES = ['initialTestAt', 'initialTestResultKg', 'initialTreatmentAt'] as const;

export function NetEarlierWorkFields({ form }: { form: NetFormHandle }) {
  const { control } = form;
  return (
    <NetFormSection
      form={form}
      fieldNames={FIELD_NAMES}
      icon="time-outline"
      title="Earlier work"
      summary="Done before the net was added"
    >
      <PastDateInput control={control} name="initialTestAt" label="Last test" />
      <FormInput
        control={control}
        name="initialTestResultKg"
        label="Test result"
        unit="kg"
        inputMode="decimal"
        hint="A result below the minimum counts as a failed test."
      />
      <PastDateInput control={control} name="initialTreatmentAt" label="Last treatment" />
    </NetFormSection>
  );
}
