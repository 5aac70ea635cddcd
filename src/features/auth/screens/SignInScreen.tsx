import { ScreenLayout } from '../../../components/ui';

export function SignInScreen() {
  return <ScreenLayout title="SignIn">{null}</ScreenLayout>;
}
