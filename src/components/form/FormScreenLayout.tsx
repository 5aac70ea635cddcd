import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { DISCARD_QUESTION } from './discardQuestion';
import { useFormSubmit } from './useFormSubmit';
import { DetailScreenLayout } from '../DetailScreenLayout';
import { Banner, Button, ConfirmationSheet, ThemedText, useBlockTouches } from '../ui';

interface FormScreenLayoutProps<Values extends FieldValues, Output> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Values, unknown, Output>;
  saveLabel: string;
  /** Stores the values. It can leave the screen without the question about unsaved input. */
  onSave: (values: Output) => Promise<void>;
  children: ReactNode;
}

/** A form screen: a Save button above the keyboard, and a question before input is discarded. */
export function FormScreenLayout<Values extends FieldValues, Output>({
  form,
  saveLabel,
  onSave,
  children,
  ...headerProps
}: FormScreenLayoutProps<Values, Output>) {
  const navigation = useNavigation();
  const blockTouches = useBlockTouches();
  const { isDirty, errors } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isSavingRef = useRef(false);

  const submit = useFormSubmit(form, async (values) => {
    // A second tap can land while the saved screen slides out.
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();
    isSavingRef.current = true;
    try {
      await onSave(values);
      blockTouches();
    } finally {
      isSavingRef.current = false;
    }
  });

  usePreventRemove(isDirty, ({ data }) => {
    if (isSavingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  const footer = (
    <>
      {submit.errorMessage !== undefined && <Banner tone="danger" message={submit.errorMessage} />}
      {Object.keys(errors).length > 0 && (
        <ThemedText font="small" color="danger" isCentered>
          Check the fields marked in red.
        </ThemedText>
      )}
      <Button label={saveLabel} isLarge isBusy={submit.isBusy} onPress={submit.run} />
    </>
  );

  return (
    <DetailScreenLayout {...headerProps} footer={footer}>
      {children}
      {blockedAction && (
        <ConfirmationSheet
          {...DISCARD_QUESTION}
          onConfirm={() => {
            setBlockedAction(undefined);
            navigation.dispatch(blockedAction);
          }}
          onClose={() => setBlockedAction(undefined)}
        />
      )}
    </DetailScreenLayout>
  );
}
