import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import type { HeaderAction } from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import type { InventoryEntry } from '../../../domain/inventory';
import { canLogEvent } from '../../../domain/transitions';
import type { NetStatus } from '../../../generated/zod.gen';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector, useSession } from '../../../store/hooks';
import { selectNets, selectSites } from '../../../store/selectors';
import { InventoryList } from '../components/InventoryList';
import { LocationInventoryCard } from '../components/LocationInventoryCard';
import { SiteInventoryCard } from '../components/SiteInventoryCard';
import { selectInventoryEntries } from '../inventorySelectors';

export function InventoryScreen({ navigation }: ScreenProps<'Inventory'>) {
  const { member } = useSession();
  const entries = useAppSelector(selectInventoryEntries);
  const netCount = useAppSelector((state) => selectNets(state).length);
  const siteCount = useAppSelector((state) => selectSites(state).length);

  const stockTakeAction: HeaderAction = {
    label: 'Start a stock-take',
    icon: 'clipboard-outline',
    onPress: () => navigation.navigate('StockTake'),
  };

  function renderEntry(entry: InventoryEntry) {
    const { site, location } = entry;
    function openNets(status?: NetStatus) {
      const filter = { siteId: site.id, locationId: location?.id, status };
      navigation.navigate('FilteredNetList', { filter });
    }
    return location ? (
      <LocationInventoryCard location={location} entry={entry} onOpenNets={openNets} />
    ) : (
      <SiteInventoryCard entry={entry} onOpenNets={openNets} />
    );
  }

  return (
    <DetailScreenLayout
      title="Inventory"
      subtitle={`${formatCount(netCount, 'net')} at ${formatCount(siteCount, 'site')}`}
      headerActions={canLogEvent(member.role, 'move') ? [stockTakeAction] : []}
      isScrollable={false}
    >
      <InventoryList entries={entries} renderEntry={renderEntry} />
    </DetailScreenLayout>
  );
}
