import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has VoiceOver read `text` when it appears or changes on the focused screen. iOS has no live
 * regions; on Android, the caller's `aria-live` has the same effect.
 */
export function useAnnouncement(text: string | null | undefined): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (Platform.OS !== 'ios' || !text || navigation?.isFocused() === false) return;
    // Queued, so that the errors of several fields do not interrupt each other.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [navigation, text]);
}
