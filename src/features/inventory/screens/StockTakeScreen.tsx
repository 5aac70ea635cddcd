import { ScreenLayout } from '../../../components/ui';

export function StockTakeScreen() {
  return <ScreenLayout title="StockTake">{null}</ScreenLayout>;
}
