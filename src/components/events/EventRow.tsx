import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getEventIcon, listEventBadges } from './eventAppearance';
import { EventSentence } from './EventSentence';
import { describeEvent } from '../../domain/describeEvent';
import { summariseEventDetails } from '../../domain/events/summariseEventDetails';
import { formatTime } from '../../domain/format';
import type { NetEvent } from '../../generated/zod.gen';
import { useAppSelector } from '../../store/hooks';
import { selectPendingRecordIds } from '../../store/outbox/outboxSlice';
import { selectLocationsById, selectMembersById, selectNet } from '../../store/selectors';
import { theme } from '../../theme/theme';
import { BadgeList, IconCircle, ThemedText, TouchTarget } from '../ui';

interface EventRowProps {
  event: NetEvent;
  isNetShown: boolean;
  onPress: (event: NetEvent) => void;
  style: StyleProp<ViewStyle>;
}

export function EventRow({ event, isNetShown, onPress, style }: EventRowProps) {
  const locations = useAppSelector(selectLocationsById);
  const author = useAppSelector((state) => selectMembersById(state).get(event.byMemberId));
  const isPending = useAppSelector((state) => selectPendingRecordIds(state).has(event.id));
  const netCode = useAppSelector((state) =>
    isNetShown ? selectNet(state, event.netId)?.code : undefined,
  );
  const details = summariseEventDetails(event, locations);
  const authorAndTime = [author?.name, formatTime(event.at)].filter(Boolean).join(' · ');
  const badges = listEventBadges(event, isPending);
  const labelParts = [netCode, describeEvent(event, locations), details, authorAndTime];

  return (
    <TouchTarget
      label={[...labelParts, ...badges.map(({ label }) => label)].filter(Boolean).join(', ')}
      onPress={() => onPress(event)}
      style={[styles.row, style]}
    >
      <IconCircle {...getEventIcon(event)} />
      <View style={styles.text}>
        {netCode !== undefined && (
          <ThemedText font="smallBold" color="accent">
            {netCode}
          </ThemedText>
        )}
        <EventSentence event={event} font="bodyBold" />
        {details !== '' && (
          <ThemedText font="small" numberOfLines={2}>
            {details}
          </ThemedText>
        )}
        <ThemedText font="small" color="textSecondary">
          {authorAndTime}
        </ThemedText>
        <BadgeList badges={badges} />
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: theme.space.md, padding: theme.space.md },
  text: { flex: 1, gap: 2 },
});
