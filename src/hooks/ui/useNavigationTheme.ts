// SCAFFOLD (ui)
import { DefaultTheme, type Theme } from '@react-navigation/native';

export function useNavigationTheme(): Theme {
  return DefaultTheme;
}
