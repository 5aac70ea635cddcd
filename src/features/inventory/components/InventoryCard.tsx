import { StyleSheet, View } from 'react-native';

import { LOCATION_KIND_ICONS, STATUS_STYLES } from '../../../components/icons';
import {
  Badge,
  cardStyles,
  Icon,
  IconCircle,
  ThemedText,
  TouchTarget,
} from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import type { InventoryEntry } from '../../../domain/inventory';
import { STATUS_LABELS } from '../../../domain/labels';
import type { NetFilter } from '../../../domain/netFilter';
import { theme } from '../../../theme/theme';

interface InventoryCardProps {
  entry: InventoryEntry;
  onOpenNets: (filter: NetFilter) => void;
}

/** A site or a location with its counts. The name and each count open the matching nets. */
export function InventoryCard({ entry, onOpenNets }: InventoryCardProps) {
  const { site, location, netCount, statusCounts } = entry;
  const { name } = location ?? site;
  const filter = { siteId: site.id, locationId: location?.id };
  const countText = netCount === 0 ? 'No nets' : formatCount(netCount, 'net');

  return (
    <View style={[cardStyles.surface, styles.card, !location && styles.siteCard]}>
      <TouchTarget
        label={`${name}, ${countText}`}
        onPress={() => onOpenNets(filter)}
        style={[styles.summary, !location && styles.siteSummary]}
      >
        {location && (
          <IconCircle
            icon={LOCATION_KIND_ICONS[location.kind]}
            tone={netCount === 0 ? 'neutral' : 'success'}
          />
        )}
        <View style={styles.text}>
          <ThemedText
            font={location ? 'bodyBold' : 'heading2'}
            color={location ? 'text' : 'onAccent'}
          >
            {name}
          </ThemedText>
          <ThemedText font="small" color={location ? 'textSecondary' : 'onAccentSecondary'}>
            {countText}
          </ThemedText>
        </View>
        {!location && <Icon name="chevron-forward" color={theme.color.onAccent} size={18} />}
      </TouchTarget>
      <View style={styles.counts}>
        {statusCounts.map(({ status, count }) => {
          const label = `${STATUS_LABELS[status]} ${count}`;
          return (
            <TouchTarget
              key={status}
              label={`${label} at ${name}`}
              onPress={() => onOpenNets({ ...filter, status })}
              style={styles.count}
            >
              <Badge label={label} {...STATUS_STYLES[status]} />
            </TouchTarget>
          );
        })}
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
  siteCard: {
    marginTop: theme.space.lg,
    paddingHorizontal: theme.space.lg,
    borderColor: theme.color.accentDark,
    backgroundColor: theme.color.accentDark,
  },
  summary: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    maxWidth: '100%',
    paddingVertical: theme.space.sm,
  },
  siteSummary: { width: '100%' },
  text: { flexGrow: 1, flexShrink: 1 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.space.sm, maxWidth: '100%' },
  count: { justifyContent: 'center', maxWidth: '100%', paddingVertical: theme.space.xs },
});
