import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { ApiError } from '../../../api/errors';
import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import { ERROR_MESSAGES } from '../../../components/errorMessages';
import {
  CODE_INPUT_PROPS,
  NAME_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
} from '../../../components/form/accountInputProps';
import { FormInput } from '../../../components/form/FormInput';
import { EmptyView } from '../../../components/ui';
import type { SignedOutScreenProps } from '../../../navigation/routes';
import { useAppDispatch } from '../../../store/hooks';
import { registerAccount } from '../../../store/session/accountThunks';
import { registrationSchema } from '../authSchemas';
import { EmailCodeForm } from '../components/EmailCodeForm';

function isRegistrationClosed(error: unknown): boolean {
  return error instanceof ApiError && error.body.errorCode === 'registration_closed';
}

export function CreateAccountScreen({ route, navigation }: SignedOutScreenProps<'CreateAccount'>) {
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: { verificationCode: '', name: '', password: '' },
  });
  const { control, setFocus } = form;
  const [refusedEmail, setRefusedEmail] = useState<string>();

  if (refusedEmail !== undefined) {
    const openInvitationForm = () =>
      navigation.replace('AcceptInvitation', { email: refusedEmail });
    return (
      <DetailScreenLayout title="Create account">
        <EmptyView
          icon="mail-open-outline"
          title="Your farm is already set up"
          message={ERROR_MESSAGES.registration_closed}
          actions={[{ label: 'I have an invitation', onPress: openInvitationForm }]}
        />
      </DetailScreenLayout>
    );
  }

  return (
    <EmailCodeForm
      title="Create account"
      introduction="To set up Netloft for a new farm, first confirm your email with a code."
      defaultEmail={route.params?.email}
      onJoin={(email) => navigation.navigate('AcceptInvitation', { email })}
      form={form}
      saveLabel="Create account"
      onSave={async (request) => {
        try {
          await dispatch(registerAccount(request));
        } catch (error) {
          if (!isRegistrationClosed(error)) throw error;
          setRefusedEmail(request.email);
        }
      }}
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
