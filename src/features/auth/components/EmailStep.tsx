import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { OWN_EMAIL_INPUT_PROPS } from '../../../components/form/accountInputProps';
import { FormInput } from '../../../components/form/FormInput';
import { FormScreenLayout } from '../../../components/form/FormScreenLayout';
import { useFormSubmit } from '../../../components/form/useFormSubmit';
import { Button } from '../../../components/ui';
import { useAppDispatch } from '../../../store/hooks';
import { requestEmailCode } from '../../../store/session/accountThunks';
import { emailSchema } from '../authSchemas';

interface EmailStepProps {
  title: string;
  defaultEmail: string;
  /** Called once `email` has a code. */
  onComplete: (email: string) => void;
  /** Shown above the field. */
  children: ReactNode;
}

/** The first step of creating an account and of resetting a password. */
export function EmailStep({ title, defaultEmail, onComplete, children }: EmailStepProps) {
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(emailSchema),
    defaultValues: { email: defaultEmail },
  });
  // The system can close the app while the user reads the mail, and a new request voids that code.
  const skipRequest = useFormSubmit(form, ({ email }) => onComplete(email));

  return (
    <FormScreenLayout
      title={title}
      subtitle="Step 1 of 2"
      form={form}
      saveLabel="Send code"
      onSave={async ({ email }) => {
        await dispatch(requestEmailCode(email));
        onComplete(email);
      }}
    >
      {children}
      <FormInput
        {...OWN_EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        returnKeyType="done"
      />
      <Button label="I already have a code" variant="text" onPress={skipRequest.run} />
    </FormScreenLayout>
  );
}
