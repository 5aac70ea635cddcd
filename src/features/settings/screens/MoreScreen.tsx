import { ScreenLayout } from '../../../components/ui';

export function MoreScreen() {
  return <ScreenLayout title="More">{null}</ScreenLayout>;
}
