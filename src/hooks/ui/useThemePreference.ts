import { createContext, use } from 'react';

import type { ThemeScheme } from '@/constants/theme';

export type ThemePreference = ThemeScheme | 'system';

interface ThemePreferenceState {
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
}

export const ThemePreferenceContext = createContext<ThemePreferenceState | null>(null);

export function useThemePreference(): ThemePreferenceState {
  const state = use(ThemePreferenceContext);
  if (!state) throw new Error('useThemePreference requires a ThemeProvider ancestor.');
  return state;
}
