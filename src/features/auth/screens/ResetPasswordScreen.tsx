import { ScreenLayout } from '../../../components/ui';

export function ResetPasswordScreen() {
  return <ScreenLayout title="ResetPassword">{null}</ScreenLayout>;
}
