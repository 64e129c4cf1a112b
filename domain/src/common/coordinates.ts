import { z } from 'zod';

export const coordinateSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinate = z.infer<typeof coordinateSchema>;

export type DistanceUnit = 'km' | 'mi';

const EARTH_RADIUS_KM = 6371.0088;
const KM_PER_MILE = 1.609344;
const FEET_PER_MILE = 5280;

const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Great-circle distance by the haversine formula. */
export function getDistanceKm(from: Coordinate, to: Coordinate): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function getRouteLengthKm(route: readonly Coordinate[]): number {
  return route.slice(1).reduce((total, to, index) => total + getDistanceKm(route[index], to), 0);
}

/** Rounds to 2 decimals (about 1 km), the precision that is geocoded and stored for photos. */
export function roundCoordinate({ lat, lng }: Coordinate): Coordinate {
  return { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
}

export function convertDistance(distanceKm: number, unit: DistanceUnit): number {
  return unit === 'km' ? distanceKm : distanceKm / KM_PER_MILE;
}

/** Returns "650 m", "1.3 km" or "796 km", or the equivalent in feet and miles. */
export function formatDistance(distanceKm: number, unit: DistanceUnit): string {
  const distance = convertDistance(distanceKm, unit);
  if (unit === 'km' && distance < 0.995) return `${Math.round(distance * 100) * 10} m`;
  if (unit === 'mi' && distance < 0.1) {
    return `${Math.round((distance * FEET_PER_MILE) / 10) * 10} ft`;
  }
  const maximumFractionDigits = distance < 100 ? 1 : 0;
  return `${distance.toLocaleString('en-US', { maximumFractionDigits })} ${unit}`;
}
