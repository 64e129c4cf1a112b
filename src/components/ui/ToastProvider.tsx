import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { FLOATING_SHADOW } from '@/constants/theme';
import { BarHeightsContext } from '@/hooks/ui/useToastClearance';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { ThemeScope } from './ThemeScope';
import type { ToastOptions } from './toast';

/** Clears the tab bar. */
const MIN_CLEARANCE = 72;
const BAR_GAP = 12;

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

/** Draws toasts over its children, above the tallest visible BottomBar. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [barHeights, setBarHeights] = useState<number[]>([]);
  // The library avoids the keyboard on iOS only, and an edge-to-edge Android window does not resize.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const barHeight = Math.max(bottom + MIN_CLEARANCE, ...barHeights);
  // A bar's height includes the bottom inset, which the keyboard covers.
  const clearance = barHeight + Math.max(0, keyboardHeight - bottom);
  return (
    <BarHeightsContext value={setBarHeights}>
      {children}
      {/* The library reads `bottomOffset` once per toast, and the bar may change while it shows. */}
      <View
        testID="toast-area"
        pointerEvents="box-none"
        className="absolute inset-x-0 top-0"
        style={{ bottom: clearance }}
      >
        <Toast
          config={TOAST_CONFIG}
          position="bottom"
          bottomOffset={BAR_GAP}
          avoidKeyboard={false}
        />
      </View>
    </BarHeightsContext>
  );
}
