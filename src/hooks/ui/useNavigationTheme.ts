import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { THEME_COLORS } from '@/constants/theme';

import { useThemeScheme } from './useThemeScheme';

export function useNavigationTheme(): Theme {
  const scheme = useThemeScheme();
  return useMemo(() => {
    const { primary, background, surface, ink, border, danger } = THEME_COLORS[scheme];
    return {
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: { primary, background, border, card: surface, text: ink, notification: danger },
    };
  }, [scheme]);
}
