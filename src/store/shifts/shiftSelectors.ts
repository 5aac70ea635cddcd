import { createSelector } from '@reduxjs/toolkit';

import { findOpenShift } from '../../domain/records/queries';
import { sortShiftsNewestFirst } from '../../domain/shiftList';
import type { RootState } from '../rootReducer';
import { selectRecords } from '../selectors';

export const selectShiftsById = (state: RootState) => selectRecords(state).shifts;

export const selectMyOpenShift = createSelector(
  selectShiftsById,
  (state: RootState) => state.session.memberId,
  (shifts, memberId) => (memberId === undefined ? undefined : findOpenShift(shifts, memberId)),
);

/** Every shift on this phone, newest first. */
export const selectShifts = createSelector(selectShiftsById, (shifts) =>
  sortShiftsNewestFirst(shifts.values()),
);

export const selectOpenShifts = createSelector(selectShifts, (shifts) =>
  shifts.filter(({ outAt }) => outAt === undefined),
);
