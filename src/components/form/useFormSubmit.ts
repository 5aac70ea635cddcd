import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError } from '../../api/errors';
import { RuleError } from '../../domain/operations/RuleError';
import { getErrorMessage } from '../errorMessages';
import { useAsyncAction, type AsyncAction } from '../hooks/useAsyncAction';

function getErrorFieldName(error: unknown): string | undefined {
  if (error instanceof RuleError) return error.fieldName;
  return error instanceof ApiError ? Object.keys(error.body.fieldErrors ?? {})[0] : undefined;
}

/**
 * Validates `form` and calls `onSave`. An error that names one of the form's fields is shown at
 * that field, and any other is returned as `errorMessage`.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSave: (values: Output) => Promise<void> | void,
): AsyncAction {
  async function saveValues(values: Output) {
    try {
      await onSave(values);
    } catch (error) {
      const fieldName = getErrorFieldName(error);
      if (fieldName === undefined || !(fieldName in form.getValues())) throw error;
      const message = getErrorMessage(error);
      form.setError(fieldName as Path<Values>, { message }, { shouldFocus: true });
    }
  }
  return useAsyncAction(() => form.handleSubmit(saveValues)());
}
