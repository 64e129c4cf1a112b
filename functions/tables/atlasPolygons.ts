import { geoArea } from 'd3-geo';
import type { MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

export type AtlasTopology = Topology<{ countries: GeometryCollection<object> }>;

/** Every landmass of a world-atlas topology, split at country borders. */
export function listAtlasPolygons(topology: AtlasTopology): Polygon[] {
  return (
    feature(topology, topology.objects.countries)
      .features.map(({ geometry }) => geometry as Polygon | MultiPolygon)
      .flatMap((shape) => (shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates))
      .map((coordinates): Polygon => ({ type: 'Polygon', coordinates }))
      // A few islets are wound the wrong way, which on a sphere means everything but the islet.
      .filter((polygon) => geoArea(polygon) < 2 * Math.PI)
  );
}
