import { format, isSameDay } from 'date-fns';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import { EventRow } from './EventRow';
import { getDayNumber } from '../../domain/dueDates';
import type { NetEvent } from '../../generated/zod.gen';
import { theme } from '../../theme/theme';
import { getGroupedRowStyle } from '../getGroupedRowStyle';
import { useTodayNumber } from '../hooks/useNow';
import { CardList, ThemedText } from '../ui';

interface EventListProps {
  /** Oldest first, as `getNetEvents` returns them. */
  events: readonly NetEvent[];
  /** Scrolls with the list. It gets the page's side padding, but none at the top. */
  header?: ReactElement;
  /** Shown below `header` when `events` is empty. */
  emptyView?: ReactElement;
  /** Names each event's net, for a list that covers several nets. */
  isNetShown?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  onEventPress: (event: NetEvent) => void;
  onEndReached?: () => void;
}

function formatDayHeading(at: string, todayNumber: number): string {
  const date = new Date(at);
  const daysAgo = todayNumber - getDayNumber(date);
  if (daysAgo === 0) return 'Today';
  return daysAgo === 1 ? 'Yesterday' : format(date, 'EEEE d MMMM yyyy');
}

function isOnSameDay(event: NetEvent, other: NetEvent | undefined): boolean {
  return other !== undefined && isSameDay(event.at, other.at);
}

/** Events, newest first, with one card for each day. */
export function EventList({
  events,
  header,
  emptyView,
  isNetShown = false,
  onEventPress,
  ...listProps
}: EventListProps) {
  const todayNumber = useTodayNumber();
  const rows = useMemo(() => [...events].reverse(), [events]);

  function renderRow(event: NetEvent, index: number) {
    const isFirstOfDay = !isOnSameDay(event, rows[index - 1]);
    const isLastOfDay = !isOnSameDay(event, rows[index + 1]);
    return (
      <View>
        {isFirstOfDay && (
          <ThemedText role="heading" font="smallBold" color="textSecondary" style={styles.heading}>
            {formatDayHeading(event.at, todayNumber)}
          </ThemedText>
        )}
        <EventRow
          event={event}
          isNetShown={isNetShown}
          onPress={onEventPress}
          style={getGroupedRowStyle({ isFirst: isFirstOfDay, isLast: isLastOfDay })}
        />
      </View>
    );
  }

  return (
    <CardList
      {...listProps}
      data={rows}
      keyExtractor={(event) => event.id}
      renderItem={({ item, index }) => renderRow(item, index)}
      ItemSeparatorComponent={null}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyView}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: theme.space.lg, paddingBottom: theme.space.sm },
});
