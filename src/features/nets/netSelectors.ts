import { createSelector } from '@reduxjs/toolkit';

import { compareEvents, getNetEvents } from '../../domain/records/queries';
import type { RootState } from '../../store/rootReducer';
import { selectRecords } from '../../store/selectors';

/** The net's events, oldest first. The cache holds them in arrival order. */
export const selectNetTimeline = createSelector(
  (state: RootState, netId: string) => getNetEvents(selectRecords(state), netId),
  (events) => [...events].sort(compareEvents),
);
