import { createSelector } from '@reduxjs/toolkit';

import { listInventoryEntries } from '../../domain/inventory';
import { selectLocations, selectNets, selectSites } from '../../store/selectors';

export const selectInventoryEntries = createSelector(
  selectSites,
  selectLocations,
  selectNets,
  listInventoryEntries,
);

/** Without the sites that have no location, where there is nothing to count. */
export const selectStockTakeEntries = createSelector(
  selectInventoryEntries,
  selectLocations,
  (entries, locations) => {
    const siteIds = new Set(locations.map(({ siteId }) => siteId));
    return entries.filter(({ site }) => siteIds.has(site.id));
  },
);
