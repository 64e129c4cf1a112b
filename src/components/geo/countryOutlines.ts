import { decode } from '@googlemaps/polyline-codec';
import type { Coordinate } from '@wayleaf/domain';

import countryShapes from './countryShapes.json';

/** An outer ring, then its holes. Longitudes run past ±180 so that no ring jumps. */
export type OutlinePolygon = Coordinate[][];

const SHAPE_DECIMALS = 2;
const encodedPolygonsByCode: Record<string, string[][] | undefined> = countryShapes;
const polygonsByCode = new Map<string, OutlinePolygon[]>();

export const OUTLINED_COUNTRY_CODES = Object.keys(countryShapes);

const decodeRing = (ring: string): Coordinate[] =>
  decode(ring, SHAPE_DECIMALS).map(([lat, lng]) => ({ lat, lng }));

/** Accurate to about 20 km. Empty for Antarctica and for countries smaller than that. */
export function getCountryPolygons(countryCode: string): OutlinePolygon[] {
  const polygons =
    polygonsByCode.get(countryCode) ??
    (encodedPolygonsByCode[countryCode] ?? []).map((rings) => rings.map(decodeRing));
  polygonsByCode.set(countryCode, polygons);
  return polygons;
}

/** In a view narrower than this, the outlines visibly miss the real coasts and borders. */
export const MIN_OUTLINE_LNG_DELTA = 3;
