import { clampNumber, findCountry, toRegion, type Coordinate } from '@wayleaf/domain';

import { getCountryPolygons } from './countryOutlines';
import { RADIANS_PER_DEGREE, toSvgPath, type Point } from './projection';

export const WORLD_SIZE = { width: 1000, height: 450 };

/** Puts the map's edge in the Bering Strait, so that no large landmass is cut. */
const CENTRAL_MERIDIAN = 11;
const SOUTHERN_LIMIT = -58;
const SCALE = 180;
const EQUATOR_Y = 258;
/** Vertices closer together than this cannot be told apart, even in a share image. */
const MIN_SEGMENT_LENGTH = 1.5;
/** A country that spans less than this is marked with a dot. */
const MIN_VISIBLE_DEGREES = 2.5;

const pathsByCode = new Map<string, string>();

const getLongitudeOffset = (lng: number): number =>
  CENTRAL_MERIDIAN + 360 * Math.round((lng - CENTRAL_MERIDIAN) / 360);

/** The Natural Earth projection, by the polynomial of Šavrič et al. (2011). */
function projectWithOffset({ lat, lng }: Coordinate, lngOffset: number): Point {
  const phi = clampNumber(lat, SOUTHERN_LIMIT, 90) * RADIANS_PER_DEGREE;
  const lambda = (lng - lngOffset) * RADIANS_PER_DEGREE;
  const x =
    lambda *
    (0.8707 -
      0.131979 * phi ** 2 -
      0.013791 * phi ** 4 +
      0.003971 * phi ** 10 -
      0.001529 * phi ** 12);
  const y =
    phi *
    (1.007226 +
      0.015085 * phi ** 2 -
      0.044475 * phi ** 6 +
      0.028874 * phi ** 8 -
      0.005916 * phi ** 10);
  return { x: WORLD_SIZE.width / 2 + x * SCALE, y: EQUATOR_Y - y * SCALE };
}

export function projectOnWorld(coordinate: Coordinate): Point {
  return projectWithOffset(coordinate, getLongitudeOffset(coordinate.lng));
}

function toWorldRingPath(ring: Coordinate[]): string {
  const meanLng = ring.reduce((sum, { lng }) => sum + lng, 0) / ring.length;
  const points: Point[] = [];
  for (const coordinate of ring) {
    const point = projectWithOffset(coordinate, getLongitudeOffset(meanLng));
    const previous = points.at(-1);
    if (!previous || Math.hypot(point.x - previous.x, point.y - previous.y) >= MIN_SEGMENT_LENGTH) {
      points.push(point);
    }
  }
  return points.length >= 3 ? `${toSvgPath(points)}Z` : '';
}

export function getWorldPath(countryCode: string): string {
  const path =
    pathsByCode.get(countryCode) ??
    getCountryPolygons(countryCode).flat().map(toWorldRingPath).join('');
  pathsByCode.set(countryCode, path);
  return path;
}

/** Where to mark a country that is too small to be seen by its shape; otherwise null. */
export function findSmallCountryPoint(countryCode: string): Point | null {
  const country = findCountry(countryCode);
  if (!country) return null;
  const region = toRegion(country.bbox);
  const isSmall = Math.min(region.latDelta, region.lngDelta) < MIN_VISIBLE_DEGREES;
  return isSmall || getWorldPath(countryCode) === '' ? projectOnWorld(region) : null;
}
