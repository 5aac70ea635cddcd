import { ScreenLayout } from '../../../components/ui';

export function PeopleScreen() {
  return <ScreenLayout title="People">{null}</ScreenLayout>;
}
