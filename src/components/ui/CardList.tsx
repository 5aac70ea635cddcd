import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { RefAttributes } from 'react';
import { StyleSheet, View } from 'react-native';

import { theme } from '../../theme/theme';

// FlashList otherwise follows the first visible row when a filter or a sync reorders the list.
const NO_SCROLL_ANCHORING = { disabled: true };

function RowSeparator() {
  return <View style={styles.separator} />;
}

/** A virtualised list with the page's padding. Rows are recycled, so they must hold no state. */
export function CardList<Item>(
  listProps: FlashListProps<Item> & RefAttributes<FlashListRef<Item>>,
) {
  return (
    <FlashList
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ItemSeparatorComponent={RowSeparator}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: theme.space.lg, paddingBottom: theme.space.lg },
  separator: { height: theme.space.sm },
});
