import { createSelector } from '@reduxjs/toolkit';

import { countNetsBySiteAndLocation } from '../../domain/siteContents';
import { selectNetsById } from '../../store/selectors';

export const selectNetCounts = createSelector(selectNetsById, (nets) =>
  countNetsBySiteAndLocation(nets.values()),
);
