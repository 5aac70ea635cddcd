import { ScreenLayout } from '../../../components/ui';

export function HomeScreen() {
  return <ScreenLayout title="Home">{null}</ScreenLayout>;
}
