import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { EffectList } from './EffectList';
import { FormInput } from '../../../components/form/FormInput';
import { FormSheet } from '../../../components/form/FormSheet';
import { useConfirmSaved } from '../../../components/hooks/useConfirmSaved';
import { listVoidEffects } from '../../../domain/events/describeEffects';
import { createTextField } from '../../../domain/fieldSchemas';
import type { FarmRecords } from '../../../domain/records/farmRecords';
import { zReason, type Net, type NetEvent } from '../../../generated/zod.gen';
import { useAppDispatch, useSession } from '../../../store/hooks';
import { enqueueOperation } from '../../../store/outbox/outboxThunks';

const NO_EFFECT_TEXT = "The net's status, location and due dates do not change.";

const voidSchema = z.object({
  voidReason: createTextField(zReason, 'Say why this entry is wrong.'),
});

interface VoidEventSheetProps {
  records: FarmRecords;
  net: Net;
  event: NetEvent;
  onClose: () => void;
}

export function VoidEventSheet({ records, net, event, onClose }: VoidEventSheetProps) {
  const dispatch = useAppDispatch();
  const confirmSaved = useConfirmSaved();
  const { member } = useSession();
  const form = useForm({ resolver: zodResolver(voidSchema), defaultValues: { voidReason: '' } });
  const effects = useMemo(
    () => listVoidEffects(records, member, net, event),
    [records, member, net, event],
  );

  async function saveVoid({ voidReason }: z.output<typeof voidSchema>) {
    await dispatch(enqueueOperation({ op: 'event.void', payload: { id: event.id, voidReason } }));
    confirmSaved('Entry voided');
  }

  return (
    <FormSheet
      title="Void this entry?"
      message="It stays in the history, struck through, with your name and reason. This cannot be undone."
      form={form}
      saveLabel="Void"
      isDestructive
      onSave={saveVoid}
      onClose={onClose}
    >
      <EffectList effects={effects.length > 0 ? effects : [NO_EFFECT_TEXT]} />
      <FormInput control={form.control} name="voidReason" label="Reason" multiline />
    </FormSheet>
  );
}
