import { ScreenLayout } from '../../../components/ui';

export function EventDetailScreen() {
  return <ScreenLayout title="EventDetail">{null}</ScreenLayout>;
}
