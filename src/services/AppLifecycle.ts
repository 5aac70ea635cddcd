import type { Unsubscribe } from './Unsubscribe';

export interface AppLifecycle {
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Called once the first screen is ready to be seen. */
  hideSplashScreen(): void;
}
