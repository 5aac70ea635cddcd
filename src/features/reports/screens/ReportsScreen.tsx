import { ScreenLayout } from '../../../components/ui';

export function ReportsScreen() {
  return <ScreenLayout title="Reports">{null}</ScreenLayout>;
}
