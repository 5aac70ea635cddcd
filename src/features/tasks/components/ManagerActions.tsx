import { useState } from 'react';

import { DueDateSheet } from './DueDateSheet';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import {
  Banner,
  Button,
  ConfirmationSheet,
  OptionSheet,
  TwoColumnGrid,
} from '../../../components/ui';
import type { Task } from '../../../generated/zod.gen';
import { useAppSelector } from '../../../store/hooks';
import { selectAssigneeOptions } from '../taskOptions';
import { useUpdateTask } from '../useUpdateTask';

/** What a manager can change on an open task. */
export function ManagerActions({ task }: { task: Task }) {
  const updateTask = useUpdateTask(task.id);
  const assigneeOptions = useAppSelector((state) => selectAssigneeOptions(state, task.type));
  const [openSheet, setOpenSheet] = useState<'assignee' | 'dueDate' | 'cancellation'>();
  const closeSheet = () => setOpenSheet(undefined);

  const reassignment = useAsyncAction(async (assigneeId: string) => {
    if (assigneeId === task.assigneeId) return;
    // The status is reset because the new assignee has not started the task.
    await updateTask({ assigneeId, status: 'open' }, 'Task reassigned');
  });
  const cancellation = useAsyncAction(() => updateTask({ status: 'cancelled' }, 'Task cancelled'));

  return (
    <>
      {reassignment.errorMessage !== undefined && (
        <Banner tone="danger" message={reassignment.errorMessage} />
      )}
      <TwoColumnGrid>
        <Button
          label="Reassign"
          variant="secondary"
          isBusy={reassignment.isBusy}
          onPress={() => setOpenSheet('assignee')}
        />
        <Button label="Change date" variant="secondary" onPress={() => setOpenSheet('dueDate')} />
      </TwoColumnGrid>
      <Button
        label="Cancel task"
        variant="dangerSecondary"
        onPress={() => setOpenSheet('cancellation')}
      />

      {openSheet === 'assignee' && (
        <OptionSheet
          title="Reassign to"
          options={assigneeOptions}
          selectedValue={task.assigneeId}
          onSelect={reassignment.run}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'dueDate' && <DueDateSheet task={task} onClose={closeSheet} />}
      {openSheet === 'cancellation' && (
        <ConfirmationSheet
          title="Cancel this task?"
          message="It moves to the finished tasks, and cannot be reopened."
          confirmLabel="Yes, cancel it"
          cancelLabel="Keep task"
          isDestructive
          isBusy={cancellation.isBusy}
          errorMessage={cancellation.errorMessage}
          onConfirm={cancellation.run}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
