import type { ReactElement } from 'react';

import { useSyncRefreshControl } from '../../../components/hooks/useSyncRefreshControl';
import { CardList, EmptyView } from '../../../components/ui';
import type { InventoryEntry } from '../../../domain/inventory';
import { useAppNavigation } from '../../../navigation/routes';
import { useSession } from '../../../store/hooks';

interface InventoryListProps {
  entries: readonly InventoryEntry[];
  renderEntry: (entry: InventoryEntry) => ReactElement;
}

/** Each site, followed by its locations. */
export function InventoryList({ entries, renderEntry }: InventoryListProps) {
  const navigation = useAppNavigation();
  const { isManager } = useSession();
  const refreshControl = useSyncRefreshControl();
  const hasLocations = entries.some(({ location }) => location !== undefined);
  const addAction = { label: 'Add locations', onPress: () => navigation.navigate('Sites') };

  return (
    <CardList
      data={hasLocations ? entries : []}
      keyExtractor={({ site, location }) => (location ?? site).id}
      getItemType={({ location }) => (location ? 'location' : 'site')}
      renderItem={({ item }) => renderEntry(item)}
      refreshControl={refreshControl}
      ListEmptyComponent={
        <EmptyView
          icon="location-outline"
          title="No locations yet"
          message="Nets are counted here once a site manager has added cages and warehouses."
          actions={isManager ? [addAction] : []}
        />
      }
    />
  );
}
