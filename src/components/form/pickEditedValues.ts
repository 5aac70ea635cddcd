import type { FieldValues, UseFormReturn } from 'react-hook-form';

/**
 * The part of `output` whose fields the user has edited since `form` opened. An update holds only
 * that, so that it overwrites no other member's change.
 */
export function pickEditedValues<Values extends FieldValues, Output extends object>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'formState'>,
  output: Output,
): Partial<Output> {
  const values: FieldValues = form.getValues();
  const initialValues: FieldValues = form.formState.defaultValues ?? {};
  const editedEntries = Object.entries(output).filter(
    ([name]) => values[name] !== initialValues[name],
  );
  return Object.fromEntries(editedEntries) as Partial<Output>;
}
