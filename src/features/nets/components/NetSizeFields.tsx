import { useWatch } from 'react-hook-form';

import { NetFormSection } from './NetFormSection';
import { FormInput } from '../../../components/form/FormInput';
import type { NetFormHandle } from '../netFormSchema';

const FIELD_NAMES = ['material', 'meshMm', 'circumferenceM', 'depthM'] as const;

export function NetSizeFields({ form }: { form: NetFormHandle }) {
  const { control } = form;
  const [material, meshMm, circumferenceM, depthM] = useWatch({ control, name: FIELD_NAMES });
  const summary = [
    material,
    meshMm && `${meshMm} mm mesh`,
    circumferenceM && `${circumferenceM} m round`,
    depthM && `${depthM} m deep`,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <NetFormSection
      form={form}
      fieldNames={FIELD_NAMES}
      icon="resize-outline"
      title="Size and material"
      summary={summary || 'Mesh, circumference and depth'}
    >
      <FormInput
        control={control}
        name="material"
        label="Material"
        onNext={() => form.setFocus('meshMm')}
      />
      <FormInput
        control={control}
        name="meshMm"
        label="Mesh size"
        unit="mm"
        inputMode="decimal"
        onNext={() => form.setFocus('circumferenceM')}
      />
      <FormInput
        control={control}
        name="circumferenceM"
        label="Circumference"
        unit="m"
        inputMode="decimal"
        onNext={() => form.setFocus('depthM')}
      />
      <FormInput control={control} name="depthM" label="Depth" unit="m" inputMode="decimal" />
    </NetFormSection>
  );
}
