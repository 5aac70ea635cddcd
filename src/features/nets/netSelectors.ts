import { getNetEvents } from '../../domain/records/queries';
import type { RootState } from '../../store/rootReducer';
import { selectRecords } from '../../store/selectors';

export function selectNetEvents(state: RootState, netId: string) {
  return getNetEvents(selectRecords(state), netId);
}
