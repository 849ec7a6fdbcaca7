import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
  refresh as refreshNetworkState,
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
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    const isActive = state === 'active';
    // iOS sends no network events to an app in the background.
    if (isActive) refreshNetworkState();
    focusManager.setFocused(isActive);
  });

  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
  };
}

const subscribeToOnlineState = (listener) => onlineManager.subscribe(listener);

export function useIsOnline() {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}
