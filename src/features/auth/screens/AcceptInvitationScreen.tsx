import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import {
  CODE_INPUT_PROPS,
  NAME_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
  OWN_EMAIL_INPUT_PROPS,
} from '../../../components/form/accountInputProps';
import { FormInput } from '../../../components/form/FormInput';
import { FormScreenLayout } from '../../../components/form/FormScreenLayout';
import { ThemedText } from '../../../components/ui';
import type { SignedOutScreenProps } from '../../../navigation/routes';
import { useAppDispatch } from '../../../store/hooks';
import { acceptInvitation } from '../../../store/session/accountThunks';
import { invitationAcceptanceSchema } from '../authSchemas';

export function AcceptInvitationScreen({ route }: SignedOutScreenProps<'AcceptInvitation'>) {
  const dispatch = useAppDispatch();
  const { email = '' } = route.params ?? {};
  const form = useForm({
    resolver: zodResolver(invitationAcceptanceSchema),
    defaultValues: { email, verificationCode: '', name: '', password: '' },
  });
  const { control, setFocus } = form;

  return (
    <FormScreenLayout
      title="Join with an invitation"
      form={form}
      saveLabel="Join"
      onSave={(request) => dispatch(acceptInvitation(request))}
    >
      <ThemedText color="textSecondary">
        Use the address and the code from your invitation email. If it is missing or has expired,
        ask your site manager to resend it.
      </ThemedText>
      <FormInput
        {...OWN_EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        onNext={() => setFocus('verificationCode')}
      />
      <FormInput
        {...CODE_INPUT_PROPS}
        control={control}
        name="verificationCode"
        label="Invitation code"
        onNext={() => setFocus('name')}
      />
      <FormInput
        {...NAME_INPUT_PROPS}
        control={control}
        name="name"
        onNext={() => setFocus('password')}
      />
      <FormInput {...NEW_PASSWORD_INPUT_PROPS} control={control} name="password" />
    </FormScreenLayout>
  );
}
