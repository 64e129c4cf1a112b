import { createContext, use } from 'react';
import type { ScrollViewProps } from 'react-native';

export const HeroScrollContext = createContext<ScrollViewProps['onScroll']>(undefined);

/** The `onScroll` handler that collapses the enclosing HeroScreen; undefined outside one. */
export function useHeroScrollHandler(): ScrollViewProps['onScroll'] {
  return use(HeroScrollContext);
}
