import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { theme } from '../../theme/theme';

export interface ScreenLayoutProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when `children` scrolls by itself, as a CardList does. It then gets no padding. */
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
}

export function ScreenLayout({
  children,
  footer,
  isScrollable = true,
  refreshControl,
  ...headerProps
}: ScreenLayoutProps) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(TabBarLayoutContext) !== undefined;
  return (
    <View
      style={[
        styles.screen,
        Boolean(footer) && styles.screenWithFooter,
        !isAboveTabBar && { paddingBottom: insets.bottom },
      ]}
    >
      {/* Android needs the padding too: an edge-to-edge window does not resize for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <ScreenHeader {...headerProps} />
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.screen}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: theme.color.background },
  screenWithFooter: { backgroundColor: theme.color.card },
  content: { flexGrow: 1, padding: theme.space.lg, gap: theme.space.md },
  footer: {
    gap: theme.space.sm,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.md,
    borderTopWidth: 1,
    borderTopColor: theme.color.cardBorder,
    backgroundColor: theme.color.card,
  },
});
