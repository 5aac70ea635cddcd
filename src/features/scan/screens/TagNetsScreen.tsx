import { ScreenLayout } from '../../../components/ui';

export function TagNetsScreen() {
  return <ScreenLayout title="TagNets">{null}</ScreenLayout>;
}
