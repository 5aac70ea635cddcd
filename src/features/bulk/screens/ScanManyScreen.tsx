import { ScreenLayout } from '../../../components/ui';

export function ScanManyScreen() {
  return <ScreenLayout title="ScanMany">{null}</ScreenLayout>;
}
