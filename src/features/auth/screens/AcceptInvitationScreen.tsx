import { ScreenLayout } from '../../../components/ui';

export function AcceptInvitationScreen() {
  return <ScreenLayout title="AcceptInvitation">{null}</ScreenLayout>;
}
