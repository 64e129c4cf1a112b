import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface ScreenProps extends PropsWithChildren {
  background?: 'background' | 'surface';
  /** Shrinks the screen above the keyboard, for a layout that ends in a BottomBar with an input. */
  isKeyboardAvoiding?: boolean;
  className?: string;
}

export function Screen({
  background = 'background',
  isKeyboardAvoiding = false,
  className = '',
  children,
}: ScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className={`flex-1 ${background === 'surface' ? 'bg-surface' : 'bg-background'} ${className}`}
    >
      {isKeyboardAvoiding ? (
        // The keyboard covers the bottom inset, so the offset removes BottomBar's padding for it.
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={{ flex: 1 }}
        >
          {children}
        </KeyboardAvoidingView>
      ) : (
        children
      )}
    </View>
  );
}
