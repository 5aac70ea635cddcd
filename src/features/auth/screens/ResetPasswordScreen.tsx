import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import {
  CODE_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
} from '../../../components/form/accountInputProps';
import { FormInput } from '../../../components/form/FormInput';
import type { SignedOutScreenProps } from '../../../navigation/routes';
import { useAppDispatch } from '../../../store/hooks';
import { resetPassword } from '../../../store/session/accountThunks';
import { passwordResetSchema } from '../authSchemas';
import { EmailCodeForm } from '../components/EmailCodeForm';

export function ResetPasswordScreen({ route }: SignedOutScreenProps<'ResetPassword'>) {
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { verificationCode: '', password: '' },
  });

  return (
    <EmailCodeForm
      title="Reset password"
      introduction="Enter the email you sign in with. You will get a code to choose a new password. If you have not joined yet, go back and choose “Join with an invitation”."
      defaultEmail={route.params?.email}
      form={form}
      saveLabel="Save and sign in"
      onSave={(request) => dispatch(resetPassword(request))}
    >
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
    </EmailCodeForm>
  );
}
