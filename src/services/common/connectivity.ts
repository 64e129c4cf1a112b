import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';

import type { Backend } from './backend';

/** Reports connectivity and app focus to React Query and Firestore. Returns the unsubscribe. */
export function watchConnectivity({ firestore }: Backend): () => void {
  // NetInfo's reachability probe would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected !== false;
    if (isOnline === onlineManager.isOnline()) return;
    // Restarting the network resets Firestore's reconnection backoff of up to a minute.
    void (isOnline ? enableNetwork(firestore) : disableNetwork(firestore));
    onlineManager.setOnline(isOnline);
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    // iOS does not report a network change that happened while the app was in the background.
    if (state === 'active') void NetInfo.refresh();
    focusManager.setFocused(state === 'active');
  });
  return () => {
    unsubscribeNetInfo();
    appStateSubscription.remove();
  };
}
