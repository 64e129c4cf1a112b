import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

/** Calls `onRefocus` when the enclosing screen regains focus. Does nothing outside a screen. */
export function useScreenRefocus(onRefocus: () => void): void {
  const navigation = use(NavigationContext);
  const handleRefocus = useEffectEvent(onRefocus);
  useEffect(() => {
    if (!navigation) return;
    // A new screen also receives a focus event, after it has mounted.
    let hasLostFocus = !navigation.isFocused();
    const removeBlurListener = navigation.addListener('blur', () => (hasLostFocus = true));
    const removeFocusListener = navigation.addListener('focus', () => {
      if (hasLostFocus) handleRefocus();
    });
    return () => {
      removeBlurListener();
      removeFocusListener();
    };
  }, [navigation]);
}
