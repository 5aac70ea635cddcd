import { useDispatch, useSelector } from 'react-redux';

import type { AppDispatch } from './createStore';
import type { RootState } from './rootReducer';
import { selectCurrentMember } from './selectors';
import type { Member } from '../generated/zod.gen';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** For screens in SignedInStack, which is shown only once the member's record is known. */
export function useSession(): { member: Member; isManager: boolean } {
  const member = useAppSelector(selectCurrentMember);
  if (!member) throw new Error('useSession requires a signed-in member with a synced record');
  return { member, isManager: member.role === 'manager' };
}
