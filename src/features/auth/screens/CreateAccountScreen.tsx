import { ScreenLayout } from '../../../components/ui';

export function CreateAccountScreen() {
  return <ScreenLayout title="CreateAccount">{null}</ScreenLayout>;
}
