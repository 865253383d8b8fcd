import NetInfo from '@react-native-community/netinfo';

import { createObservable, type Observable } from './observable';

export interface NetworkMonitor {
  isOnline: Observable<boolean>;
}

export function createNetworkMonitor(): NetworkMonitor {
  const isOnline = createObservable(true);
  // The reachability probe would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => isOnline.set(isConnected !== false));
  return { isOnline };
}
