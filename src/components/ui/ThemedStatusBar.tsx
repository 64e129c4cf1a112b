import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { useThemeScheme } from '@/hooks/ui/useThemeScheme';

export function ThemedStatusBar(): ReactElement {
  return <StatusBar style={useThemeScheme() === 'dark' ? 'light' : 'dark'} />;
}
