import { createSelector } from '@reduxjs/toolkit';

import { selectRejectedEntries } from './outboxSlice';
import { indexCreatedNames } from '../../domain/outbox/recordNames';
import type { RootState } from '../rootReducer';

/** Everything that "Not sent" reports: the rejected entries and the unreadable ones. */
export function selectNotSentCount(state: RootState): number {
  return selectRejectedEntries(state).length + state.outbox.unreadableCount;
}

export const selectRejectedNamesById = createSelector(selectRejectedEntries, (entries) =>
  indexCreatedNames(entries.map(({ operation }) => operation)),
);
