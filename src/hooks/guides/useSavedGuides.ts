import { toCitySummary, type CitySummary } from '@wayleaf/domain';

import { useStoredValue } from '@/hooks/common/useStoredValue';

export const SAVED_GUIDES_KEY = 'savedGuides';

interface SavedGuides {
  /** The most recently saved first. */
  savedCities: CitySummary[];
  isSaved: (cityId: string) => boolean;
  toggleSaved: (city: CitySummary) => void;
}

/** The list is stored on the device, beside the offline copies of the guides that it names. */
export function useSavedGuides(): SavedGuides {
  const { value, isLoading, setValue } = useStoredValue<CitySummary[]>(SAVED_GUIDES_KEY);
  const savedCities = value ?? [];
  const isSaved = (cityId: string): boolean => savedCities.some(({ id }) => id === cityId);

  function toggleSaved(city: CitySummary): void {
    // Writing before the stored list has loaded would replace it.
    if (isLoading) return;
    const otherCities = savedCities.filter(({ id }) => id !== city.id);
    setValue(isSaved(city.id) ? otherCities : [toCitySummary(city), ...otherCities]);
  }

  return { savedCities, isSaved, toggleSaved };
}
