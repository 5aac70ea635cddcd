import { NetFormSection } from './NetFormSection';
import { PastDateInput } from './PastDateInput';
import { FormInput } from '../../../components/form/FormInput';
import type { NetFormHandle } from '../netFormSchema';

const FIELD_NAMES = ['manufacturer', 'supplier', 'serialNumber', 'purchaseDate', 'note'] as const;

export function NetOriginFields({ form }: { form: NetFormHandle }) {
  const { control } = form;
  return (
    <NetFormSection
      form={form}
      fieldNames={FIELD_NAMES}
      icon="ribbon-outline"
      title="Origin and note"
      summary="Shown on the service record"
    >
      <FormInput
        control={control}
        name="manufacturer"
        label="Manufacturer"
        autoCapitalize="words"
        onNext={() => form.setFocus('supplier')}
      />
      <FormInput
        control={control}
        name="supplier"
        label="Supplier"
        autoCapitalize="words"
        onNext={() => form.setFocus('serialNumber')}
      />
      <FormInput
        control={control}
        name="serialNumber"
        label="Serial number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <PastDateInput control={control} name="purchaseDate" label="Purchase date" />
      <FormInput control={control} name="note" label="Note" multiline />
    </NetFormSection>
  );
}
