import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeNextDue } from './describeNextDue';
import { listFlagBadges } from './netFlagBadges';
import { StatusBadge } from './StatusBadge';
import { useNetLocation } from './useNetLocation';
import { STATUS_LABELS } from '../../domain/labels';
import type { Net } from '../../generated/zod.gen';
import { theme } from '../../theme/theme';
import { Badge, BadgeList, cardStyles, Icon, ThemedText, TouchTarget } from '../ui';

interface NetCardProps {
  net: Net;
  /** From `useTodayNumber`, called once by the list. */
  todayNumber: number;
  /** When defined, the card is a checkbox. */
  isSelected?: boolean;
  onPress: (net: Net) => void;
  onLongPress?: (net: Net) => void;
}

export const NetCard = memo(function NetCard({
  net,
  todayNumber,
  isSelected,
  onPress,
  onLongPress,
}: NetCardProps) {
  const { location, locationText } = useNetLocation(net);
  const flagBadges = listFlagBadges(net, location, todayNumber);
  const description = net.name ? `${net.name} · ${locationText}` : locationText;
  const statusLabel = net.archived ? 'Archived' : STATUS_LABELS[net.status];
  const nextDueText = flagBadges.length === 0 ? describeNextDue(net) : undefined;
  const flagLabels = flagBadges.map(({ label }) => label);
  const labelParts = [net.code, statusLabel, description, nextDueText, ...flagLabels];
  return (
    <TouchTarget
      role={isSelected === undefined ? 'button' : 'checkbox'}
      label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => onPress(net)}
      onLongPress={onLongPress && (() => onLongPress(net))}
      style={[cardStyles.surface, styles.card, isSelected && styles.selected]}
    >
      {isSelected !== undefined && (
        <Icon
          name={isSelected ? 'checkbox' : 'square-outline'}
          color={theme.color.accent}
          size={26}
        />
      )}
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <ThemedText font="heading3">{net.code}</ThemedText>
          {net.archived ? (
            <Badge label={statusLabel} tone="neutral" icon="archive-outline" />
          ) : (
            <StatusBadge status={net.status} />
          )}
        </View>
        <ThemedText font="small" color="textSecondary" numberOfLines={4}>
          {description}
        </ThemedText>
        {nextDueText !== undefined && (
          <ThemedText font="small" color="textSecondary">
            {nextDueText}
          </ThemedText>
        )}
        <BadgeList badges={flagBadges} />
      </View>
    </TouchTarget>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.md,
  },
  selected: { borderColor: theme.color.accent },
  content: { flex: 1, gap: theme.space.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: theme.space.sm,
    rowGap: theme.space.xs,
  },
});
