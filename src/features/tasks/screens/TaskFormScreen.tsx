import { ScreenLayout } from '../../../components/ui';

export function TaskFormScreen() {
  return <ScreenLayout title="TaskForm">{null}</ScreenLayout>;
}
