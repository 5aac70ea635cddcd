import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import type { TabParamList } from './routes';
import { Icon, ThemedText, TouchTarget, type IconName } from '../components/ui';
import { theme } from '../theme/theme';

const TABS: { name: keyof TabParamList; label: string; icon: IconName }[] = [
  { name: 'Home', label: 'Home', icon: 'home-outline' },
  { name: 'NetList', label: 'Nets', icon: 'grid-outline' },
  { name: 'Scan', label: 'Scan', icon: 'radio-outline' },
  { name: 'TaskList', label: 'Tasks', icon: 'checkbox-outline' },
  { name: 'More', label: 'More', icon: 'menu-outline' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const activeName = state.routes[state.index]?.name;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, label, icon }) => {
        const isActive = name === activeName;
        const isScan = name === 'Scan';
        const color = isActive ? 'accent' : 'textSecondary';
        return (
          <TouchTarget
            key={name}
            role="tab"
            label={label}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name, undefined, { merge: true })}
            style={styles.tab}
          >
            <View style={[styles.icon, isActive && styles.activeIcon, isScan && styles.scanIcon]}>
              <Icon
                name={icon}
                color={theme.color[isScan ? 'onAccent' : color]}
                size={isScan ? 28 : 22}
              />
            </View>
            <ThemedText font="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {label}
            </ThemedText>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: theme.color.cardBorder,
    backgroundColor: theme.color.card,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2, paddingVertical: 6 },
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 32,
    borderRadius: theme.radius.pill,
  },
  activeIcon: { backgroundColor: theme.tone.success.background },
  scanIcon: { width: 60, height: 42, backgroundColor: theme.color.accent },
});
