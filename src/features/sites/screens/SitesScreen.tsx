import { ScreenLayout } from '../../../components/ui';

export function SitesScreen() {
  return <ScreenLayout title="Sites">{null}</ScreenLayout>;
}
