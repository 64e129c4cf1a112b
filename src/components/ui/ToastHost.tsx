import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { FLOATING_SHADOW } from '@/constants/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { ThemeScope } from './ThemeScope';
import type { ToastOptions } from './toast';

/** Clears the tab bar and a BottomBar. */
const BOTTOM_CLEARANCE = 84;

function renderToast({
  type,
  text1,
  props: { action },
  isVisible,
  hide,
}: ToastConfigParams<ToastOptions>): ReactElement | null {
  // The library keeps a hidden toast mounted, where a screen reader could still reach its action.
  if (!isVisible) return null;
  const isError = type === 'error';
  // A toast without an action lets touches reach the controls beneath it.
  return (
    <ThemeScope scheme="dark" className="w-full px-4" pointerEvents={action ? 'auto' : 'none'}>
      <View
        className="min-h-[52px] flex-row items-center gap-2.5 rounded-xl border border-border-strong bg-fill px-3.5"
        style={FLOATING_SHADOW}
      >
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          tone={isError ? 'danger' : 'primary'}
        />
        <Text variant="secondary" className="flex-1 py-3">
          {text1}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="text"
            size="medium"
            onPress={() => {
              hide();
              action.onPress();
            }}
          />
        )}
      </View>
    </ThemeScope>
  );
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  // The library avoids the keyboard on iOS only, and an edge-to-edge Android window does not resize.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const bottomOffset = Math.max(bottom, keyboardHeight) + BOTTOM_CLEARANCE;
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={bottomOffset} />;
}
