import { StyleSheet, View } from 'react-native';

import { ThemedText } from '../../../components/ui';
import { theme } from '../../../theme/theme';

/** What every step between picking a file and confirming it shows in its header. */
export interface StepProps {
  fileName: string;
  /** Such as "Step 1 of 3". */
  stepText: string;
}

interface StepHeadingProps {
  stepText: string;
  title: string;
  message: string;
}

export function StepHeading({ stepText, title, message }: StepHeadingProps) {
  return (
    <View style={styles.heading}>
      <ThemedText font="smallBold" color="accent">
        {stepText}
      </ThemedText>
      <ThemedText role="heading" font="heading2">
        {title}
      </ThemedText>
      <ThemedText color="textSecondary">{message}</ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: theme.space.xs, marginBottom: theme.space.xs },
});
