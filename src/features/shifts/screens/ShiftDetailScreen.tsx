import { ScreenLayout } from '../../../components/ui';

export function ShiftDetailScreen() {
  return <ScreenLayout title="ShiftDetail">{null}</ScreenLayout>;
}
