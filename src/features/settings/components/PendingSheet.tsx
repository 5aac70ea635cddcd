import { StyleSheet } from 'react-native';

import { OperationCard } from '../../../components/outbox/OperationCard';
import { CardList, EmptyView, Sheet, ThemedText } from '../../../components/ui';
import { useAppSelector } from '../../../store/hooks';
import { selectPendingEntries } from '../../../store/outbox/outboxSlice';
import { theme } from '../../../theme/theme';

export function PendingSheet({ onClose }: { onClose: () => void }) {
  const entries = useAppSelector(selectPendingEntries);
  return (
    <Sheet title="Pending" isScrollable={entries.length === 0} onClose={onClose}>
      {entries.length === 0 ? (
        <EmptyView
          icon="cloud-done-outline"
          title="Nothing is waiting"
          message="Work that you do without signal waits here until it is sent."
        />
      ) : (
        <CardList
          data={entries}
          keyExtractor={({ sequence }) => String(sequence)}
          renderItem={({ item }) => <OperationCard operation={item.operation} />}
          ListHeaderComponent={
            <ThemedText color="textSecondary" style={styles.introduction}>
              Saved on this phone, and sent in this order as soon as there is a connection.
            </ThemedText>
          }
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: theme.space.md },
});
