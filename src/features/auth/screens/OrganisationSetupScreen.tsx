import { ScreenLayout } from '../../../components/ui';

export function OrganisationSetupScreen() {
  return <ScreenLayout title="OrganisationSetup">{null}</ScreenLayout>;
}
