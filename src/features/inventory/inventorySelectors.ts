import { createSelector } from '@reduxjs/toolkit';

import { listInventoryEntries } from '../../domain/inventory';
import { selectLocations, selectNets, selectSites } from '../../store/selectors';

export const selectInventoryEntries = createSelector(
  selectSites,
  selectLocations,
  selectNets,
  listInventoryEntries,
);
