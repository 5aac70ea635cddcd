import { createSelector } from '@reduxjs/toolkit';

import { selectSelectedNetIds } from './selectionSlice';
import { selectNetsById } from '../selectors';

/** The selected nets as they are now, newest first. */
export const selectSelectedNets = createSelector(
  selectSelectedNetIds,
  selectNetsById,
  (netIds, nets) => netIds.map((netId) => nets.get(netId)).filter((net) => net !== undefined),
);
