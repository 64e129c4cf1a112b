import { projectCoordinate, type Viewport } from '@/components/geo/projection';
import type { ThemeColors } from '@/constants/theme';

/** In pixels per degree, about 35 km across a phone. */
const MIN_STREET_SCALE = 1000;
const MIN_BLOCK_SIZE = 26;
const GRID_ANGLE = -0.3;
const PARK_SHARE = 0.035;
const AVENUE_INTERVAL = 4;

/** A repeatable pseudo-random number between 0 and 1. */
function hashCell(column: number, row: number): number {
  const value = Math.sin(column * 12.9898 + row * 78.233) * 43758.5453;
  return value - Math.floor(value);
}

/** An invented street pattern, fixed to the ground, that shows scale and movement in a city. */
export function drawStreets(
  context: CanvasRenderingContext2D,
  viewport: Viewport,
  colors: ThemeColors,
): void {
  const { scale, width, height } = viewport;
  if (scale < MIN_STREET_SCALE) return;
  const blockSize = scale * 2 ** Math.ceil(Math.log2(MIN_BLOCK_SIZE / scale));
  const origin = projectCoordinate(viewport, { lat: 0, lng: 0 });
  const [dx, dy] = [width / 2 - origin.x, height / 2 - origin.y];
  const centerColumn = (dx * Math.cos(GRID_ANGLE) + dy * Math.sin(GRID_ANGLE)) / blockSize;
  const centerRow = (dy * Math.cos(GRID_ANGLE) - dx * Math.sin(GRID_ANGLE)) / blockSize;
  const reach = Math.ceil(Math.hypot(width, height) / 2 / blockSize) + 2;
  const listIndexes = (center: number): number[] =>
    Array.from({ length: 2 * reach }, (_, offset) => Math.floor(center) - reach + offset);
  const getOffset = (index: number, center: number): number =>
    (index + hashCell(index, 0) * 0.5 - center) * blockSize;
  const getStreetWidth = (index: number): number => (index % AVENUE_INTERVAL === 0 ? 4.5 : 1.5);

  context.save();
  context.translate(width / 2, height / 2);
  context.rotate(GRID_ANGLE);
  context.fillStyle = colors.raised;
  context.fillRect(
    -reach * blockSize,
    -reach * blockSize,
    2 * reach * blockSize,
    2 * reach * blockSize,
  );
  for (const column of listIndexes(centerColumn)) {
    for (const row of listIndexes(centerRow)) {
      const left = getOffset(column, centerColumn) + getStreetWidth(column);
      const top = getOffset(row, centerRow) + getStreetWidth(row);
      const isPark = hashCell(column >> 1, row >> 1) < PARK_SHARE;
      context.fillStyle = isPark ? colors.primaryTint : colors.mapLand;
      context.fillRect(
        left,
        top,
        getOffset(column + 1, centerColumn) - left,
        getOffset(row + 1, centerRow) - top,
      );
    }
  }
  context.restore();
}
