import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getGroupedRowStyle } from '../../../components/getGroupedRowStyle';
import { LOCATION_KIND_ICONS } from '../../../components/icons';
import { selectNetCounts } from '../../../components/sites/selectNetCounts';
import { CardList, LinkRow, SectionHeading } from '../../../components/ui';
import { LOCATION_KIND_LABELS } from '../../../domain/labels';
import { describeNetCounts } from '../../../domain/siteContents';
import { zLocationKind, type SiteLocation } from '../../../generated/zod.gen';
import { useAppSelector } from '../../../store/hooks';
import { theme } from '../../../theme/theme';

interface LocationListProps {
  locations: readonly SiteLocation[];
  header: ReactElement;
  emptyView: ReactElement;
  onPress: (locationId: string) => void;
}

/** Locations with their net counts, with one card for each kind. */
export function LocationList({ locations, header, emptyView, onPress }: LocationListProps) {
  const netCounts = useAppSelector(selectNetCounts);
  const rows = zLocationKind.options.flatMap((kind) =>
    locations.filter((location) => location.kind === kind),
  );

  function renderRow({ id, name, kind }: SiteLocation, index: number) {
    const isFirst = rows[index - 1]?.kind !== kind;
    const isLast = rows[index + 1]?.kind !== kind;
    return (
      <View style={isFirst && styles.groupStart}>
        {isFirst && <SectionHeading title={`${LOCATION_KIND_LABELS[kind]}s`} />}
        <View style={[getGroupedRowStyle({ isFirst, isLast }), styles.row]}>
          <LinkRow
            title={name}
            subtitle={describeNetCounts(netCounts.get(id))}
            icon={LOCATION_KIND_ICONS[kind]}
            tone={netCounts.has(id) ? 'success' : 'neutral'}
            onPress={() => onPress(id)}
          />
        </View>
      </View>
    );
  }

  return (
    <CardList
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderRow(item, index)}
      ItemSeparatorComponent={null}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyView}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: theme.space.lg },
  groupStart: { gap: theme.space.md, paddingTop: theme.space.md },
  row: { paddingHorizontal: theme.space.lg },
});
