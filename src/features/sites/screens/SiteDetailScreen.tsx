import { ScreenLayout } from '../../../components/ui';

export function SiteDetailScreen() {
  return <ScreenLayout title="SiteDetail">{null}</ScreenLayout>;
}
