import { createContext, use } from 'react';

import type { ThemeScheme } from '@/constants/theme';

export const ThemeSchemeContext = createContext<ThemeScheme>('light');

export function useThemeScheme(): ThemeScheme {
  return use(ThemeSchemeContext);
}
