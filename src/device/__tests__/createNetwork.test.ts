import { addNetworkStateListener, NetworkStateType, type NetworkState } from 'expo-network';

import { createNetwork } from '../createNetwork';

jest.mock('expo-network', () => ({
  ...jest.requireActual<object>('expo-network'),
  addNetworkStateListener: jest.fn(),
}));

const OFFLINE = { type: NetworkStateType.NONE, isInternetReachable: false };
const LOCAL_WIFI = { type: NetworkStateType.WIFI, isInternetReachable: false };
const WIFI = { type: NetworkStateType.WIFI, isInternetReachable: true };
const CELLULAR = { type: NetworkStateType.CELLULAR, isInternetReachable: true };

const nativeListeners = new Set<(state: NetworkState) => void>();

function emitState(state: NetworkState): void {
  nativeListeners.forEach((listener) => listener(state));
}

function subscribeInState(initialState: NetworkState) {
  const listener = jest.fn();
  const unsubscribe = createNetwork('https://netloft.example.com').onReconnect(listener);
  emitState(initialState);
  listener.mockClear();
  return { listener, unsubscribe };
}

beforeEach(() => {
  nativeListeners.clear();
  jest.mocked(addNetworkStateListener).mockImplementation((listener) => {
    nativeListeners.add(listener);
    return { remove: () => nativeListeners.delete(listener) };
  });
});

it.each([
  ['signal returns', OFFLINE, CELLULAR],
  ['the phone joins a network with no internet access', OFFLINE, LOCAL_WIFI],
  ['a network gains internet access', LOCAL_WIFI, WIFI],
  ['the phone changes network', WIFI, CELLULAR],
])('reports a reconnect when %s', (_description, previousState, state) => {
  const { listener } = subscribeInState(previousState);

  emitState(state);

  expect(listener).toHaveBeenCalledTimes(1);
});

it.each([
  ['the connection is lost', WIFI, OFFLINE],
  ['the state is repeated', WIFI, WIFI],
])('reports nothing when %s', (_description, previousState, state) => {
  const { listener } = subscribeInState(previousState);

  emitState(state);

  expect(listener).not.toHaveBeenCalled();
});

it('reports nothing after unsubscribing', () => {
  const { listener, unsubscribe } = subscribeInState(OFFLINE);

  unsubscribe();
  emitState(WIFI);

  expect(listener).not.toHaveBeenCalled();
});
