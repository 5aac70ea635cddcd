import type { ReactNode } from 'react';
import { Image, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from './hooks/useIsKeyboardVisible';
import { ThemedText } from './ui';
import logo from '../../assets/logo.png';
import { theme } from '../theme/theme';

// The brand is decoration, so large text goes to the content instead.
const MAX_BRAND_FONT_SCALE = 1.2;

function BrandHeader() {
  return (
    <View style={styles.brand}>
      <Image source={logo} aria-hidden style={styles.logo} />
      <ThemedText
        role="heading"
        font="display"
        color="onAccent"
        maxFontSizeMultiplier={MAX_BRAND_FONT_SCALE}
      >
        Netloft
      </ThemedText>
      <ThemedText color="onAccentSecondary" isCentered maxFontSizeMultiplier={MAX_BRAND_FONT_SCALE}>
        Every net, from loft to cage
      </ThemedText>
    </View>
  );
}

/** The logo above a panel. The logo gives its space to the panel while the keyboard is open. */
export function BrandedScreenLayout({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.backdrop, { paddingTop: insets.top + theme.space.sm }]}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.grow}
        >
          {!isKeyboardVisible && <BrandHeader />}
          <View
            style={[
              styles.panel,
              isKeyboardVisible && styles.grow,
              { paddingBottom: insets.bottom + theme.space.lg },
            ]}
          >
            {children}
          </View>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: theme.color.card },
  backdrop: { flex: 1, backgroundColor: theme.color.accent },
  grow: { flexGrow: 1 },
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: theme.space.lg },
  logo: { width: 80, height: 80, marginBottom: theme.space.xs },
  panel: {
    gap: theme.space.md,
    paddingHorizontal: theme.space.lg,
    paddingTop: theme.space.xl,
    borderTopLeftRadius: theme.radius.sheet,
    borderTopRightRadius: theme.radius.sheet,
    backgroundColor: theme.color.card,
  },
});
