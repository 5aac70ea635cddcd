import { ScreenLayout } from '../../../components/ui';

export function NetProfileScreen() {
  return <ScreenLayout title="NetProfile">{null}</ScreenLayout>;
}
