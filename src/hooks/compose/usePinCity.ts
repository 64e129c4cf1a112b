import { useQuery } from '@tanstack/react-query';
import {
  getCoordinateKey,
  getDistanceKm,
  type CitySummary,
  type Coordinate,
} from '@wayleaf/domain';

import { useGeocoder } from '@/hooks/geo/useGeocoder';
import { createQueryKey } from '@/services/common/queryKeys';

const SEARCHED_CITY_MAX_DISTANCE_KM = 50;

interface PinCity {
  /** Null while loading, and when the user has to choose the city. */
  city: CitySummary | null;
  isLoading: boolean;
}

/** The city at `coordinate`. In open country or offline, it is `searchedCity` if that is near. */
export function usePinCity(coordinate: Coordinate, searchedCity: CitySummary | null): PinCity {
  const geocoder = useGeocoder();
  const { data, isPending } = useQuery({
    queryKey: createQueryKey('pinCity', { coordinateKey: getCoordinateKey(coordinate) }),
    queryFn: async () => (await geocoder.geocodeCoordinates([coordinate]))[0].city,
  });
  if (isPending) return { city: null, isLoading: true };
  const isSearchedCityNear =
    !!searchedCity && getDistanceKm(searchedCity, coordinate) <= SEARCHED_CITY_MAX_DISTANCE_KM;
  return { city: data ?? (isSearchedCityNear ? searchedCity : null), isLoading: false };
}
