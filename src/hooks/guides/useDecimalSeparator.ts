import type { DecimalSeparator } from '@wayleaf/domain';
import { useLocales } from 'expo-localization';

export function useDecimalSeparator(): DecimalSeparator {
  const [locale] = useLocales();
  return locale.decimalSeparator === ',' ? ',' : '.';
}
