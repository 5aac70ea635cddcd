import type { AppStore } from '../../src/store/createStore';
import type { RootState } from '../../src/store/rootReducer';

/** Checks `condition` now, and after each change of the store. */
export function waitForState(
  store: AppStore,
  condition: (state: RootState) => boolean,
): Promise<void> {
  return new Promise((resolve) => {
    const checkCondition = () => {
      if (!condition(store.getState())) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = store.subscribe(checkCondition);
    checkCondition();
  });
}
