import { useThemeColors } from './useThemeColors';

/** The colours that text and icons may have. */
export type Tone =
  | 'default'
  | 'body'
  | 'muted'
  | 'primary'
  | 'onPrimary'
  | 'onPrimaryTint'
  | 'warning'
  | 'danger'
  | 'onMedia';

export function useToneColor(tone: Tone = 'default'): string {
  return useThemeColors()[tone === 'default' ? 'ink' : tone];
}
