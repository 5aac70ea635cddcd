import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { Banner, Button, CardList, EmptyView, ThemedText, useToast } from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectNotSentCount } from '../../../store/outbox/notSentSelectors';
import type { OutboxEntry } from '../../../store/outbox/OutboxEntry';
import { selectPendingCount, selectRejectedEntries } from '../../../store/outbox/outboxSlice';
import { retryEntries } from '../../../store/outbox/outboxThunks';
import { theme } from '../../../theme/theme';
import { DiscardEntrySheet } from '../components/DiscardEntrySheet';
import { NotSentCard } from '../components/NotSentCard';

function NoEntriesView() {
  const pendingCount = useAppSelector(selectPendingCount);
  return (
    <EmptyView
      icon="checkmark-done-outline"
      title="Nothing to review"
      message={
        pendingCount === 0
          ? 'If a change is ever refused, it is kept here with the reason.'
          : `${formatCount(pendingCount, 'change is', 'changes are')} waiting to be sent. Any that is refused is kept here.`
      }
    />
  );
}

function ListHeader() {
  const unreadableCount = useAppSelector((state) => state.outbox.unreadableCount);
  const hasEntries = useAppSelector((state) => selectRejectedEntries(state).length > 0);
  return (
    <View style={styles.header}>
      {unreadableCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(unreadableCount, 'saved change')} cannot be read`}
          message="Nothing is deleted, and updating Netloft may fix this. Check that your recent work is in the activity log."
        />
      )}
      {hasEntries && (
        <ThemedText color="textSecondary">
          Your team cannot see these changes. Retry each one when the cause is fixed, or discard it.
        </ThemedText>
      )}
    </View>
  );
}

export function NotSentScreen() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const entries = useAppSelector(selectRejectedEntries);
  const notSentCount = useAppSelector(selectNotSentCount);
  const [entryToDiscard, setEntryToDiscard] = useState<OutboxEntry>();
  const retry = useAsyncAction(async (retriedEntries: readonly OutboxEntry[]) => {
    await dispatch(retryEntries(retriedEntries));
    showToast(`Retrying ${formatCount(retriedEntries.length, 'change')}`);
  });

  if (notSentCount === 0) {
    return (
      <DetailScreenLayout title="Not sent">
        <NoEntriesView />
      </DetailScreenLayout>
    );
  }

  const hasSeveralEntries = entries.length > 1;
  const footer = (hasSeveralEntries || retry.errorMessage !== undefined) && (
    <>
      {retry.errorMessage !== undefined && <Banner tone="danger" message={retry.errorMessage} />}
      {hasSeveralEntries && (
        <Button
          label="Retry all"
          icon="refresh-outline"
          isLarge
          isBusy={retry.isBusy}
          onPress={() => retry.run(entries)}
        />
      )}
    </>
  );
  return (
    <DetailScreenLayout
      title="Not sent"
      subtitle={formatCount(notSentCount, 'change')}
      isScrollable={false}
      footer={footer}
    >
      <CardList
        data={entries}
        keyExtractor={({ sequence }) => String(sequence)}
        renderItem={({ item }) => (
          <NotSentCard
            entry={item}
            onRetry={() => retry.run([item])}
            onDiscard={() => setEntryToDiscard(item)}
          />
        )}
        ListHeaderComponent={ListHeader}
      />
      {entryToDiscard && (
        <DiscardEntrySheet entry={entryToDiscard} onClose={() => setEntryToDiscard(undefined)} />
      )}
    </DetailScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: theme.space.md, paddingVertical: theme.space.md },
});
