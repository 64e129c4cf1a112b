import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';

import { navigationRef } from './navigationRef';

// Module state, because signing in remounts every component and resets the store. The native
// module's own copy is not enough: Android replaces it with Google's redirect, and iOS keeps only
// the first universal link.
let pendingUrl: string | null = null;

export function getLinkPrefixes(linkOrigin: string): string[] {
  return ['wayleaf://', linkOrigin];
}

/** Keeps the latest link that arrives before the signed-in screens exist. Returns the unsubscribe. */
export function watchPendingLinks(linkOrigin: string): () => void {
  function storeLink(url: string | null): void {
    const isAppLink = getLinkPrefixes(linkOrigin).some((prefix) => url?.startsWith(prefix));
    if (isAppLink && !navigationRef.isReady()) pendingUrl = url;
    // On Android the native copy outlives the activity, and would open again on the next launch.
    clearInitialURL();
  }
  if (pendingUrl === null) storeLink(getLinkingURL());
  const subscription = Linking.addEventListener('url', ({ url }) => storeLink(url));
  return () => subscription.remove();
}

export function consumePendingLink(): string | null {
  const url = pendingUrl ?? getLinkingURL();
  clearPendingLink();
  return url;
}

/** Prevents one account's link from opening for the next account. */
export function clearPendingLink(): void {
  pendingUrl = null;
  clearInitialURL();
}
