import { THEME_COLORS, type ThemeColors } from '@/constants/theme';

import { useThemeScheme } from './useThemeScheme';

export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useThemeScheme()];
}
