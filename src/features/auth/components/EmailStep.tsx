import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { OWN_EMAIL_INPUT_PROPS } from '../../../components/form/accountInputProps';
import { FormInput } from '../../../components/form/FormInput';
import { FormScreenLayout } from '../../../components/form/FormScreenLayout';
import { useFormSubmit } from '../../../components/form/useFormSubmit';
import { Banner, Button, ThemedText } from '../../../components/ui';
import { useAppDispatch } from '../../../store/hooks';
import { requestEmailCode } from '../../../store/session/accountThunks';
import { emailSchema } from '../authSchemas';

export interface EmailStepProps {
  title: string;
  introduction: string;
  defaultEmail?: string;
  /** Offers to join with an invitation instead. It receives the email typed so far. */
  onJoin?: (email: string) => void;
  /** Called once `email` has a code. */
  onComplete: (email: string) => void;
}

export function EmailStep({
  title,
  introduction,
  defaultEmail = '',
  onJoin,
  onComplete,
}: EmailStepProps) {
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
      {onJoin && (
        <Banner
          tone="info"
          message="If your farm already uses Netloft, ask a site manager to invite you instead."
          action={{ label: 'I have an invitation', onPress: () => onJoin(form.getValues('email')) }}
        />
      )}
      <ThemedText color="textSecondary">{introduction}</ThemedText>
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
