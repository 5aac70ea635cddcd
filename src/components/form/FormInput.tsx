import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { LabeledInput, type LabeledInputProps } from '../ui';

interface FormInputProps<Values extends FieldValues, Output> extends Omit<
  LabeledInputProps,
  'value' | 'onChangeText' | 'onBlur' | 'errorMessage' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Makes the return key "Next". Pass `() => form.setFocus(nextName)`. */
  onNext?: () => void;
}

/** A text field of a react-hook-form form. Numbers are typed as text, and parsed by the schema. */
export function FormInput<Values extends FieldValues, Output>({
  control,
  name,
  onNext,
  ...inputProps
}: FormInputProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <LabeledInput
      {...(onNext && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
      {...inputProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}
