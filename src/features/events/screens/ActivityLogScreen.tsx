import { ScreenLayout } from '../../../components/ui';

export function ActivityLogScreen() {
  return <ScreenLayout title="ActivityLog">{null}</ScreenLayout>;
}
