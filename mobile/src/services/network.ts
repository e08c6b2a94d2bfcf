import { AppState } from 'react-native';

import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { NetworkState } from 'expo-network';

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

// Android misreports `isInternetReachable` behind VPNs, so only a missing connection counts.
const noteNetwork = ({ isConnected }: NetworkState): void =>
  onlineManager.setOnline(isConnected !== false);

/** For when the app wakes, since a suspended app hears of no network changes. */
export const checkNetwork = (): Promise<void> =>
  getNetworkStateAsync().then(noteNetwork, () => noteNetwork({}));

/** Tells TanStack Query when the phone is connected and when the app is in front. */
export function watchConnection(): void {
  onlineManager.setEventListener(() => {
    const subscription = addNetworkStateListener(noteNetwork);
    return () => subscription.remove();
  });
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state !== 'background');
      if (state === 'active') void checkNetwork();
    });
    return () => subscription.remove();
  });
  void checkNetwork();
}

/** Calls back each time that the app returns from the background. Returns a way to stop. */
export function onForeground(listener: () => void): () => void {
  return focusManager.subscribe((isFocused) => isFocused && listener());
}
