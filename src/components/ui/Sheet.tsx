import { useEffect, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { MAX_HEADER_FONT_SCALE, ThemedText } from './ThemedText';
import { TouchBlocker, useBlockTouches } from './TouchBlocker';
import { useSlideIn } from './useSlideIn';
import { theme } from '../../theme/theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls by itself. The sheet then takes its full height. */
  isScrollable?: boolean;
}

/**
 * A bottom sheet that is open while it is mounted. iOS presents one modal per parent, so render a
 * sheet that opens from another sheet among that sheet's children. Never close both in one update:
 * iOS can then leave the outer one on screen.
 */
export function Sheet({ title, onClose, children, footer, isScrollable = true }: SheetProps) {
  const insets = useSafeAreaInsets();
  const { slideStyle, isSliding } = useSlideIn();
  const blockTouches = useBlockTouches();
  useEffect(() => () => blockTouches(), [blockTouches]);
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + theme.space.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          style={[
            styles.sheet,
            !isScrollable && styles.fill,
            { paddingBottom: insets.bottom },
            slideStyle,
          ]}
        >
          <View style={styles.header}>
            <ThemedText
              role="heading"
              font="heading2"
              numberOfLines={5}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              style={styles.fill}
            >
              {title}
            </ThemedText>
            <IconButton label="Close" icon="close" onPress={onClose} />
          </View>
          {isScrollable ? (
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
        {isSliding && <TouchBlocker />}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: theme.color.backdrop },
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: theme.size.maxSheetWidth,
    flexShrink: 1,
    borderTopLeftRadius: theme.radius.sheet,
    borderTopRightRadius: theme.radius.sheet,
    backgroundColor: theme.color.card,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: theme.space.lg,
    paddingRight: theme.space.xs,
    paddingTop: theme.space.md,
    paddingBottom: theme.space.xs,
  },
  content: {
    gap: theme.space.md,
    paddingHorizontal: theme.space.lg,
    paddingBottom: theme.space.lg,
  },
  footer: { gap: theme.space.sm, padding: theme.space.lg, paddingTop: theme.space.sm },
});
