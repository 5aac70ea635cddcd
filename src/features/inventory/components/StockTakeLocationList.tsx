import { InventoryList } from './InventoryList';
import { LOCATION_KIND_ICONS } from '../../../components/icons';
import { LinkRow, RowGroup, SectionHeading } from '../../../components/ui';
import type { InventoryEntry } from '../../../domain/inventory';
import { useAppSelector } from '../../../store/hooks';
import { formatNetCount } from '../formatNetCount';
import { selectStockTakeEntries } from '../inventorySelectors';

export function StockTakeLocationList({ onSelect }: { onSelect: (locationId: string) => void }) {
  const entries = useAppSelector(selectStockTakeEntries);

  function renderEntry({ site, location, netCount }: InventoryEntry) {
    if (!location) return <SectionHeading title={site.name} />;
    return (
      <RowGroup>
        <LinkRow
          title={location.name}
          subtitle={`${formatNetCount(netCount)} recorded`}
          icon={LOCATION_KIND_ICONS[location.kind]}
          onPress={() => onSelect(location.id)}
        />
      </RowGroup>
    );
  }
  return <InventoryList entries={entries} renderEntry={renderEntry} />;
}
