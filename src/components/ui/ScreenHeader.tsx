import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderButton, type HeaderAction } from './HeaderButton';
import { IconButton } from './IconButton';
import { MAX_HEADER_FONT_SCALE, ThemedText } from './ThemedText';
import { theme } from '../../theme/theme';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Omitted on a tab's screen, whose title is larger. */
  onBack?: () => void;
  headerActions?: readonly HeaderAction[];
}

export function ScreenHeader({ title, subtitle, onBack, headerActions = [] }: ScreenHeaderProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + theme.space.sm }]}>
      {onBack && <IconButton label="Back" icon="arrow-back" color="onAccent" onPress={onBack} />}
      <View style={[styles.titles, !onBack && styles.titlesWithoutBack]}>
        <ThemedText
          role="heading"
          font={onBack ? 'heading2' : 'heading1'}
          color="onAccent"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </ThemedText>
        {subtitle ? (
          <ThemedText
            font="small"
            color="onAccentSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {subtitle}
          </ThemedText>
        ) : null}
      </View>
      {headerActions.map((action) => (
        <HeaderButton key={action.label} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: theme.space.xs,
    paddingBottom: theme.space.sm,
    backgroundColor: theme.color.accent,
  },
  titles: { flex: 1, justifyContent: 'center', minHeight: theme.size.control },
  titlesWithoutBack: { paddingHorizontal: theme.space.md, paddingVertical: theme.space.xs },
});
