import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import { getEventIcon } from '../../../components/events/eventAppearance';
import { EventSentence } from '../../../components/events/EventSentence';
import { HistoryLoadingView } from '../../../components/events/HistoryLoadingView';
import {
  Button,
  EmptyView,
  IconCircle,
  LinkRow,
  RowGroup,
  ThemedText,
} from '../../../components/ui';
import { EVENT_TYPE_LABELS } from '../../../domain/labels';
import { isVoidable } from '../../../domain/operations/voidRules';
import { getNetEvents } from '../../../domain/records/queries';
import type { ScreenProps } from '../../../navigation/routes';
import { selectIsHistoryLoaded } from '../../../store/cache/cacheSlice';
import { useAppSelector, useSession } from '../../../store/hooks';
import { selectPendingRecordIds } from '../../../store/outbox/outboxSlice';
import { selectRecords } from '../../../store/selectors';
import { theme } from '../../../theme/theme';
import { EventFieldList } from '../components/EventFieldList';
import { EventNotices } from '../components/EventNotices';
import { VoidEventSheet } from '../components/VoidEventSheet';

export function EventDetailScreen({ navigation, route }: ScreenProps<'EventDetail'>) {
  const { netId, eventId } = route.params;
  const { isManager } = useSession();
  const records = useAppSelector(selectRecords);
  const isHistoryLoaded = useAppSelector(selectIsHistoryLoaded);
  const isPending = useAppSelector((state) => selectPendingRecordIds(state).has(eventId));
  const [isVoidSheetOpen, setIsVoidSheetOpen] = useState(false);
  const net = records.nets.get(netId);
  const event = getNetEvents(records, netId).find(({ id }) => id === eventId);

  if (!isHistoryLoaded || !net || !event) {
    return (
      <DetailScreenLayout title="Entry" subtitle={net?.code}>
        {isHistoryLoaded ? (
          <EmptyView
            icon="document-outline"
            tone="neutral"
            title="This entry is not in the history"
            message="If the server refused it, it is kept under “Not sent” with the reason."
            actions={[{ label: 'Open Not sent', onPress: () => navigation.replace('NotSent') }]}
          />
        ) : (
          <HistoryLoadingView />
        )}
      </DetailScreenLayout>
    );
  }

  const isVoidPermitted = isManager && isVoidable(event);
  const canVoid = isVoidPermitted && !net.archived;
  const footer = canVoid && (
    <Button
      label="Void entry"
      icon="ban-outline"
      variant="dangerSecondary"
      onPress={() => setIsVoidSheetOpen(true)}
    />
  );

  return (
    <DetailScreenLayout title={EVENT_TYPE_LABELS[event.type]} subtitle={net.code} footer={footer}>
      <View style={styles.summary}>
        <IconCircle {...getEventIcon(event)} diameter={theme.size.control} />
        <View style={styles.sentence}>
          <EventSentence event={event} font="heading2" />
        </View>
      </View>
      <EventNotices event={event} isPending={isPending} />
      <EventFieldList records={records} event={event} isPending={isPending} />
      <RowGroup>
        <LinkRow
          title={`Open ${net.code}`}
          subtitle={net.name}
          icon="grid-outline"
          onPress={() => navigation.navigate('NetProfile', { netId }, { pop: true })}
        />
      </RowGroup>
      {isVoidPermitted && net.archived && (
        <ThemedText font="small" color="textSecondary" isCentered>
          This net is archived. Restore it to void an entry.
        </ThemedText>
      )}
      {canVoid && isVoidSheetOpen && (
        <VoidEventSheet
          records={records}
          net={net}
          event={event}
          onClose={() => setIsVoidSheetOpen(false)}
        />
      )}
    </DetailScreenLayout>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    paddingVertical: theme.space.xs,
  },
  sentence: { flex: 1 },
});
