import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, type ButtonAction } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { ThemedText } from './ThemedText';
import { theme, type ToneName } from '../../theme/theme';

interface EmptyViewProps {
  icon: IconName;
  tone?: ToneName;
  title: string;
  message: string;
  /** The next steps. The first is the primary one. */
  actions?: readonly ButtonAction[];
}

export function EmptyView({ icon, tone, title, message, actions = [] }: EmptyViewProps) {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} tone={tone} diameter={72} />
      <ThemedText role="heading" font="heading2" isCentered>
        {title}
      </ThemedText>
      <ThemedText color="textSecondary" isCentered>
        {message}
      </ThemedText>
      {actions.map((action, index) => (
        <Button
          key={action.label}
          {...action}
          variant={index === 0 ? 'primary' : 'secondary'}
          style={styles.action}
        />
      ))}
    </View>
  );
}

export function ErrorView(props: Omit<EmptyViewProps, 'icon' | 'tone'>) {
  return <EmptyView icon="alert-circle-outline" tone="danger" {...props} />;
}

export function LoadingView({ message }: { message: string }) {
  return (
    <View accessible role="progressbar" aria-label={message} style={styles.container}>
      <ActivityIndicator size="large" color={theme.color.accent} />
      <ThemedText color="textSecondary" isCentered>
        {message}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.md,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.xl,
  },
  action: { alignSelf: 'stretch' },
});
