import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import {
  CODE_INPUT_PROPS,
  NAME_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
} from '../../../components/form/accountInputProps';
import { FormInput } from '../../../components/form/FormInput';
import type { SignedOutScreenProps } from '../../../navigation/routes';
import { useAppDispatch } from '../../../store/hooks';
import { registerAccount } from '../../../store/session/accountThunks';
import { registrationSchema } from '../authSchemas';
import { EmailCodeForm } from '../components/EmailCodeForm';

export function CreateAccountScreen({ route, navigation }: SignedOutScreenProps<'CreateAccount'>) {
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: { verificationCode: '', name: '', password: '' },
  });
  const { control, setFocus } = form;

  return (
    <EmailCodeForm
      title="Create account"
      introduction="To set up Netloft for a new farm, first confirm your email with a code."
      defaultEmail={route.params?.email}
      onJoin={(email) => navigation.navigate('AcceptInvitation', { email })}
      form={form}
      saveLabel="Create account"
      onSave={(request) => dispatch(registerAccount(request))}
    >
      <FormInput
        {...CODE_INPUT_PROPS}
        control={control}
        name="verificationCode"
        onNext={() => setFocus('name')}
      />
      <FormInput
        {...NAME_INPUT_PROPS}
        control={control}
        name="name"
        onNext={() => setFocus('password')}
      />
      <FormInput {...NEW_PASSWORD_INPUT_PROPS} control={control} name="password" />
    </EmailCodeForm>
  );
}
