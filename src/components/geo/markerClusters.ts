import {
  clampNumber,
  fitRegion,
  formatQuantity,
  groupBy,
  toBoundingBox,
  type MapRegion,
} from '@wayleaf/domain';
import Supercluster from 'supercluster';

import type { MapMarker } from '@/device/map';

export type ClusterIndex = Supercluster<{ marker: MapMarker }>;
export type ClusterPressHandler = (region: MapRegion, markerIds: string[]) => void;

/** The zoom level is estimated for a phone that is this wide. */
const VIEWPORT_WIDTH = 390;
const TILE_SIZE = 256;
const CLUSTER_RADIUS = 48;
/** Above this zoom level, at about 500 m across, every marker is shown. */
const MAX_CLUSTER_ZOOM = 16;
/** About 35 m, which is one marker's width at the first zoom level without clusters. */
const OFFSET_RADIUS_DEGREES = 0.0003;

/** Spreads markers that share a coordinate over a circle, so that each can be pressed. */
function offsetCoincidentMarkers(markers: readonly MapMarker[]): MapMarker[] {
  const groups = groupBy(markers, ({ coordinate: { lat, lng } }) =>
    [lat.toFixed(4), lng.toFixed(4)].join(),
  );
  return [...groups.values()].flatMap((group) => {
    if (group.length === 1) return group;
    const radius = OFFSET_RADIUS_DEGREES * Math.max(1, group.length / 6);
    return group.map((marker, index) => {
      const { lat, lng } = marker.coordinate;
      const angle = (2 * Math.PI * index) / group.length;
      const coordinate = {
        lat: lat + radius * Math.sin(angle) * Math.cos((lat * Math.PI) / 180),
        lng: lng + radius * Math.cos(angle),
      };
      return { ...marker, coordinate };
    });
  });
}

export function createClusterIndex(markers: readonly MapMarker[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_CLUSTER_ZOOM,
  });
  return index.load(
    offsetCoincidentMarkers(markers).map((marker) => ({
      type: 'Feature',
      properties: { marker },
      geometry: { type: 'Point', coordinates: [marker.coordinate.lng, marker.coordinate.lat] },
    })),
  );
}

/** Includes markers just outside `region`, so that they are there while the user pans. */
export function listClusteredMarkers(
  index: ClusterIndex,
  region: MapRegion,
  onClusterPress: ClusterPressHandler,
): MapMarker[] {
  const zoom = Math.log2((360 / region.lngDelta) * (VIEWPORT_WIDTH / TILE_SIZE));
  const bbox = toBoundingBox({
    ...region,
    latDelta: region.latDelta * 4,
    lngDelta: region.lngDelta * 3,
  });
  return index
    .getClusters(bbox, clampNumber(Math.round(zoom), 0, MAX_CLUSTER_ZOOM + 1))
    .map(({ properties, geometry }) => {
      if (!('cluster' in properties)) return properties.marker;
      const [lng, lat] = geometry.coordinates;
      return {
        id: `cluster-${properties.cluster_id}`,
        coordinate: { lat, lng },
        accessibilityLabel: formatQuantity(properties.point_count, 'place'),
        appearance: { type: 'cluster', count: properties.point_count },
        onPress: () => {
          const leaves = index.getLeaves(properties.cluster_id, Infinity);
          const markers = leaves.map((leaf) => leaf.properties.marker);
          const coordinates = markers.map(({ coordinate }) => coordinate);
          const markerIds = markers.map(({ id }) => id);
          onClusterPress(fitRegion(coordinates, OFFSET_RADIUS_DEGREES * 10), markerIds);
        },
      };
    });
}
