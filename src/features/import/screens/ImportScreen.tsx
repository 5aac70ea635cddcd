import { ScreenLayout } from '../../../components/ui';

export function ImportScreen() {
  return <ScreenLayout title="Import">{null}</ScreenLayout>;
}
