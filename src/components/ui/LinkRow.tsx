import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { ThemedText } from './ThemedText';
import { TouchTarget } from './TouchTarget';
import { theme, type ToneName } from '../../theme/theme';

interface LinkRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: ToneName;
  /** Shown below the text, such as badges. */
  children?: ReactNode;
  onPress: () => void;
}

export function LinkRow({ title, subtitle, icon, tone, children, onPress }: LinkRowProps) {
  return (
    <TouchTarget
      label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={() => onPress()}
      style={styles.row}
    >
      {icon && <IconCircle icon={icon} tone={tone} />}
      <View style={styles.text}>
        <ThemedText font="bodyBold">{title}</ThemedText>
        {subtitle ? (
          <ThemedText font="small" color="textSecondary">
            {subtitle}
          </ThemedText>
        ) : null}
        {children}
      </View>
      <Icon name="chevron-forward" size={18} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    minHeight: theme.size.largeControl,
    paddingVertical: theme.space.md,
  },
  text: { flex: 1, gap: 2 },
});
