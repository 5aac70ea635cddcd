import { createSelector } from '@reduxjs/toolkit';

import { listRecentChemicals } from '../../domain/events/listRecentChemicals';
import type { RootState } from '../../store/rootReducer';
import { selectRecords } from '../../store/selectors';

const selectEventsByNetId = (state: RootState) => selectRecords(state).eventsByNetId;

export const selectRecentChemicals = createSelector(selectEventsByNetId, listRecentChemicals);
