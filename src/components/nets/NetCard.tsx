import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { listFlagBadges } from './netFlagBadges';
import { StatusBadge } from './StatusBadge';
import { useNetLocation } from './useNetLocation';
import { STATUS_LABELS } from '../../domain/labels';
import type { Net } from '../../generated/zod.gen';
import { theme } from '../../theme/theme';
import { Badge, BadgeRow, cardStyles, Icon, ThemedText, TouchTarget } from '../ui';

interface NetCardProps {
  net: Net;
  /** From `useTodayNumber`, called once by the list. */
  todayNumber: number;
  /** When defined, the card is a checkbox. */
  isSelected?: boolean;
  onPress: (net: Net) => void;
}

export const NetCard = memo(function NetCard({
  net,
  todayNumber,
  isSelected,
  onPress,
}: NetCardProps) {
  const { location, locationText } = useNetLocation(net);
  const flagBadges = listFlagBadges(net, location, todayNumber);
  const description = net.name ? `${net.name} · ${locationText}` : locationText;
  const statusLabel = net.archived ? 'Archived' : STATUS_LABELS[net.status];
  return (
    <TouchTarget
      role={isSelected === undefined ? 'button' : 'checkbox'}
      label={[net.code, statusLabel, description, ...flagBadges.map(({ label }) => label)].join(
        ', ',
      )}
      aria-checked={isSelected}
      onPress={() => onPress(net)}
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
        <ThemedText font="small" color="textSecondary">
          {description}
        </ThemedText>
        {flagBadges.length > 0 && (
          <BadgeRow>
            {flagBadges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </BadgeRow>
        )}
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
  },
});
