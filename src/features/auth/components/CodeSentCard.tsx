import { StyleSheet, View } from 'react-native';

import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { Banner, Button, Card, ThemedText, useToast } from '../../../components/ui';
import { useAppDispatch } from '../../../store/hooks';
import { requestEmailCode } from '../../../store/session/accountThunks';
import { theme } from '../../../theme/theme';

interface CodeSentCardProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeSentCard({ email, onChangeEmail }: CodeSentCardProps) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const resend = useAsyncAction(async () => {
    await dispatch(requestEmailCode(email));
    showToast('New code sent. Use the newest email.');
  });

  return (
    <Card>
      <ThemedText color="textSecondary">
        Enter the code sent to <ThemedText font="bodyBold">{email}</ThemedText>. It lasts 15
        minutes. If it does not arrive, check your spam folder.
      </ThemedText>
      {resend.errorMessage !== undefined && <Banner tone="danger" message={resend.errorMessage} />}
      <View style={styles.actions}>
        <Button label="Resend code" variant="text" isBusy={resend.isBusy} onPress={resend.run} />
        <Button label="Change email" variant="text" onPress={onChangeEmail} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the buttons' labels with the text above them.
  actions: { flexDirection: 'row', flexWrap: 'wrap', margin: -theme.space.md },
});
