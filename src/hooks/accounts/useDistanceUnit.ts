import type { DistanceUnit } from '@wayleaf/domain';
import { useLocales } from 'expo-localization';

import { useStoredValue } from '@/hooks/common/useStoredValue';

interface DistanceUnitSetting {
  distanceUnit: DistanceUnit;
  setDistanceUnit: (unit: DistanceUnit) => void;
}

/** Follows the device's measurement system until the user chooses a unit. */
export function useDistanceUnit(): DistanceUnitSetting {
  const [{ measurementSystem }] = useLocales();
  const { value, setValue } = useStoredValue<DistanceUnit>('distanceUnit');
  const deviceUnit = measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km';
  return { distanceUnit: value ?? deviceUnit, setDistanceUnit: setValue };
}
