import { ScreenLayout } from '../../../components/ui';

export function NetListScreen() {
  return <ScreenLayout title="NetList">{null}</ScreenLayout>;
}
