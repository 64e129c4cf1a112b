import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_MIN_SCALE = 1.5;

/** True when the phone's text size is too large for two columns of text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_MIN_SCALE;
}
