import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import {
  CODE_INPUT_PROPS,
  NAME_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
} from '../../../components/form/accountInputProps';
import { FormInput } from '../../../components/form/FormInput';
import { FormScreenLayout } from '../../../components/form/FormScreenLayout';
import { Banner, ThemedText } from '../../../components/ui';
import type { SignedOutScreenProps } from '../../../navigation/routes';
import { useAppDispatch } from '../../../store/hooks';
import { registerAccount } from '../../../store/session/accountThunks';
import { registrationSchema } from '../authSchemas';
import { CodeSentCard } from '../components/CodeSentCard';
import { EmailStep } from '../components/EmailStep';
import { useEmailStep } from '../useEmailStep';

const TITLE = 'Create account';

export function CreateAccountScreen({ route, navigation }: SignedOutScreenProps<'CreateAccount'>) {
  const dispatch = useAppDispatch();
  const { email, isComplete, completeStep, reopenStep } = useEmailStep(route.params?.email);
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: { verificationCode: '', name: '', password: '' },
  });
  const { control, setFocus } = form;

  if (!isComplete) {
    return (
      <EmailStep title={TITLE} defaultEmail={email} onComplete={completeStep}>
        <Banner
          tone="info"
          message="If your farm already uses Netloft, ask a site manager to invite you instead."
          action={{
            label: 'I have an invitation',
            onPress: () => navigation.navigate('AcceptInvitation', { email }),
          }}
        />
        <ThemedText color="textSecondary">
          To set up Netloft for a new farm, first confirm your email with a code.
        </ThemedText>
      </EmailStep>
    );
  }
  return (
    <FormScreenLayout
      title={TITLE}
      subtitle="Step 2 of 2"
      form={form}
      saveLabel="Create account"
      onSave={(values) => dispatch(registerAccount({ ...values, email }))}
    >
      <CodeSentCard email={email} onChangeEmail={reopenStep} />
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
    </FormScreenLayout>
  );
}
