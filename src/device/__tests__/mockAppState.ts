import { AppState, type AppStateStatus } from 'react-native';

/** Resets AppState to `active`, and returns a function that changes it. */
export function mockAppState() {
  const listeners = new Set<(state: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return function setAppState(state: AppStateStatus): void {
    AppState.currentState = state;
    listeners.forEach((listener) => listener(state));
  };
}
