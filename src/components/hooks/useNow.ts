import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'react-redux';

import { useServices } from './useServices';
import { getDayNumber } from '../../domain/dueDates';
import { selectSyncTime } from '../../store/cache/cacheSlice';
import { correctDeviceTime } from '../../store/cache/SyncTime';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';

// These hooks give the device's time corrected by the server's, never the raw device time.

const TICK_INTERVAL_MS = 30_000;

function useDeviceTime(): number {
  const { clock, appLifecycle } = useServices();
  const [deviceTimeMs, setDeviceTimeMs] = useState(() => clock.getTime());
  useEffect(() => {
    const updateTime = () => setDeviceTimeMs(clock.getTime());
    const intervalId = setInterval(updateTime, TICK_INTERVAL_MS);
    const unsubscribe = appLifecycle.onForegroundChange(updateTime);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [clock, appLifecycle]);
  return deviceTimeMs;
}

/** The time to display. It advances every 30 seconds, on foreground and after a sync. */
export function useNow(): Date {
  const nowMs = correctDeviceTime(useDeviceTime(), useAppSelector(selectSyncTime));
  return useMemo(() => new Date(nowMs), [nowMs]);
}

/** Today as a day number, for the due-date rules. */
export function useTodayNumber(): number {
  const deviceTimeMs = useDeviceTime();
  return useAppSelector((state) =>
    getDayNumber(new Date(correctDeviceTime(deviceTimeMs, selectSyncTime(state)))),
  );
}

/** Returns a function that reads the exact time, for event handlers. */
export function useGetNow(): () => Date {
  const { clock } = useServices();
  const store = useStore<RootState>();
  return useCallback(
    () => new Date(correctDeviceTime(clock.getTime(), selectSyncTime(store.getState()))),
    [clock, store],
  );
}
