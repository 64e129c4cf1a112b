import { vars } from 'nativewind';
import type { PropsWithChildren, ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { getColorVariables, type ThemeScheme } from '@/constants/theme';
import { ThemeSchemeContext, useThemeScheme } from '@/hooks/ui/useThemeScheme';

const VARIABLE_STYLES = {
  light: vars(getColorVariables('light')),
  dark: vars(getColorVariables('dark')),
};

interface ThemeScopeProps extends PropsWithChildren {
  /** Defaults to the enclosing scheme. */
  scheme?: ThemeScheme;
  className?: string;
  pointerEvents?: ViewProps['pointerEvents'];
}

/** Resolves the colour classes and hooks of `children` in one scheme. */
export function ThemeScope({
  scheme,
  className = 'flex-1',
  pointerEvents,
  children,
}: ThemeScopeProps): ReactElement {
  const enclosingScheme = useThemeScheme();
  const activeScheme = scheme ?? enclosingScheme;
  return (
    <ThemeSchemeContext value={activeScheme}>
      <View
        className={className}
        style={VARIABLE_STYLES[activeScheme]}
        pointerEvents={pointerEvents}
      >
        {children}
      </View>
    </ThemeSchemeContext>
  );
}
