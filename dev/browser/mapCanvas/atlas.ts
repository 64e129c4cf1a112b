import { toRegion, unwrapLongitude, type MapRegion } from '@wayleaf/domain';
import { geoBounds } from 'd3-geo';
import type { MultiPolygon, Position } from 'geojson';

import { listAtlasPolygons, type AtlasTopology } from '../../../functions/tables/atlasPolygons';

interface AtlasLevel {
  /** In pixels per degree. */
  maxScale: number;
  loadTopology: () => AtlasTopology;
  polygons?: { rings: Position[][]; region: MapRegion }[];
}

const LEVELS: AtlasLevel[] = [
  { maxScale: 4, loadTopology: () => require('world-atlas/countries-110m.json') },
  { maxScale: 40, loadTopology: () => require('world-atlas/countries-50m.json') },
  { maxScale: Infinity, loadTopology: () => require('world-atlas/countries-10m.json') },
];

function loadPolygons(level: AtlasLevel): NonNullable<AtlasLevel['polygons']> {
  return listAtlasPolygons(level.loadTopology()).map((polygon) => {
    const [[west, south], [east, north]] = geoBounds(polygon);
    return { rings: polygon.coordinates, region: toRegion([west, south, east, north]) };
  });
}

/** The countries that intersect `view`, at the resolution that suits `scale`. */
export function getVisibleLand(view: MapRegion, scale: number): MultiPolygon {
  const level = LEVELS.find(({ maxScale }) => scale <= maxScale)!;
  level.polygons ??= loadPolygons(level);
  const visiblePolygons = level.polygons.filter(
    ({ region }) =>
      Math.abs(region.lat - view.lat) <= (region.latDelta + view.latDelta) / 2 &&
      Math.abs(unwrapLongitude(region.lng, view.lng) - view.lng) <=
        (region.lngDelta + view.lngDelta) / 2,
  );
  return { type: 'MultiPolygon', coordinates: visiblePolygons.map(({ rings }) => rings) };
}
