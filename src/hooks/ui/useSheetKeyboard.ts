import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { BlurEvent, FocusEvent } from 'react-native';

interface SheetKeyboard {
  registerFocus: (event: FocusEvent) => void;
  registerBlur: (event: BlurEvent) => void;
}

/**
 * A sheet moves above the keyboard only for an input that reports its focus. This is the
 * library's documented integration for a custom input, and it does nothing outside a sheet.
 */
export function useSheetKeyboard(): SheetKeyboard {
  const keyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;
  return {
    registerFocus: (event) =>
      keyboardState?.set({ ...keyboardState.get(), target: event?.nativeEvent.target }),
    registerBlur: (event) => {
      if (!keyboardState || keyboardState.get().target !== event?.nativeEvent.target) return;
      keyboardState.set({ ...keyboardState.get(), target: undefined });
    },
  };
}
