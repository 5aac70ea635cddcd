import * as SplashScreen from 'expo-splash-screen';

import { mockAppState } from './mockAppState';
import { appLifecycle } from '../appLifecycle';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
] as const)('maps the state %s to isForeground %s', (state, expected) => {
  const setAppState = mockAppState();

  setAppState(state);

  expect(appLifecycle.isForeground()).toBe(expected);
});

it('reports only changes between foreground and background', () => {
  const setAppState = mockAppState();
  const listener = jest.fn();
  appLifecycle.onForegroundChange(listener);

  for (const state of ['inactive', 'active', 'inactive', 'background', 'active'] as const) {
    setAppState(state);
  }

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('reports nothing after unsubscribing', () => {
  const setAppState = mockAppState();
  const listener = jest.fn();
  const unsubscribe = appLifecycle.onForegroundChange(listener);

  unsubscribe();
  setAppState('background');

  expect(listener).not.toHaveBeenCalled();
});

it('hides the splash screen', () => {
  appLifecycle.hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});
