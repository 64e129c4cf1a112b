import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Whether both the calling screen and the app have focus. */
export function useIsInForeground(): boolean {
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return useIsFocused() && isAppFocused;
}
