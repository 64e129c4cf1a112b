import { iso1A2Code } from '@rapideditor/country-coder';
import { unwrapLongitude } from '@wayleaf/domain';
import { geoArea } from 'd3-geo';
import type { MultiPolygon, Polygon, Position } from 'geojson';
import { readFileSync } from 'node:fs';
import { feature } from 'topojson-client';

import { findCountryCodeByBorders } from '../../functions/src/geo/countryBorders';
import type { AtlasTopology } from '../../functions/tables/atlasPolygons';
import { findMostFrequentValue } from '../../functions/tables/mostFrequent';

export interface CountryPolygon {
  countryCode: string | null;
  /** The outer ring, then its holes. Longitudes run past ±180 so that no ring jumps. */
  rings: Position[][];
  /** In steradians. */
  area: number;
}

export function readCountryTopology(): AtlasTopology {
  return JSON.parse(readFileSync(require.resolve('world-atlas/countries-50m.json'), 'utf8'));
}

function findMajorityCountryCode(ring: Position[]): string | null {
  const codes = ring.flatMap(([lng, lat]) => findCountryCodeByBorders({ lat, lng }) ?? []);
  return findMostFrequentValue(codes);
}

function unwrapRing(ring: Position[]): Position[] {
  let previousLng = ring[0][0];
  return ring.map(([lng, lat]) => {
    previousLng = unwrapLongitude(lng, previousLng);
    return [previousLng, lat];
  });
}

/**
 * Natural Earth draws overseas territories as part of their state, such as French Guiana in
 * France. Every polygon but a state's largest therefore takes its code from the borders.
 */
export function listCountryPolygons(topology: AtlasTopology): CountryPolygon[] {
  return feature(topology, topology.objects.countries).features.flatMap(({ id, geometry }) => {
    const shape = geometry as Polygon | MultiPolygon;
    const stateCode = id ? iso1A2Code(id, { level: 'territory' }) : null;
    return (shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates)
      .map((rings) => ({ rings, area: geoArea({ type: 'Polygon', coordinates: [rings[0]] }) }))
      .map(({ rings, area }) => ({ rings, area: Math.min(area, 4 * Math.PI - area) }))
      .sort((a, b) => b.area - a.area)
      .map(({ rings, area }, index) => ({
        countryCode: (index === 0 && stateCode) || findMajorityCountryCode(rings[0]),
        rings: rings.map(unwrapRing),
        area,
      }));
  });
}
