import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type PropsWithChildren, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashScreen } from './CrashScreen';
import { ThemedStatusBar } from './ThemedStatusBar';
import { ThemeProvider } from './ThemeProvider';
import { ToastProvider } from './ToastProvider';

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...Ionicons.font,
};

// SessionProvider hides it when the first screen is known.
void SplashScreen.preventAutoHideAsync();

/** Renders nothing until the fonts have loaded. After a failure, system fonts are used. */
function FontGate({ children }: PropsWithChildren): ReactElement | null {
  const [isLoaded, error] = useFonts(FONTS);
  return isLoaded || error ? <>{children}</> : null;
}

export function UiProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider>
            <FontGate>
              <ThemedStatusBar />
              <ToastProvider>
                <ErrorBoundary
                  FallbackComponent={CrashScreen}
                  onError={() => SplashScreen.hideAsync()}
                >
                  {children}
                </ErrorBoundary>
              </ToastProvider>
            </FontGate>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
