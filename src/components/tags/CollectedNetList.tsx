import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Net } from '../../generated/zod.gen';
import { theme } from '../../theme/theme';
import { useTodayNumber } from '../hooks/useNow';
import { NetCard } from '../nets/NetCard';
import { CardList, IconButton } from '../ui';

interface CollectedNetListProps {
  nets: readonly Net[];
  /** Scrolls with the list, above its first row. */
  children: ReactNode;
  emptyView: ReactElement;
  onOpen: (net: Net) => void;
  /** Omitted when the rows cannot be removed. */
  onRemove?: (net: Net) => void;
}

export function CollectedNetList({
  nets,
  children,
  emptyView,
  onOpen,
  onRemove,
}: CollectedNetListProps) {
  const todayNumber = useTodayNumber();
  return (
    <CardList
      data={nets}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListEmptyComponent={emptyView}
      renderItem={({ item: net }) => (
        <View style={styles.row}>
          <View style={styles.card}>
            <NetCard net={net} todayNumber={todayNumber} onPress={onOpen} />
          </View>
          {onRemove && (
            <IconButton
              label={`Remove ${net.code}`}
              icon="close-circle-outline"
              onPress={() => onRemove(net)}
            />
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: theme.space.md, paddingTop: theme.space.lg, paddingBottom: theme.space.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  card: { flex: 1 },
});
