import { ScreenLayout } from '../../../components/ui';

export function LinkTagScreen() {
  return <ScreenLayout title="LinkTag">{null}</ScreenLayout>;
}
