import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { SessionEndReason } from '../../../api/createAuthorizedHttpClient';
import { BrandedScreenLayout } from '../../../components/BrandedScreenLayout';
import { ERROR_MESSAGES } from '../../../components/errorMessages';
import { OWN_EMAIL_INPUT_PROPS } from '../../../components/form/accountInputProps';
import { FormInput } from '../../../components/form/FormInput';
import { useFormSubmit } from '../../../components/form/useFormSubmit';
import { Banner, Button, ThemedText } from '../../../components/ui';
import type { SignedOutScreenProps } from '../../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { signIn } from '../../../store/session/accountThunks';
import { theme } from '../../../theme/theme';
import { signInSchema } from '../authSchemas';

const END_REASON_MESSAGES: Record<SessionEndReason, string> = {
  expired: ERROR_MESSAGES.unauthorized,
  deactivated: ERROR_MESSAGES.member_deactivated,
};

export function SignInScreen({ navigation }: SignedOutScreenProps<'SignIn'>) {
  const dispatch = useAppDispatch();
  const endReason = useAppSelector((state) => state.session.endReason);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submit = useFormSubmit(form, (request) => dispatch(signIn(request)));

  const openWithEmail = (route: 'ResetPassword' | 'AcceptInvitation' | 'CreateAccount') =>
    navigation.navigate(route, { email: form.getValues('email') });

  return (
    <BrandedScreenLayout>
      {endReason && submit.errorMessage === undefined && (
        <Banner
          tone="warning"
          title={END_REASON_MESSAGES[endReason]}
          message="Any unsent work is kept on this phone."
        />
      )}
      {submit.errorMessage !== undefined && <Banner tone="danger" message={submit.errorMessage} />}
      <FormInput
        {...OWN_EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        onNext={() => form.setFocus('password')}
      />
      <FormInput
        control={form.control}
        name="password"
        label="Password"
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submit.run()}
      />
      <View style={styles.actions}>
        <Button label="Sign in" isLarge isBusy={submit.isBusy} onPress={submit.run} />
        <Button
          label="Forgot password?"
          variant="text"
          onPress={() => openWithEmail('ResetPassword')}
        />
        <View style={styles.divider}>
          <View style={styles.dividerLine} />
          <ThemedText font="small" color="textSecondary">
            New to Netloft?
          </ThemedText>
          <View style={styles.dividerLine} />
        </View>
        <Button
          label="Join with an invitation"
          icon="mail-open-outline"
          variant="secondary"
          onPress={() => openWithEmail('AcceptInvitation')}
        />
        <Button
          label="Create account"
          variant="text"
          onPress={() => openWithEmail('CreateAccount')}
        />
      </View>
    </BrandedScreenLayout>
  );
}

const styles = StyleSheet.create({
  actions: { gap: theme.space.xs, marginTop: theme.space.sm },
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    marginBottom: theme.space.md,
  },
  dividerLine: { flex: 1, height: 1, backgroundColor: theme.color.cardBorder },
});
