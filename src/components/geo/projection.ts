import {
  clampNumber,
  MAX_MAP_LATITUDE,
  unwrapLongitude,
  type Coordinate,
  type MapRegion,
} from '@wayleaf/domain';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A Web Mercator view. `scale` is in pixels per degree of longitude. */
export interface Viewport extends Size {
  center: Coordinate;
  scale: number;
}

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** In degrees of longitude, positive to the north. */
export function toMercatorY(lat: number): number {
  const radians = clampNumber(lat, -MAX_MAP_LATITUDE, MAX_MAP_LATITUDE) * RADIANS_PER_DEGREE;
  return Math.asinh(Math.tan(radians)) / RADIANS_PER_DEGREE;
}

export function toLatitude(mercatorY: number): number {
  return Math.atan(Math.sinh(mercatorY * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** The closest view of `size` that shows all of `region`. */
export function fitViewport({ lat, lng, latDelta, lngDelta }: MapRegion, size: Size): Viewport {
  const [north, south] = [toMercatorY(lat + latDelta / 2), toMercatorY(lat - latDelta / 2)];
  return {
    ...size,
    center: { lat: toLatitude((north + south) / 2), lng },
    scale: Math.min(size.width / lngDelta, size.height / (north - south)),
  };
}

/** Projects the longitude as given, which may be a turn around the world away from the centre. */
export function projectCoordinate(viewport: Viewport, { lat, lng }: Coordinate): Point {
  const { center, scale, width, height } = viewport;
  return {
    x: width / 2 + (lng - center.lng) * scale,
    y: height / 2 - (toMercatorY(lat) - toMercatorY(center.lat)) * scale,
  };
}

/** Projects the copy of `coordinate` that is nearest the centre, as across the antimeridian. */
export function projectNearCenter(viewport: Viewport, { lat, lng }: Coordinate): Point {
  return projectCoordinate(viewport, { lat, lng: unwrapLongitude(lng, viewport.center.lng) });
}

export function toSvgPath(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** Returns the closed outline of `ring` at each place where the repeating world shows it. */
export function toRingPath(viewport: Viewport, ring: readonly Coordinate[]): string {
  const points = ring.map((coordinate) => projectCoordinate(viewport, coordinate));
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, right] = [xs.reduce((a, b) => Math.min(a, b)), xs.reduce((a, b) => Math.max(a, b))];
  if (ys.every((y) => y < 0) || ys.every((y) => y > viewport.height)) return '';
  return [-360, 0, 360]
    .map((degrees) => degrees * viewport.scale)
    .filter((offset) => right + offset >= 0 && left + offset <= viewport.width)
    .map((offset) => `${toSvgPath(points.map(({ x, y }) => ({ x: x + offset, y })))}Z`)
    .join('');
}

/** Each leg takes the shorter way around the world; one that leaves the view re-enters opposite. */
export function toRoutePath(viewport: Viewport, route: readonly Coordinate[]): string {
  const worldWidth = 360 * viewport.scale;
  const points = route.map((coordinate) => projectNearCenter(viewport, coordinate));
  return points
    .slice(1)
    .map((to, index) => {
      const from = points[index];
      const offset = Math.round((to.x - from.x) / worldWidth) * worldWidth;
      if (offset === 0) return toSvgPath([from, to]);
      return (
        toSvgPath([from, { ...to, x: to.x - offset }]) +
        toSvgPath([{ ...from, x: from.x + offset }, to])
      );
    })
    .join('');
}
