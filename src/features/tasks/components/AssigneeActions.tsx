import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { Banner, Button } from '../../../components/ui';
import { isBlockedByNetStatus, TASK_LOG_LABELS } from '../../../domain/tasks';
import type { Net, Task } from '../../../generated/zod.gen';
import { useAppNavigation } from '../../../navigation/routes';
import { useUpdateTask } from '../useUpdateTask';

/** What the assignee does with an open task: start it, and log the event that completes it. */
export function AssigneeActions({ task, net }: { task: Task; net: Net }) {
  const navigation = useAppNavigation();
  const updateTask = useUpdateTask(task.id);
  const start = useAsyncAction(() => updateTask({ status: 'in_progress' }, 'Task started'));
  return (
    <>
      {start.errorMessage !== undefined && <Banner tone="danger" message={start.errorMessage} />}
      {task.status === 'open' && (
        <Button
          label="Start task"
          icon="play-outline"
          variant="secondary"
          isBusy={start.isBusy}
          onPress={start.run}
        />
      )}
      <Button
        label={TASK_LOG_LABELS[task.type]}
        icon="create-outline"
        isLarge
        isDisabled={isBlockedByNetStatus(task.type, net)}
        onPress={() => navigation.navigate('LogEvent', { netId: net.id, type: task.type })}
      />
    </>
  );
}
