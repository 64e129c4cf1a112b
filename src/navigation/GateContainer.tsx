import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { useNavigationTheme } from '@/hooks/ui/useNavigationTheme';

/** The container of a navigator that is shown instead of the app's tabs. It handles no links. */
export function GateContainer({ children }: PropsWithChildren): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </NavigationContainer>
  );
}
