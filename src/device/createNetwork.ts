import axios from 'axios';
import { addNetworkStateListener, NetworkStateType, type NetworkState } from 'expo-network';

import type { Network } from '../services/Network';
import { openWebSocket } from '../services/openWebSocket';

export function createNetwork(apiBaseUrl: string): Network {
  return {
    apiBaseUrl,
    httpAdapter: (config) => axios.getAdapter('xhr')(config),
    openSocket: (url, handlers) => openWebSocket(new WebSocket(url), handlers),

    onReconnect(listener) {
      let previousState: NetworkState = {};
      const subscription = addNetworkStateListener((state) => {
        // Android repeats an unchanged state whenever a capability such as bandwidth changes.
        const hasChanged =
          state.type !== previousState.type ||
          state.isInternetReachable !== previousState.isInternetReachable;
        previousState = state;
        if (hasChanged && state.type !== NetworkStateType.NONE) listener();
      });
      return () => subscription.remove();
    },
  };
}
