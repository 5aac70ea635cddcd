import { useStore } from 'react-redux';

import { findNetByCode, findNetByTagUid } from '../../domain/records/queries';
import type { RootState } from '../../store/rootReducer';
import { selectRecords } from '../../store/selectors';

/** Look-ups for event handlers. They read the store without subscribing the screen to it. */
export function useFindNet() {
  const store = useStore<RootState>();
  return {
    findByCode: (code: string) => findNetByCode(selectRecords(store.getState()), code),
    findByTagUid: (tagUid: string) => findNetByTagUid(selectRecords(store.getState()), tagUid),
  };
}
