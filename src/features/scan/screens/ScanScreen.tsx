import { ScreenLayout } from '../../../components/ui';

export function ScanScreen() {
  return <ScreenLayout title="Scan">{null}</ScreenLayout>;
}
