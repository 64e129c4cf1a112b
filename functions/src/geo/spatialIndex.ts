import { toBoundingBox, type Coordinate } from '@wayleaf/domain';
import type KDBush from 'kdbush';

import { KM_PER_DEGREE } from './tableFormat';

export function getLongitudeDelta(distanceKm: number, lat: number): number {
  return distanceKm / (KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180));
}

/** The rows in the square around the circle of `radiusKm`, on both sides of the antimeridian. */
export function findRowsAround(index: KDBush, center: Coordinate, radiusKm: number): number[] {
  const [west, south, east, north] = toBoundingBox({
    lat: center.lat,
    lng: center.lng,
    latDelta: (2 * radiusKm) / KM_PER_DEGREE,
    lngDelta: getLongitudeDelta(2 * radiusKm, center.lat),
  });
  return west <= east
    ? index.range(west, south, east, north)
    : [...index.range(west, south, 180, north), ...index.range(-180, south, east, north)];
}
