import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormInput } from '../../../components/form/FormInput';
import { useFormSubmit } from '../../../components/form/useFormSubmit';
import { SignOutButton } from '../../../components/SignOutButton';
import { Banner, Button, ScreenLayout, ThemedText } from '../../../components/ui';
import { useAppDispatch } from '../../../store/hooks';
import { createOrganisation } from '../../../store/session/accountThunks';
import { theme } from '../../../theme/theme';
import { organisationSchema } from '../authSchemas';

export function OrganisationSetupScreen() {
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(organisationSchema),
    defaultValues: { name: '', siteName: '' },
  });
  const submit = useFormSubmit(form, (names) => dispatch(createOrganisation(names)));

  const footer = (
    <>
      {submit.errorMessage !== undefined && <Banner tone="danger" message={submit.errorMessage} />}
      <Button label="Create organisation" isLarge isBusy={submit.isBusy} onPress={submit.run} />
    </>
  );
  return (
    <ScreenLayout title="Organisation setup" footer={footer}>
      <ThemedText color="textSecondary">
        Name your farm. As its site manager, you then add nets and invite your crew.
      </ThemedText>
      <FormInput
        control={form.control}
        name="name"
        label="Organisation name"
        hint="Your company, as it should appear on reports."
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="organizationName"
        onNext={() => form.setFocus('siteName')}
      />
      <FormInput
        control={form.control}
        name="siteName"
        label="First site name"
        hint="A sea site or a shore base. You can add more later."
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <View style={styles.alternative}>
        <ThemedText font="small" color="textSecondary" isCentered>
          Meant to join a farm that already uses Netloft? Sign out, then choose “Join with an
          invitation”.
        </ThemedText>
        <SignOutButton variant="text" />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  alternative: { marginTop: 'auto', paddingTop: theme.space.xl },
});
