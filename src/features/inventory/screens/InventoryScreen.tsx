import { ScreenLayout } from '../../../components/ui';

export function InventoryScreen() {
  return <ScreenLayout title="Inventory">{null}</ScreenLayout>;
}
