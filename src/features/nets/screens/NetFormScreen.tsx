import { ScreenLayout } from '../../../components/ui';

export function NetFormScreen() {
  return <ScreenLayout title="NetForm">{null}</ScreenLayout>;
}
