import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { NAME_INPUT_PROPS } from '../../../components/form/accountInputProps';
import { FormInput } from '../../../components/form/FormInput';
import { FormSheet } from '../../../components/form/FormSheet';
import { useConfirmSaved } from '../../../components/hooks/useConfirmSaved';
import { memberNameField } from '../../../domain/accountFields';
import { useAppDispatch, useSession } from '../../../store/hooks';
import { enqueueOperation } from '../../../store/outbox/outboxThunks';

const nameSchema = z.object({ name: memberNameField });

export function EditNameSheet({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const confirmSaved = useConfirmSaved();
  const { member } = useSession();
  const form = useForm({ resolver: zodResolver(nameSchema), defaultValues: { name: member.name } });

  return (
    <FormSheet
      title="Edit name"
      form={form}
      saveLabel="Save name"
      onSave={async ({ name }) => {
        if (name === member.name) return;
        await dispatch(enqueueOperation({ op: 'member.update', payload: { id: member.id, name } }));
        confirmSaved('Name saved');
      }}
      onClose={onClose}
    >
      <FormInput {...NAME_INPUT_PROPS} control={form.control} name="name" returnKeyType="done" />
    </FormSheet>
  );
}
