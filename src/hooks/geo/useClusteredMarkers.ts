import type { MapRegion } from '@wayleaf/domain';
import { useMemo } from 'react';

import {
  createClusterIndex,
  listClusteredMarkers,
  type ClusterPressHandler,
} from '@/components/geo/markerClusters';
import type { MapMarker } from '@/device/map';

/** The index is rebuilt whenever `markers` changes, so memoize that array. */
export function useClusteredMarkers(
  markers: readonly MapMarker[],
  region: MapRegion,
  onClusterPress: ClusterPressHandler,
): MapMarker[] {
  const index = useMemo(() => createClusterIndex(markers), [markers]);
  return useMemo(
    () => listClusteredMarkers(index, region, onClusterPress),
    [index, region, onClusterPress],
  );
}
