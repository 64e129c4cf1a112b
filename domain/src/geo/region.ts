import { clampNumber, type Coordinate } from '../common';

/** A map viewport: its centre and its extent in degrees. Both deltas are positive. */
export interface MapRegion extends Coordinate {
  latDelta: number;
  lngDelta: number;
}

/** West, south, east, north. `west > east` means that the box crosses the antimeridian. */
export type BoundingBox = [number, number, number, number];

export const WORLD_REGION: MapRegion = { lat: 25, lng: 10, latDelta: 110, lngDelta: 200 };

/** The latitude at which a Web Mercator map ends. */
export const MAX_MAP_LATITUDE = 85;
const FIT_PADDING_FACTOR = 1.4;

/** Returns the equivalent longitude between -180 and 180. */
export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

/** Returns the equivalent of `lng` that is within 180 degrees of `referenceLng`. */
export function unwrapLongitude(lng: number, referenceLng: number): number {
  return lng - 360 * Math.round((lng - referenceLng) / 360);
}

export function createRegion({ lat, lng }: Coordinate, delta: number): MapRegion {
  return { lat, lng, latDelta: delta, lngDelta: delta };
}

export function toBoundingBox({ lat, lng, latDelta, lngDelta }: MapRegion): BoundingBox {
  const south = Math.max(-90, lat - latDelta / 2);
  const north = Math.min(90, lat + latDelta / 2);
  if (lngDelta >= 360) return [-180, south, 180, north];
  return [wrapLongitude(lng - lngDelta / 2), south, wrapLongitude(lng + lngDelta / 2), north];
}

export function toRegion([west, south, east, north]: BoundingBox): MapRegion {
  const lngDelta = east >= west ? east - west : east - west + 360;
  return {
    lat: (south + north) / 2,
    lng: wrapLongitude(west + lngDelta / 2),
    latDelta: north - south,
    lngDelta,
  };
}

export function isInBoundingBox(
  { lat, lng }: Coordinate,
  [west, south, east, north]: BoundingBox,
): boolean {
  const isInLongitudeRange = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return isInLongitudeRange && lat >= south && lat <= north;
}

/** The narrowest box around non-empty `coordinates`: it omits the widest gap in longitude. */
export function getBoundingBox(coordinates: readonly Coordinate[]): BoundingBox {
  const lats = coordinates.map(({ lat }) => lat).sort((a, b) => a - b);
  const lngs = coordinates.map(({ lng }) => lng).sort((a, b) => a - b);
  let [west, east] = [lngs[0], lngs[lngs.length - 1]];
  let widestGap = west + 360 - east;
  for (let index = 1; index < lngs.length; index++) {
    const gap = lngs[index] - lngs[index - 1];
    if (gap > widestGap) [widestGap, west, east] = [gap, lngs[index], lngs[index - 1]];
  }
  return [west, lats[0], east, lats[lats.length - 1]];
}

/** A padded region that shows all `coordinates`, or the world if there are none. */
export function fitRegion(coordinates: readonly Coordinate[], minDelta = 0.01): MapRegion {
  if (coordinates.length === 0) return WORLD_REGION;
  const { lat, lng, latDelta, lngDelta } = toRegion(getBoundingBox(coordinates));
  const maxLatDelta = Math.max(latDelta, 2 * (MAX_MAP_LATITUDE - Math.abs(lat)));
  return {
    lat,
    lng,
    latDelta: Math.max(minDelta, Math.min(latDelta * FIT_PADDING_FACTOR, maxLatDelta)),
    lngDelta: clampNumber(lngDelta * FIT_PADDING_FACTOR, minDelta, 360),
  };
}
