import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import { rootReducer, type RootState } from './rootReducer';
import { SerialQueue } from './SerialQueue';
import type { Services } from '../services/Services';
import type { MemberSession } from './session/MemberSession';

interface ThunkExtra {
  services: Services;
  /** Present while a member is signed in. */
  session?: MemberSession;
  /** Orders sign-ins whose responses arrive together. */
  signInQueue: SerialQueue;
}

export function createStore(services: Services) {
  const extraArgument: ThunkExtra = { services, signInQueue: new SerialQueue() };
  return configureStore({
    reducer: rootReducer,
    // The development checks walk the whole state on each action, and the records are Maps.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;
