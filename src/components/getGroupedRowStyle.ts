import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { cardStyles } from './ui';

/** Makes adjacent rows of a CardList without separators look like one card. */
export function getGroupedRowStyle(position: {
  isFirst: boolean;
  isLast: boolean;
}): StyleProp<ViewStyle> {
  return [
    cardStyles.surface,
    !position.isFirst && styles.joinedToPrevious,
    !position.isLast && styles.joinedToNext,
  ];
}

const styles = StyleSheet.create({
  joinedToPrevious: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedToNext: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
