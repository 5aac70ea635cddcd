import { ScreenLayout } from '../../../components/ui';

export function MemberDetailScreen() {
  return <ScreenLayout title="MemberDetail">{null}</ScreenLayout>;
}
