import { ScreenLayout } from '../../../components/ui';

export function TaskListScreen() {
  return <ScreenLayout title="TaskList">{null}</ScreenLayout>;
}
