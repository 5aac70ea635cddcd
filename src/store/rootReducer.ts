import { combineSlices } from '@reduxjs/toolkit';

import { cacheSlice } from './cache/cacheSlice';
import { outboxSlice } from './outbox/outboxSlice';
import { sessionSlice } from './session/sessionSlice';
import { syncSlice } from './sync/syncSlice';

export const rootReducer = combineSlices(sessionSlice, cacheSlice, outboxSlice, syncSlice);

export type RootState = ReturnType<typeof rootReducer>;
