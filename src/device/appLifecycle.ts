import * as SplashScreen from 'expo-splash-screen';
import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '../services/AppLifecycle';

// iOS reports `inactive` under the NFC sheet and permission prompts, while the app is still in use.
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

export const appLifecycle: AppLifecycle = {
  isForeground: () => isForegroundState(AppState.currentState),

  onForegroundChange(listener) {
    let wasForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = isForegroundState(state);
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },

  hideSplashScreen: () => SplashScreen.hide(),
};
