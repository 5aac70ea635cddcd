import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';

import { DueDateInput } from './DueDateInput';
import { FormSheet } from '../../../components/form/FormSheet';
import { useNow } from '../../../components/hooks/useNow';
import { toCalendarDate } from '../../../domain/calendarDates';
import type { Task } from '../../../generated/zod.gen';
import { taskFormSchema } from '../taskFormSchema';
import { useUpdateTask } from '../useUpdateTask';

const dueDateSchema = taskFormSchema.pick({ dueDate: true });

export function DueDateSheet({ task, onClose }: { task: Task; onClose: () => void }) {
  const updateTask = useUpdateTask(task.id);
  const today = toCalendarDate(useNow());
  const form = useForm({
    resolver: zodResolver(dueDateSchema),
    // The picker offers no past day, so an overdue task starts from today.
    defaultValues: { dueDate: task.dueDate < today ? today : task.dueDate },
  });
  const { field } = useController({ control: form.control, name: 'dueDate' });
  return (
    <FormSheet
      title="Change due date"
      form={form}
      saveLabel="Save due date"
      onSave={async ({ dueDate }) => {
        if (dueDate !== task.dueDate) await updateTask({ dueDate }, 'Due date changed');
      }}
      onClose={onClose}
    >
      <DueDateInput value={field.value} onChange={field.onChange} />
    </FormSheet>
  );
}
