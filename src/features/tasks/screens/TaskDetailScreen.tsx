import { ScreenLayout } from '../../../components/ui';

export function TaskDetailScreen() {
  return <ScreenLayout title="TaskDetail">{null}</ScreenLayout>;
}
