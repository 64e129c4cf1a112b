import {
  createRegion,
  getCityRegion,
  getCountryRegion,
  type City,
  type CitySummary,
  type Coordinate,
  type MapRegion,
} from '@wayleaf/domain';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';

import type { MapHandle } from '@/device/map';
import { useCurrentUser } from '@/hooks/accounts/useCurrentUser';
import { useUserLocation, type UserLocation } from '@/hooks/geo/useUserLocation';

import { useMapViewport, type MapViewport } from './useMapViewport';

/** About 3 km across. */
const NEARBY_DELTA_DEGREES = 0.035;

export interface MapArea extends MapViewport {
  initialRegion: MapRegion;
  /** The city that the last search was for. */
  city: CitySummary | null;
  location: UserLocation;
  /** False while the map may still open on the user's location instead of the home country. */
  isInitialAreaResolved: boolean;
  /** Whether the map shows the home country only for lack of a location or a city. */
  isDefaultArea: boolean;
  showCity: (city: City | CitySummary) => void;
  showNearby: () => void;
}

/** Opens on `initialCity`, else on the user's location if already permitted, else at home. */
export function useMapArea(
  mapRef: RefObject<MapHandle | null>,
  initialCity: CitySummary | undefined,
): MapArea {
  const { homeCountry } = useCurrentUser();
  const initialRegion = initialCity ? getCityRegion(initialCity) : getCountryRegion(homeCountry);
  const viewport = useMapViewport(mapRef, initialRegion);
  const location = useUserLocation();
  const [city, setCity] = useState(initialCity ?? null);
  const [isDefaultArea, setIsDefaultArea] = useState(!initialCity);
  // A slow fix must not take the map away from an area that the user has chosen meanwhile.
  const isFixExpected = useRef(false);

  function selectArea(selectedCity: CitySummary | null): void {
    isFixExpected.current = false;
    setIsDefaultArea(false);
    setCity(selectedCity);
  }

  function showCoordinate(coordinate: Coordinate): void {
    if (!isFixExpected.current) return;
    selectArea(null);
    viewport.searchRegion(createRegion(coordinate, NEARBY_DELTA_DEGREES));
  }

  function showNearby(): void {
    isFixExpected.current = true;
    location.locate(showCoordinate);
  }

  const isPermitted = location.permission === 'granted';
  const openOnLocation = useEffectEvent(() => {
    if (isDefaultArea && !viewport.hasMoved && !location.isLocating) showNearby();
  });
  useEffect(() => {
    if (isPermitted) openOnLocation();
  }, [isPermitted]);

  const isAwaitingFix =
    location.permission === undefined || (isPermitted && !location.hasAttempted);
  return {
    ...viewport,
    initialRegion,
    city,
    location,
    isInitialAreaResolved: !isDefaultArea || viewport.hasMoved || !isAwaitingFix,
    isDefaultArea,
    handleRegionChange(region, details) {
      if (details.isGesture) isFixExpected.current = false;
      viewport.handleRegionChange(region, details);
    },
    searchVisibleRegion() {
      selectArea(null);
      viewport.searchVisibleRegion();
    },
    showCity(selectedCity) {
      selectArea(selectedCity);
      viewport.searchRegion(getCityRegion(selectedCity));
    },
    showNearby,
  };
}
