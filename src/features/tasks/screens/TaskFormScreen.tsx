import { zodResolver } from '@hookform/resolvers/zod';
import { addDays } from 'date-fns';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import { FormInput } from '../../../components/form/FormInput';
import { FormScreenLayout } from '../../../components/form/FormScreenLayout';
import { useConfirmSaved } from '../../../components/hooks/useConfirmSaved';
import { useNow } from '../../../components/hooks/useNow';
import { useServices } from '../../../components/hooks/useServices';
import { EmptyView, OptionInput } from '../../../components/ui';
import { toCalendarDate } from '../../../domain/calendarDates';
import { canBeAssigned } from '../../../domain/operations/taskRules';
import { suggestTaskType } from '../../../domain/tasks';
import type { TaskType } from '../../../generated/zod.gen';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { enqueueOperation } from '../../../store/outbox/outboxThunks';
import { selectMembersById, selectNetsById } from '../../../store/selectors';
import { DueDateInput } from '../components/DueDateInput';
import { DuplicateTaskNotice } from '../components/DuplicateTaskNotice';
import { NetStatusNotice } from '../components/NetStatusNotice';
import { TaskTypeInput } from '../components/TaskTypeInput';
import { taskFormSchema, type TaskFormOutput } from '../taskFormSchema';
import { selectAssigneeOptions, selectNetOptions } from '../taskOptions';

export function TaskFormScreen({ navigation, route }: ScreenProps<'TaskForm'>) {
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const confirmSaved = useConfirmSaved();
  const now = useNow();
  const nets = useAppSelector(selectNetsById);
  const members = useAppSelector(selectMembersById);
  const [isTypeChosen, setIsTypeChosen] = useState(false);

  const initialNetId = route.params?.netId ?? '';
  const form = useForm({
    resolver: zodResolver(taskFormSchema),
    defaultValues: {
      netId: initialNetId,
      type: suggestTaskType(nets.get(initialNetId)),
      assigneeId: '',
      dueDate: toCalendarDate(addDays(now, 1)),
      note: '',
    },
  });
  const { control } = form;
  const { isSubmitting, isSubmitSuccessful } = form.formState;
  const netId = useController({ control, name: 'netId' });
  const type = useController({ control, name: 'type' });
  const assigneeId = useController({ control, name: 'assigneeId' });
  const dueDate = useController({ control, name: 'dueDate' });

  const netOptions = useAppSelector(selectNetOptions);
  const assigneeOptions = useAppSelector((state) => selectAssigneeOptions(state, type.field.value));
  const net = nets.get(netId.field.value);

  function changeNet(newNetId: string) {
    netId.field.onChange(newNetId);
    // Choosing an assignee accepts the type that is shown.
    if (!isTypeChosen && assigneeId.field.value === '') {
      type.field.onChange(suggestTaskType(nets.get(newNetId)));
    }
  }

  function changeType(newType: TaskType) {
    setIsTypeChosen(true);
    type.field.onChange(newType);
    const assignee = members.get(assigneeId.field.value);
    if (assignee && !canBeAssigned(assignee, newType)) assigneeId.field.onChange('');
  }

  async function createTask(fields: TaskFormOutput) {
    await dispatch(enqueueOperation({ op: 'task.create', payload: { id: createId(), ...fields } }));
    confirmSaved('Task created');
    navigation.goBack();
  }

  if (netOptions.length === 0) {
    return (
      <DetailScreenLayout title="New task">
        <EmptyView
          icon="grid-outline"
          title="Add a net first"
          message="Every task is a wash or an inspection of one net."
          actions={[
            { label: 'Add net', icon: 'add', onPress: () => navigation.replace('NetForm') },
          ]}
        />
      </DetailScreenLayout>
    );
  }

  return (
    <FormScreenLayout title="New task" form={form} saveLabel="Create task" onSave={createTask}>
      <OptionInput
        label="Net"
        placeholder="Choose a net"
        options={netOptions}
        value={netId.field.value}
        hint={netOptions.find(({ value }) => value === net?.id)?.description}
        errorMessage={netId.fieldState.error?.message}
        onChange={changeNet}
      />
      <TaskTypeInput value={type.field.value} onChange={changeType} />
      {net && <NetStatusNotice net={net} type={type.field.value} />}
      {/* Once saved, the new task would be reported as its own duplicate. */}
      {net && !isSubmitting && !isSubmitSuccessful && (
        <DuplicateTaskNotice net={net} type={type.field.value} />
      )}
      <OptionInput
        label="Assign to"
        placeholder="Choose a person"
        options={assigneeOptions}
        value={assigneeId.field.value}
        errorMessage={assigneeId.fieldState.error?.message}
        onChange={assigneeId.field.onChange}
      />
      <DueDateInput value={dueDate.field.value} onChange={dueDate.field.onChange} />
      <FormInput control={control} name="note" label="Note (optional)" multiline />
    </FormScreenLayout>
  );
}
