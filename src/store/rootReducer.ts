import { combineSlices } from '@reduxjs/toolkit';

import { alertsSlice } from './alerts/alertsSlice';
import { cacheSlice } from './cache/cacheSlice';
import { outboxSlice } from './outbox/outboxSlice';
import { selectionSlice } from './selection/selectionSlice';
import { sessionSlice } from './session/sessionSlice';
import { syncSlice } from './sync/syncSlice';

export const rootReducer = combineSlices(
  sessionSlice,
  cacheSlice,
  outboxSlice,
  syncSlice,
  selectionSlice,
  alertsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
