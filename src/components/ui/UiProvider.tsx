// SCAFFOLD (ui)
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

export function UiProvider({ children }: PropsWithChildren): ReactElement {
  return <GestureHandlerRootView>{children}</GestureHandlerRootView>;
}
