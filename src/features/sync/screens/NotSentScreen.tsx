import { ScreenLayout } from '../../../components/ui';

export function NotSentScreen() {
  return <ScreenLayout title="NotSent">{null}</ScreenLayout>;
}
