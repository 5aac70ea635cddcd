import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import {
  CODE_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
} from '../../../components/form/accountInputProps';
import { FormInput } from '../../../components/form/FormInput';
import { FormScreenLayout } from '../../../components/form/FormScreenLayout';
import { ThemedText } from '../../../components/ui';
import type { SignedOutScreenProps } from '../../../navigation/routes';
import { useAppDispatch } from '../../../store/hooks';
import { resetPassword } from '../../../store/session/accountThunks';
import { passwordResetSchema } from '../authSchemas';
import { CodeSentCard } from '../components/CodeSentCard';
import { EmailStep } from '../components/EmailStep';
import { useEmailStep } from '../useEmailStep';

const TITLE = 'Reset password';

export function ResetPasswordScreen({ route }: SignedOutScreenProps<'ResetPassword'>) {
  const dispatch = useAppDispatch();
  const { email, isComplete, completeStep, reopenStep } = useEmailStep(route.params?.email);
  const form = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { verificationCode: '', password: '' },
  });

  if (!isComplete) {
    return (
      <EmailStep title={TITLE} defaultEmail={email} onComplete={completeStep}>
        <ThemedText color="textSecondary">
          Enter the email you sign in with. You will get a code to choose a new password.
        </ThemedText>
      </EmailStep>
    );
  }
  return (
    <FormScreenLayout
      title={TITLE}
      subtitle="Step 2 of 2"
      form={form}
      saveLabel="Save and sign in"
      onSave={(values) => dispatch(resetPassword({ ...values, email }))}
    >
      <CodeSentCard email={email} onChangeEmail={reopenStep} />
      <FormInput
        {...CODE_INPUT_PROPS}
        control={form.control}
        name="verificationCode"
        onNext={() => form.setFocus('password')}
      />
      <FormInput
        {...NEW_PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label="New password"
        hint={`${NEW_PASSWORD_INPUT_PROPS.hint} Your other phones will be signed out.`}
      />
    </FormScreenLayout>
  );
}
