import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import type { HeaderAction } from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import type { NetFilter } from '../../../domain/netFilter';
import { canLogEvent } from '../../../domain/transitions';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector, useSession } from '../../../store/hooks';
import { selectNets, selectSites } from '../../../store/selectors';
import { InventoryCard } from '../components/InventoryCard';
import { InventoryList } from '../components/InventoryList';

export function InventoryScreen({ navigation }: ScreenProps<'Inventory'>) {
  const { member } = useSession();
  const netCount = useAppSelector((state) => selectNets(state).length);
  const siteCount = useAppSelector((state) => selectSites(state).length);

  const stockTakeAction: HeaderAction = {
    label: 'Start a stock-take',
    icon: 'clipboard-outline',
    onPress: () => navigation.navigate('StockTake'),
  };

  function openNets(filter: NetFilter) {
    navigation.popTo('Tabs', { screen: 'NetList', params: { filter } });
  }

  return (
    <DetailScreenLayout
      title="Inventory"
      subtitle={`${formatCount(netCount, 'net')} at ${formatCount(siteCount, 'site')}`}
      headerActions={canLogEvent(member.role, 'move') ? [stockTakeAction] : []}
      isScrollable={false}
    >
      <InventoryList
        renderEntry={(entry) => <InventoryCard entry={entry} onOpenNets={openNets} />}
      />
    </DetailScreenLayout>
  );
}
