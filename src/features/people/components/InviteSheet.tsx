import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import * as z from 'zod';

import { RoleOptions } from './RoleOptions';
import { EMAIL_INPUT_PROPS } from '../../../components/form/accountInputProps';
import { FormInput } from '../../../components/form/FormInput';
import { FormSheet } from '../../../components/form/FormSheet';
import { useConfirmSaved } from '../../../components/hooks/useConfirmSaved';
import { InputGroup } from '../../../components/ui';
import { emailField } from '../../../domain/accountFields';
import { ROLE_LABELS } from '../../../domain/labels';
import { zRole } from '../../../generated/zod.gen';
import { useAppDispatch } from '../../../store/hooks';
import { sendInvitation } from '../../../store/session/accountThunks';

const invitationSchema = z.object({ email: emailField, role: zRole });

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const confirmSaved = useConfirmSaved();
  const form = useForm({
    resolver: zodResolver(invitationSchema),
    defaultValues: { email: '', role: zRole.enum.diver },
  });
  const { field: roleField } = useController({ control: form.control, name: 'role' });

  return (
    <FormSheet
      title="Invite someone"
      form={form}
      saveLabel="Send invitation"
      onSave={async (request) => {
        await dispatch(sendInvitation(request));
        confirmSaved('Invitation sent');
      }}
      onClose={onClose}
    >
      <FormInput
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        // The keyboard covers the role options, but not the Send button.
        hint={`They get a code to join as ${ROLE_LABELS[roleField.value]}. It lasts 7 days.`}
        autoComplete="off"
        returnKeyType="done"
      />
      <InputGroup label="Role">
        <RoleOptions value={roleField.value} onChange={roleField.onChange} />
      </InputGroup>
    </FormSheet>
  );
}
