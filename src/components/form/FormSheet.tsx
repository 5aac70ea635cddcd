import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { DISCARD_QUESTION } from './discardQuestion';
import { useFormSubmit } from './useFormSubmit';
import { ConfirmationSheet } from '../ui';

interface FormSheetProps<Values extends FieldValues, Output> {
  title: string;
  message?: string;
  form: UseFormReturn<Values, unknown, Output>;
  saveLabel: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** The sheet closes once this resolves. */
  onSave: (values: Output) => Promise<void>;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet, with a question before input is discarded. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  saveLabel,
  onSave,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps<Values, Output>) {
  const { isDirty } = useFormState({ control: form.control });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const submit = useFormSubmit(form, async (values) => {
    await onSave(values);
    onClose();
  });

  // The question replaces the form in the same sheet, so that Discard closes only one modal.
  if (isConfirmingDiscard) {
    return (
      <ConfirmationSheet
        {...DISCARD_QUESTION}
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  return (
    <ConfirmationSheet
      {...sheetProps}
      confirmLabel={saveLabel}
      isBusy={submit.isBusy}
      errorMessage={submit.errorMessage}
      onConfirm={submit.run}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {children}
    </ConfirmationSheet>
  );
}
