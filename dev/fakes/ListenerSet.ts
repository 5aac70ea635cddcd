import type { Unsubscribe } from '../../src/services/Unsubscribe';

export class ListenerSet<Args extends unknown[] = []> {
  private readonly listeners = new Set<(...args: Args) => void>();

  readonly addListener = (listener: (...args: Args) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  notifyListeners(...args: Args): void {
    for (const listener of [...this.listeners]) listener(...args);
  }
}
