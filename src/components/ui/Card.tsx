import { StyleSheet, View, type ViewProps } from 'react-native';

import { ThemedText } from './ThemedText';
import { theme } from '../../theme/theme';

interface CardProps extends ViewProps {
  title?: string;
}

export function Card({ title, children, style, ...viewProps }: CardProps) {
  return (
    <View {...viewProps} style={[cardStyles.surface, cardStyles.content, style]}>
      {title !== undefined && (
        <ThemedText role="heading" font="heading3">
          {title}
        </ThemedText>
      )}
      {children}
    </View>
  );
}

/** Also for a TouchTarget that looks like a card. */
export const cardStyles = StyleSheet.create({
  surface: {
    backgroundColor: theme.color.card,
    borderWidth: 1,
    borderColor: theme.color.cardBorder,
    borderRadius: theme.radius.card,
  },
  content: { padding: theme.space.lg, gap: theme.space.md },
});
