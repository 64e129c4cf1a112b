import AsyncStorage from '@react-native-async-storage/async-storage';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { THEME_COLORS } from '@/constants/theme';
import { ThemePreferenceContext, type ThemePreference } from '@/hooks/ui/useThemePreference';

import { ThemeScope } from './ThemeScope';

const STORAGE_KEY = 'themePreference';

async function readPreference(): Promise<ThemePreference> {
  const stored = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  return stored === 'light' || stored === 'dark' ? stored : 'system';
}

/** Renders nothing until the stored preference is read, so the wrong scheme never flashes. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement | null {
  const [preference, setPreference] = useState<ThemePreference | null>(null);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = !preference || preference === 'system' ? systemScheme : preference;

  useEffect(() => void readPreference().then(setPreference), []);
  useEffect(() => void setBackgroundColorAsync(THEME_COLORS[scheme].background), [scheme]);
  useEffect(() => {
    // Applies the preference to the keyboard, pickers and other system views.
    if (preference) colorScheme.set(preference);
  }, [preference]);

  const state = useMemo(
    () =>
      preference && {
        preference,
        setPreference: (nextPreference: ThemePreference) => {
          setPreference(nextPreference);
          void AsyncStorage.setItem(STORAGE_KEY, nextPreference);
        },
      },
    [preference],
  );

  if (!state) return null;
  return (
    <ThemePreferenceContext value={state}>
      <ThemeScope scheme={scheme}>{children}</ThemeScope>
    </ThemePreferenceContext>
  );
}
