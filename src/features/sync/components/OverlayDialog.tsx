import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '../../../components/hooks/useAndroidBack';
import { IconCircle, ThemedText } from '../../../components/ui';
import { theme } from '../../../theme/theme';

interface OverlayDialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A warning that can open at any moment. It is not a Modal, because iOS silently refuses to present
 * one while a Sheet is open. It waits behind that sheet instead.
 */
export function OverlayDialog({ title, onClose, children }: OverlayDialogProps) {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  useAndroidBack(onClose);

  return (
    <View
      role="alertdialog"
      aria-modal
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <View style={styles.dialog}>
        <View style={styles.header}>
          <IconCircle icon="warning-outline" tone="warning" />
          <ThemedText
            role="heading"
            font="heading3"
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {title}
          </ThemedText>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: theme.space.lg,
    backgroundColor: theme.color.backdrop,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    gap: theme.space.md,
    marginVertical: theme.space.lg,
    padding: theme.space.lg,
    borderRadius: theme.radius.sheet,
    backgroundColor: theme.color.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: theme.space.md },
  title: { flex: 1 },
});
