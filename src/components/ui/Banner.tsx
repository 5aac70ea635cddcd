import { StyleSheet, View } from 'react-native';

import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { TouchTarget } from './TouchTarget';
import { theme } from '../../theme/theme';

const DEFAULT_ICONS = {
  success: 'checkmark-circle-outline',
  info: 'information-circle-outline',
  neutral: 'information-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface BannerProps {
  tone: keyof typeof DEFAULT_ICONS;
  title?: string;
  message: string;
  icon?: IconName;
  action?: ButtonAction;
}

export function Banner({ tone, title, message, icon = DEFAULT_ICONS[tone], action }: BannerProps) {
  const { foreground, background } = theme.tone[tone];
  return (
    <View style={[styles.banner, { backgroundColor: background, borderColor: foreground }]}>
      <Icon name={icon} color={foreground} size={20} />
      <View style={styles.content}>
        <View accessible role="alert" aria-live="polite">
          {title !== undefined && (
            <ThemedText font="smallBold" style={{ color: foreground }}>
              {title}
            </ThemedText>
          )}
          <ThemedText font="small" style={{ color: foreground }}>
            {message}
          </ThemedText>
        </View>
        {action && (
          <TouchTarget label={action.label} onPress={() => action.onPress()} style={styles.action}>
            <ThemedText font="smallBold" style={[styles.actionLabel, { color: foreground }]}>
              {action.label}
            </ThemedText>
          </TouchTarget>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: theme.space.sm,
    padding: theme.space.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: theme.radius.card,
  },
  content: { flex: 1 },
  action: { justifyContent: 'center', marginBottom: -theme.space.md },
  actionLabel: { textDecorationLine: 'underline' },
});
