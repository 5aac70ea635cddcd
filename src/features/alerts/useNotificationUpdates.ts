import { useEffect } from 'react';

import { selectAreAlertsEnabled } from '../../store/alerts/alertsSlice';
import {
  loadAlertSettings,
  sendMissingPushToken,
  updateNotifications,
} from '../../store/alerts/alertThunks';
import { selectSyncTime } from '../../store/cache/cacheSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectNetsById } from '../../store/selectors';

// Lets the screen confirm an action first, and joins a burst of changes into one update.
const UPDATE_DELAY_MS = 200;

// Notifications only repeat what Home shows, so a failure is not reported. A later sync or start
// tries again.
const ignoreFailure = () => undefined;

export function useNotificationUpdates(): void {
  const dispatch = useAppDispatch();
  const areAlertsEnabled = useAppSelector(selectAreAlertsEnabled);
  const syncTime = useAppSelector(selectSyncTime);
  const nets = useAppSelector(selectNetsById);

  useEffect(() => {
    dispatch(loadAlertSettings()).catch(ignoreFailure);
  }, [dispatch]);

  useEffect(() => {
    if (areAlertsEnabled) dispatch(sendMissingPushToken()).catch(ignoreFailure);
  }, [dispatch, areAlertsEnabled, syncTime]);

  useEffect(() => {
    if (!areAlertsEnabled) return undefined;
    const timeoutId = setTimeout(() => {
      dispatch(updateNotifications()).catch(ignoreFailure);
    }, UPDATE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [dispatch, areAlertsEnabled, syncTime, nets]);
}
