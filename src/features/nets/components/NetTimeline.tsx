import type { ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import { EventList } from '../../../components/events/EventList';
import { HistoryLoadingView } from '../../../components/events/HistoryLoadingView';
import { EmptyView } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/routes';
import { selectIsHistoryLoaded } from '../../../store/cache/cacheSlice';
import { useAppSelector } from '../../../store/hooks';
import { theme } from '../../../theme/theme';
import { selectNetEvents } from '../netSelectors';

interface NetTimelineProps {
  netId: string;
  header: ReactNode;
  refreshControl: ScrollViewProps['refreshControl'];
}

export function NetTimeline({ netId, header, refreshControl }: NetTimelineProps) {
  const navigation = useAppNavigation();
  const isHistoryLoaded = useAppSelector(selectIsHistoryLoaded);
  const events = useAppSelector((state) => selectNetEvents(state, netId));
  const emptyView = isHistoryLoaded ? (
    <EmptyView
      icon="time-outline"
      tone="neutral"
      title="No history yet"
      message="Scans, moves and all work on this net will appear here."
    />
  ) : (
    <HistoryLoadingView />
  );
  return (
    <EventList
      events={isHistoryLoaded ? events : []}
      header={<View style={styles.header}>{header}</View>}
      emptyView={emptyView}
      refreshControl={refreshControl}
      onEventPress={({ id }) => navigation.navigate('EventDetail', { netId, eventId: id })}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: theme.space.md, paddingTop: theme.space.lg },
});
