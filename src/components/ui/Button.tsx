import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { TouchTarget } from './TouchTarget';
import { theme, type ColorName } from '../../theme/theme';

const VARIANTS = {
  primary: { content: 'onAccent', background: theme.color.accent, border: theme.color.accent },
  secondary: { content: 'accent', background: theme.color.card, border: theme.color.accent },
  text: { content: 'accent', background: 'transparent', border: 'transparent' },
  danger: { content: 'onAccent', background: theme.color.danger, border: theme.color.danger },
  dangerSecondary: { content: 'danger', background: theme.color.card, border: theme.color.danger },
} satisfies Record<string, { content: ColorName; background: string; border: string }>;

/** A labelled next step, as offered by banners and empty views. */
export interface ButtonAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANTS;
  /** 56 dp high: for quick actions, Scan, the clock, Save and confirmations. */
  isLarge?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isLarge = false,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { content, background, border } = VARIANTS[variant];
  return (
    <TouchTarget
      label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: background, borderColor: border },
        isLarge && styles.large,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={theme.color[content]} />}
      {icon && !isBusy && <Icon name={icon} color={theme.color[content]} />}
      <ThemedText font="bodyBold" color={content} isCentered style={styles.label}>
        {label}
      </ThemedText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.sm,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
    borderWidth: 1.5,
    borderRadius: theme.radius.card,
  },
  large: { minHeight: theme.size.largeControl },
  label: { flexShrink: 1 },
});
