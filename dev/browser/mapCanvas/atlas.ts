import { toRegion, unwrapLongitude, type MapRegion } from '@wayleaf/domain';
import { geoArea, geoBounds } from 'd3-geo';
import type { MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

interface AtlasLevel {
  /** In pixels per degree. */
  maxScale: number;
  loadTopology: () => Topology<{ countries: GeometryCollection }>;
  polygons?: { rings: Position[][]; region: MapRegion }[];
}

const LEVELS: AtlasLevel[] = [
  { maxScale: 4, loadTopology: () => require('world-atlas/countries-110m.json') },
  { maxScale: 40, loadTopology: () => require('world-atlas/countries-50m.json') },
  { maxScale: Infinity, loadTopology: () => require('world-atlas/countries-10m.json') },
];

function loadPolygons(level: AtlasLevel): NonNullable<AtlasLevel['polygons']> {
  const topology = level.loadTopology();
  return (
    feature(topology, topology.objects.countries)
      .features.map(({ geometry }) => geometry as Polygon | MultiPolygon)
      .flatMap((shape) => (shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates))
      .map((coordinates): Polygon => ({ type: 'Polygon', coordinates }))
      // A few islets are wound the wrong way, which on a sphere means everything but the islet.
      .filter((polygon) => geoArea(polygon) < 2 * Math.PI)
      .map((polygon) => {
        const [[west, south], [east, north]] = geoBounds(polygon);
        return { rings: polygon.coordinates, region: toRegion([west, south, east, north]) };
      })
  );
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
