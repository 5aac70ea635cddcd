import { ScreenLayout } from '../../../components/ui';

export function LogEventScreen() {
  return <ScreenLayout title="LogEvent">{null}</ScreenLayout>;
}
