import { useAsyncAction } from '../../components/hooks/useAsyncAction';
import { useConfirmSaved } from '../../components/hooks/useConfirmSaved';
import type { MemberUpdatePayload } from '../../generated/zod.gen';
import { useAppDispatch } from '../../store/hooks';
import { enqueueOperation } from '../../store/outbox/outboxThunks';

export function useUpdateMember(onSaved: () => void) {
  const dispatch = useAppDispatch();
  const confirmSaved = useConfirmSaved();
  return useAsyncAction(async (payload: MemberUpdatePayload, savedMessage: string) => {
    await dispatch(enqueueOperation({ op: 'member.update', payload }));
    confirmSaved(savedMessage);
    onSaved();
  });
}
