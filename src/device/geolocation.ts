import * as Location from 'expo-location';

import { appLifecycle } from './appLifecycle';
import { raceWithTimeout } from './raceWithTimeout';
import type { GeolocationProvider } from '../services/GeolocationProvider';
import type { Unsubscribe } from '../services/Unsubscribe';

async function ensurePermission(): Promise<boolean> {
  // On Android, a request can pause the app even when permission is already granted.
  if ((await Location.getForegroundPermissionsAsync()).granted) return true;
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

/**
 * Resolves to null after `timeoutMs`, or as soon as the app leaves the foreground: neither a fix nor
 * a timer arrives there, and the shift would stay unsaved in a pocketed phone.
 */
async function waitForFix(timeoutMs: number): Promise<Location.LocationObject | null> {
  let unsubscribe: Unsubscribe | undefined;
  const background = new Promise<null>((resolve) => {
    unsubscribe = appLifecycle.onForegroundChange((isForeground) => {
      if (!isForeground) resolve(null);
    });
  });
  try {
    const fix = Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    return await raceWithTimeout(Promise.race([fix, background]), timeoutMs);
  } finally {
    unsubscribe?.();
  }
}

export const geolocation: GeolocationProvider = {
  async getPosition(timeoutMs) {
    try {
      if (!(await ensurePermission())) return { status: 'denied' };
      const fix = await waitForFix(timeoutMs);
      if (!fix) return { status: 'unavailable' };
      return { status: 'available', lat: fix.coords.latitude, lon: fix.coords.longitude };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
