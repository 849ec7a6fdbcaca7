import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Reports the network and foreground state to TanStack Query. Returns the function that unsubscribes. */
export function subscribeToDeviceState() {
  // The reachability check would call a third-party address.
  configureNetInfo({ reachabilityShouldRun: () => false });
  const removeNetworkListener = addNetworkListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );

  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
  };
}

const subscribeToOnlineState = (listener) => onlineManager.subscribe(listener);

export function useIsOnline() {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}
