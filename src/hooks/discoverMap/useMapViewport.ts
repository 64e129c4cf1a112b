import { expandRegion, type MapRegion } from '@wayleaf/domain';
import { useState, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';

import type { MapHandle, MapViewProps } from '@/device/map';

export interface MapViewport {
  visibleRegion: MapRegion;
  searchedRegion: MapRegion;
  /** Whether the user has panned or zoomed since the last search. */
  hasMoved: boolean;
  handleRegionChange: NonNullable<MapViewProps['onRegionChange']>;
  searchVisibleRegion: () => void;
  /** Moves the map and searches there. */
  searchRegion: (region: MapRegion) => void;
  /** Moves the map and keeps the results. */
  zoomToRegion: (region: MapRegion) => void;
}

export function useMapViewport(
  mapRef: RefObject<MapHandle | null>,
  initialRegion: MapRegion,
): MapViewport {
  const { width, height } = useWindowDimensions();
  // The search starts with the movement, so it covers the region that the map is about to show.
  const toScreenRegion = (region: MapRegion): MapRegion => expandRegion(region, width / height);
  const [searchedRegion, setSearchedRegion] = useState(toScreenRegion(initialRegion));
  const [visibleRegion, setVisibleRegion] = useState(searchedRegion);
  const [hasMoved, setHasMoved] = useState(false);

  function startSearch(region: MapRegion): void {
    setSearchedRegion(region);
    setVisibleRegion(region);
    setHasMoved(false);
  }

  return {
    visibleRegion,
    searchedRegion,
    hasMoved,
    handleRegionChange(region, { isGesture }) {
      setVisibleRegion(region);
      if (isGesture) setHasMoved(true);
    },
    searchVisibleRegion: () => startSearch(visibleRegion),
    searchRegion(region) {
      startSearch(toScreenRegion(region));
      mapRef.current?.animateToRegion(region);
    },
    zoomToRegion(region) {
      setHasMoved(true);
      mapRef.current?.animateToRegion(region);
    },
  };
}
