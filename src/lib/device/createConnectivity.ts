import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from './Services';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google URL to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  NetInfo.addEventListener(({ isConnected }) => {
    if (isOnline === (isConnected !== false)) return;
    isOnline = !isOnline;
    listeners.forEach((listener) => listener(isOnline));
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
