import { DAY_MS, getDistanceKm, groupBy, type Coordinate } from '../common';

/** More weeks than a holiday lasts, and few enough for someone who rarely takes photos. */
const HOME_MIN_WEEKS_PER_YEAR = 8;
/** Covers the suburbs and the way to work. */
const HOME_RADIUS_KM = 40;
const WEEK_MS = 7 * DAY_MS;

interface TimedCoordinate extends Coordinate {
  takenAt: number;
}

/** Identifies a grid cell of about 11 km, because a home outside a town has no city. */
function getCellKey({ lat, lng }: Coordinate): string {
  return `${lat.toFixed(1)},${lng.toFixed(1)}`;
}

function countWeeks(photos: readonly TimedCoordinate[]): number {
  return new Set(photos.map(({ takenAt }) => Math.floor(takenAt / WEEK_MS))).size;
}

function isHomeCell(cellPhotos: readonly TimedCoordinate[]): boolean {
  const photosByYear = groupBy(cellPhotos, ({ takenAt }) => new Date(takenAt).getUTCFullYear());
  return [...photosByYear.values()].some((photos) => countWeeks(photos) >= HOME_MIN_WEEKS_PER_YEAR);
}

/** The places where `photos` were taken in so many weeks of one year that the traveler lived there. */
export function findHomes(photos: readonly TimedCoordinate[]): Coordinate[] {
  return [...groupBy(photos, getCellKey).values()]
    .filter(isHomeCell)
    .map(([{ lat, lng }]) => ({ lat, lng }));
}

export function isNearHome(coordinate: Coordinate, homes: readonly Coordinate[]): boolean {
  return homes.some((home) => getDistanceKm(home, coordinate) <= HOME_RADIUS_KM);
}
