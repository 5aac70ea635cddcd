import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { theme, type ToneName } from '../../theme/theme';

export interface BadgeProps {
  label: string;
  tone: ToneName;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps) {
  const { foreground, background } = theme.tone[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {icon && <Icon name={icon} color={foreground} size={theme.size.smallIcon} />}
      <ThemedText font="smallBold" style={[styles.label, { color: foreground }]}>
        {label}
      </ThemedText>
    </View>
  );
}

/** Keeps badges at their own width, and wraps them. */
export function BadgeRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

/** Takes no space when `badges` is empty. */
export function BadgeList({ badges }: { badges: readonly BadgeProps[] }) {
  if (badges.length === 0) return null;
  return (
    <BadgeRow>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </BadgeRow>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.xs,
    maxWidth: '100%',
    paddingHorizontal: theme.space.sm,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius.sheet,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: theme.space.sm },
});
