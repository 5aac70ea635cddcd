import { ListenerSet } from './ListenerSet';
import type { AppLifecycle } from '../../src/services/AppLifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  isSplashScreenVisible = true;
  private isInForeground = true;
  private readonly listeners = new ListenerSet<[boolean]>();

  readonly onForegroundChange = this.listeners.addListener;

  isForeground(): boolean {
    return this.isInForeground;
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  setForeground(isForeground: boolean): void {
    this.isInForeground = isForeground;
    this.listeners.notifyListeners(isForeground);
  }
}
