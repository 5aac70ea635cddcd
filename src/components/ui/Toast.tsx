import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { MAX_HEADER_FONT_SCALE, ThemedText } from './ThemedText';
import { theme } from '../../theme/theme';

const TOAST_DURATION_MS = 3000;
/** Enough to cover a header's title and subtitle, so that neither shows cut through. */
const HEADER_TEXT_HEIGHT = 64;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | undefined>(undefined);

/** Returns a function that briefly confirms a finished action. Errors belong in a Banner. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  // An object, so that a repeated message restarts the timeout.
  const [toast, setToast] = useState<{ message: string }>();

  const showToast = useCallback((message: string) => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ message });
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.toast, { top: insets.top + theme.space.xs }]}>
          <Icon name="checkmark-circle" color={theme.color.accentBorder} />
          <ThemedText
            font="bodyBold"
            color="onAccent"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={styles.message}
          >
            {toast.message}
          </ThemedText>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  // At the top, so that it never covers the quick actions. Touches pass through it.
  toast: {
    position: 'absolute',
    left: theme.space.sm,
    right: theme.space.sm,
    minHeight: HEADER_TEXT_HEIGHT,
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    padding: theme.space.md,
    borderRadius: theme.radius.card,
    backgroundColor: theme.color.text,
  },
  message: { flex: 1, minWidth: 0 },
});
