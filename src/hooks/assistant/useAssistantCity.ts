import {
  listUniqueById,
  POPULAR_GUIDE_CITIES,
  toCitySummary,
  type CitySummary,
} from '@wayleaf/domain';
import { useState } from 'react';

import { useStoredValue } from '@/hooks/common/useStoredValue';
import { usePlans } from '@/hooks/plans/usePlans';

interface AssistantCity {
  city: CitySummary;
  selectCity: (city: CitySummary) => void;
  /** The cities of the user's plans, then popular ones. */
  suggestions: CitySummary[];
}

/** Starts from `initialCity`, or else the last city that was selected, or the first suggestion. */
export function useAssistantCity(initialCity?: CitySummary): AssistantCity {
  const [selectedCity, setSelectedCity] = useState(initialCity);
  const storedCity = useStoredValue<CitySummary>('assistantCity');
  const planCities = usePlans().data?.map(({ city }) => city) ?? [];
  const suggestions = listUniqueById([...planCities, ...POPULAR_GUIDE_CITIES]);
  return {
    city: toCitySummary(selectedCity ?? storedCity.value ?? suggestions[0]),
    selectCity: (city) => {
      setSelectedCity(city);
      storedCity.setValue(toCitySummary(city));
    },
    suggestions,
  };
}
