import { clampNumber, fitRegion, type Coordinate } from '@wayleaf/domain';

import {
  getCountryPolygons,
  MIN_OUTLINE_LNG_DELTA,
  OUTLINED_COUNTRY_CODES,
} from './countryOutlines';
import {
  fitViewport,
  projectNearCenter,
  toRingPath,
  toRoutePath,
  type Point,
  type Size,
} from './projection';

export interface RouteStop extends Coordinate {
  label?: string;
}

export interface RouteLabel extends Point {
  text: string;
}

export interface RouteLayout {
  /** Null when the view is too close for the bundled coastlines. */
  landPath: string | null;
  routePath: string;
  pins: Point[];
  labels: RouteLabel[];
}

type Box = Point & Size;

export const PIN_RADIUS = 11;
const EDGE_MARGIN = 16;
const LABEL_HEIGHT = 14;
const LABEL_GAP = 3;
const CHARACTER_WIDTH = 7;
const MAX_LABEL_LENGTH = 20;
/** A single stop is shown in its surroundings. */
const SINGLE_STOP_DELTA = 6;
const MIN_ROUTE_DELTA = 0.002;

/** Boxes are positioned by their centres. */
const areOverlapping = (a: Box, b: Box): boolean =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

const truncateLabel = (label: string): string =>
  [...label].length > MAX_LABEL_LENGTH
    ? `${[...label].slice(0, MAX_LABEL_LENGTH - 1).join('')}…`
    : label;

/** Below and above the pin, the side away from the route first; then right and left. */
function listLabelBoxes(pin: Point, neighbors: Point[], width: number, size: Size): Box[] {
  const isRouteBelow = neighbors.reduce((sum, { y }) => sum + y - pin.y, 0) > 0;
  const dy = (PIN_RADIUS + LABEL_GAP + LABEL_HEIGHT / 2) * (isRouteBelow ? -1 : 1);
  const dx = PIN_RADIUS + LABEL_GAP + width / 2;
  return [
    [0, dy],
    [0, -dy],
    [dx, 0],
    [-dx, 0],
  ].map(([offsetX, offsetY]) => ({
    x: clampNumber(pin.x + offsetX, width / 2 + LABEL_GAP, size.width - width / 2 - LABEL_GAP),
    y: clampNumber(pin.y + offsetY, LABEL_HEIGHT / 2, size.height - LABEL_HEIGHT / 2),
    width,
    height: LABEL_HEIGHT,
  }));
}

/** Omits a label that repeats an earlier one or that would cover a pin or another label. */
function layOutLabels(stops: readonly RouteStop[], pins: Point[], size: Size): RouteLabel[] {
  const occupiedBoxes = pins.map((pin) => ({
    ...pin,
    width: 2 * PIN_RADIUS,
    height: 2 * PIN_RADIUS,
  }));
  return stops.flatMap(({ label }, index) => {
    if (!label || stops.findIndex((stop) => stop.label === label) < index) return [];
    const text = truncateLabel(label);
    const neighbors = pins.slice(Math.max(0, index - 1), index + 2);
    const box = listLabelBoxes(pins[index], neighbors, text.length * CHARACTER_WIDTH, size).find(
      (candidate) => !occupiedBoxes.some((occupied) => areOverlapping(candidate, occupied)),
    );
    if (!box) return [];
    occupiedBoxes.push(box);
    return [{ text, x: box.x, y: box.y }];
  });
}

export function layOutRoute(stops: readonly RouteStop[], size: Size): RouteLayout {
  const region = fitRegion(stops, stops.length === 1 ? SINGLE_STOP_DELTA : MIN_ROUTE_DELTA);
  const innerSize = { width: size.width - 2 * EDGE_MARGIN, height: size.height - 2 * EDGE_MARGIN };
  const viewport = { ...fitViewport(region, innerSize), ...size };
  const pins = stops.map((stop) => projectNearCenter(viewport, stop));
  const hasCoastlines = size.width / viewport.scale >= MIN_OUTLINE_LNG_DELTA;
  return {
    landPath: hasCoastlines
      ? OUTLINED_COUNTRY_CODES.flatMap((code) => getCountryPolygons(code).flat())
          .map((ring) => toRingPath(viewport, ring))
          .join('')
      : null,
    routePath: toRoutePath(viewport, stops),
    pins,
    labels: layOutLabels(stops, pins, size),
  };
}
