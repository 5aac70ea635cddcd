import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import { EmptyView } from '../../../components/ui';
import { canLogEvent } from '../../../domain/transitions';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector, useSession } from '../../../store/hooks';
import { selectLocations } from '../../../store/selectors';
import { StockTakeLocationList } from '../components/StockTakeLocationList';
import { StockTakeRun } from '../components/StockTakeRun';

export function StockTakeScreen({ navigation, route }: ScreenProps<'StockTake'>) {
  const locationId = route.params?.locationId;
  const { member } = useSession();
  const location = useAppSelector(selectLocations).find(({ id }) => id === locationId);

  // Pushed, so that a finished stock-take returns to the list for the next location.
  function startStockTake(selectedLocationId: string) {
    if (navigation.isFocused()) navigation.push('StockTake', { locationId: selectedLocationId });
  }

  if (!canLogEvent(member.role, 'move')) {
    return (
      <DetailScreenLayout title="Stock-take">
        <EmptyView
          icon="lock-closed-outline"
          tone="neutral"
          title="Not available for your role"
          message="Site managers and logistics can do a stock-take."
        />
      </DetailScreenLayout>
    );
  }

  if (locationId === undefined) {
    return (
      <DetailScreenLayout title="Stock-take" subtitle="Choose a location" isScrollable={false}>
        <StockTakeLocationList onSelect={startStockTake} />
      </DetailScreenLayout>
    );
  }

  if (!location) {
    return (
      <DetailScreenLayout title="Stock-take">
        <EmptyView
          icon="location-outline"
          tone="neutral"
          title="This location has been deleted"
          message="Go back and choose another location."
        />
      </DetailScreenLayout>
    );
  }

  return <StockTakeRun key={location.id} location={location} />;
}
