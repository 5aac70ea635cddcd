import { ScreenLayout } from '../../../components/ui';

export function FirstSyncScreen() {
  return <ScreenLayout title="FirstSync">{null}</ScreenLayout>;
}
