import { ScreenLayout } from '../../../components/ui';

export function TimeClockScreen() {
  return <ScreenLayout title="TimeClock">{null}</ScreenLayout>;
}
