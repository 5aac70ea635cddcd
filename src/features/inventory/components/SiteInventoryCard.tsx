import { StyleSheet, View } from 'react-native';

import { StatusCountButton } from './StatusCountButton';
import { Icon, ThemedText, TouchTarget } from '../../../components/ui';
import type { InventoryEntry } from '../../../domain/inventory';
import type { NetStatus } from '../../../generated/zod.gen';
import { theme } from '../../../theme/theme';
import { formatNetCount } from '../formatNetCount';

interface SiteInventoryCardProps {
  entry: InventoryEntry;
  /** Opens the site's nets, or only those with `status`. */
  onOpenNets: (status?: NetStatus) => void;
}

export function SiteInventoryCard({ entry, onOpenNets }: SiteInventoryCardProps) {
  const { name } = entry.site;
  const countText = formatNetCount(entry.netCount);
  return (
    <View style={styles.card}>
      <TouchTarget
        label={`${name}, ${countText}`}
        onPress={() => onOpenNets()}
        style={styles.summary}
      >
        <View style={styles.text}>
          <ThemedText font="heading2" color="onAccent">
            {name}
          </ThemedText>
          <ThemedText font="small" color="onAccentSecondary">
            {countText}
          </ThemedText>
        </View>
        <Icon name="chevron-forward" color={theme.color.onAccent} size={18} />
      </TouchTarget>
      {entry.statusCounts.map((item) => (
        <StatusCountButton
          key={item.status}
          {...item}
          scopeName={name}
          isTile
          onPress={onOpenNets}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: theme.space.sm,
    marginTop: theme.space.lg,
    padding: theme.space.md,
    borderRadius: theme.radius.card,
    backgroundColor: theme.color.accentDark,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    paddingHorizontal: theme.space.xs,
    paddingBottom: theme.space.xs,
  },
  text: { flex: 1 },
});
