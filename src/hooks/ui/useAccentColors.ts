import type { Category } from '@wayleaf/domain';

import { CATEGORY_COLORS, THEME_COLORS, type AccentColors } from '@/constants/theme';

import { useThemeScheme } from './useThemeScheme';

export type Accent = Category | 'primary' | 'neutral' | 'warning' | 'danger';

export function useAccentColors(accent: Accent): AccentColors {
  const scheme = useThemeScheme();
  const colors = THEME_COLORS[scheme];
  return {
    ...CATEGORY_COLORS[scheme],
    primary: { color: colors.primary, tint: colors.primaryTint },
    neutral: { color: colors.body, tint: colors.track },
    warning: { color: colors.warning, tint: colors.warningTint },
    danger: { color: colors.danger, tint: colors.dangerTint },
  }[accent];
}
