// Regenerates the committed country table and country shapes: npx tsx scripts/geo/buildWorldData.ts
import { encode } from '@googlemaps/polyline-codec';
import { aggregateFeature } from '@rapideditor/country-coder';
import { CONTINENTS, getBoundingBox, groupBy, listUnique, wrapLongitude } from '@wayleaf/domain';
import { continents, getCountryDataList } from 'countries-list';
import type { Position } from 'geojson';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { presimplify, simplify } from 'topojson-simplify';

import { listCountryPolygons, readCountryTopology } from './countryPolygons';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const RESERVED_CODES = ['AC', 'TA'];
const ANTARCTICA_BBOX = [-75, -72, -50, -60];
/** Islands smaller than this share of the largest landmass do not count towards the bounds. */
const MIN_BOUNDS_AREA_SHARE = 0.2;
const MIN_BOUNDS_MARGIN_DEGREES = 0.1;
/** In square degrees. Sets the size of the shapes in the app bundle. */
const MIN_TRIANGLE_AREA = 0.035;
const SHAPE_DECIMALS = 2;

const NAME_BY_CODE: Record<string, string> = {
  AX: 'Åland Islands',
  BL: 'Saint Barthélemy',
  BQ: 'Caribbean Netherlands',
  CI: 'Côte d’Ivoire',
  CW: 'Curaçao',
  RE: 'Réunion',
  ST: 'São Tomé and Príncipe',
  TL: 'Timor-Leste',
};
const EXTRA_ALIASES_BY_CODE: Record<string, string[]> = {
  GB: ['England', 'Scotland', 'Wales', 'Northern Ireland'],
  NL: ['Holland'],
};

function writeJson(relativePath: string, value: unknown): void {
  writeFileSync(path.join(ROOT_DIRECTORY, relativePath), `${JSON.stringify(value)}\n`);
}

function toRoundedBounds(positions: Position[]): number[] {
  const [west, south, east, north] = getBoundingBox(
    positions.map(([lng, lat]) => ({ lat, lng: wrapLongitude(lng) })),
  );
  const margin = MIN_BOUNDS_MARGIN_DEGREES;
  return [
    wrapLongitude(west - margin),
    south - margin,
    wrapLongitude(east + margin),
    north + margin,
  ].map((degrees) => Number(degrees.toFixed(1)));
}

function buildCountryRows(): unknown[] {
  const polygons = groupBy(listCountryPolygons(readCountryTopology()), (p) => p.countryCode);
  const getBounds = (code: string): number[] => {
    if (code === 'AQ') return ANTARCTICA_BBOX;
    const landmasses = polygons.get(code);
    if (!landmasses) return toRoundedBounds(aggregateFeature(code)!.geometry.coordinates[0][0]);
    const minArea = Math.max(...landmasses.map(({ area }) => area)) * MIN_BOUNDS_AREA_SHARE;
    return toRoundedBounds(landmasses.flatMap((p) => (p.area >= minArea ? p.rings[0] : [])));
  };
  return getCountryDataList()
    .filter(({ iso2 }) => !RESERVED_CODES.includes(iso2))
    .map((country) => ({ ...country, displayName: NAME_BY_CODE[country.iso2] ?? country.name }))
    .sort((a, b) => a.displayName.localeCompare(b.displayName, 'en'))
    .map(({ iso2, displayName, name, native, alias = [], continent }) => [
      iso2,
      displayName,
      CONTINENTS.findIndex((continentName) => continentName === continents[continent]),
      getBounds(iso2),
      listUnique([name, native, ...alias, ...(EXTRA_ALIASES_BY_CODE[iso2] ?? [])]).filter(
        (text) => text !== displayName && text !== iso2,
      ),
    ]);
}

/** Encoded polylines by country, polygon and ring. Antarctica has no outline on a flat map. */
function buildCountryShapes(): Record<string, string[][]> {
  const topology = simplify(presimplify(readCountryTopology()), MIN_TRIANGLE_AREA);
  const hasArea = (ring: Position[]): boolean => new Set(ring.map(String)).size >= 3;
  const encodeRing = (ring: Position[]): string =>
    encode(
      ring.slice(1).map(([lng, lat]) => [lat, lng]),
      SHAPE_DECIMALS,
    );
  const polygons = listCountryPolygons(topology).filter(
    ({ countryCode, rings }) => countryCode && countryCode !== 'AQ' && hasArea(rings[0]),
  );
  return Object.fromEntries(
    [...groupBy(polygons, ({ countryCode }) => countryCode)].map(([code, group]) => [
      code,
      group.map(({ rings }) => rings.filter(hasArea).map(encodeRing)),
    ]),
  );
}

writeJson('domain/src/geo/countries.json', buildCountryRows());
writeJson('src/components/geo/countryShapes.json', buildCountryShapes());
