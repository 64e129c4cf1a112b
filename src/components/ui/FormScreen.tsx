import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from './BottomBar';
import { Screen, type ScreenProps } from './Screen';

/** Leaves room for a field's error below the focused input. */
const FIELD_CLEARANCE = 40;

interface FormScreenProps extends Pick<ScreenProps, 'background' | 'children'> {
  header?: ReactNode;
  /** Pinned to the bottom, and to the top of the keyboard while that is open. */
  footer?: ReactNode;
}

export function FormScreen({
  header,
  footer,
  background = 'surface',
  children,
}: FormScreenProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen background={background}>
      {header ?? <View style={{ height: top }} />}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottom }}
      >
        <View className="grow gap-4 p-4">{children}</View>
      </KeyboardAwareScrollView>
      {!!footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <BottomBar
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottom)}
          >
            {footer}
          </BottomBar>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}
