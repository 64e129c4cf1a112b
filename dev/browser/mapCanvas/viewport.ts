import { clampNumber, wrapLongitude, type Coordinate, type MapRegion } from '@wayleaf/domain';

import { toLatitude, toMercatorY, type Point, type Viewport } from '@/components/geo/projection';

const MAX_SCALE = 400_000;

export function getCenterPoint({ width, height }: Viewport): Point {
  return { x: width / 2, y: height / 2 };
}

export function unprojectPoint(
  { center, scale, width, height }: Viewport,
  point: Point,
): Coordinate {
  return {
    lat: toLatitude(toMercatorY(center.lat) - (point.y - height / 2) / scale),
    lng: wrapLongitude(center.lng + (point.x - width / 2) / scale),
  };
}

export function getVisibleRegion(viewport: Viewport): MapRegion {
  const north = unprojectPoint(viewport, { x: 0, y: 0 }).lat;
  const south = unprojectPoint(viewport, { x: 0, y: viewport.height }).lat;
  return {
    lat: (north + south) / 2,
    lng: viewport.center.lng,
    latDelta: north - south,
    lngDelta: viewport.width / viewport.scale,
  };
}

/** Keeps the world at least as large as the view, and the view between the map's polar edges. */
export function constrainViewport(viewport: Viewport): Viewport {
  const { width, height, center } = viewport;
  const scale = clampNumber(viewport.scale, Math.max(width, height) / 360, MAX_SCALE);
  const centerY = toMercatorY(center.lat);
  const maxY = 180 - height / 2 / scale;
  const overshoot = (centerY - clampNumber(centerY, -maxY, maxY)) * scale;
  const scaled = { ...viewport, scale };
  return { ...scaled, center: unprojectPoint(scaled, { x: width / 2, y: height / 2 + overshoot }) };
}

export function panViewport(viewport: Viewport, dx: number, dy: number): Viewport {
  const { x, y } = getCenterPoint(viewport);
  return constrainViewport({
    ...viewport,
    center: unprojectPoint(viewport, { x: x - dx, y: y - dy }),
  });
}

/** The ground under `anchor` stays where it is. */
export function zoomViewport(viewport: Viewport, factor: number, anchor: Point): Viewport {
  const { scale } = constrainViewport({ ...viewport, scale: viewport.scale * factor });
  const { x, y } = getCenterPoint(viewport);
  const shift = 1 - scale / viewport.scale;
  return panViewport({ ...viewport, scale }, (anchor.x - x) * shift, (anchor.y - y) * shift);
}
