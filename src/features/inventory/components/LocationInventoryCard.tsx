import { StyleSheet, View } from 'react-native';

import { StatusCountButton } from './StatusCountButton';
import { LOCATION_KIND_ICONS } from '../../../components/icons';
import { cardStyles, IconCircle, ThemedText, TouchTarget } from '../../../components/ui';
import type { InventoryEntry } from '../../../domain/inventory';
import type { NetStatus, SiteLocation } from '../../../generated/zod.gen';
import { theme } from '../../../theme/theme';
import { formatNetCount } from '../formatNetCount';

interface LocationInventoryCardProps {
  location: SiteLocation;
  entry: InventoryEntry;
  /** Opens the location's nets, or only those with `status`. */
  onOpenNets: (status?: NetStatus) => void;
}

export function LocationInventoryCard({ location, entry, onOpenNets }: LocationInventoryCardProps) {
  const { name, kind } = location;
  const { netCount, statusCounts } = entry;
  const countText = formatNetCount(netCount);
  return (
    <View style={[cardStyles.surface, styles.card]}>
      <TouchTarget
        label={`${name}, ${countText}`}
        onPress={() => onOpenNets()}
        style={styles.summary}
      >
        <IconCircle
          icon={LOCATION_KIND_ICONS[kind]}
          tone={netCount === 0 ? 'neutral' : 'success'}
        />
        <View style={styles.text}>
          <ThemedText font="bodyBold">{name}</ThemedText>
          <ThemedText font="small" color="textSecondary">
            {countText}
          </ThemedText>
        </View>
      </TouchTarget>
      <View style={styles.counts}>
        {statusCounts.map((item) => (
          <StatusCountButton key={item.status} {...item} scopeName={name} onPress={onOpenNets} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The counts sit beside the name where they fit, and otherwise wrap below it.
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: theme.space.sm,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.xs,
  },
  summary: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    maxWidth: '100%',
    paddingVertical: theme.space.sm,
  },
  text: { flexShrink: 1 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.space.sm, maxWidth: '100%' },
});
