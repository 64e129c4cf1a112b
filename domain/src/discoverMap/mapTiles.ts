import type { Coordinate } from '../common';
import type { BoundingBox } from '../geo';

// At level n the world is a grid of 2^n by 2^n tiles. A tile's id is `level/column/row`.

/** A tile of this level is about 600 m wide at the equator. */
const MAX_TILE_LEVEL = 16;
export const VIEWPORT_MAX_TILE_COUNT = 12;

/** A part of a viewport that does not cross the antimeridian, and the tiles that cover it. */
export interface ViewportSection {
  bbox: BoundingBox;
  tileIds: string[];
}

function getTileIndex(fraction: number, level: number): number {
  return Math.min(2 ** level - 1, Math.floor(fraction * 2 ** level));
}

const getColumn = (lng: number, level: number): number => getTileIndex((lng + 180) / 360, level);
const getRow = (lat: number, level: number): number => getTileIndex((lat + 90) / 180, level);
const formatTileId = (level: number, column: number, row: number): string =>
  `${level}/${column}/${row}`;

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

/** The tile that contains the coordinate at every level; an insight stores them as `mapTileIds`. */
export function listMapTileIds({ lat, lng }: Coordinate): string[] {
  return listIntegers(0, MAX_TILE_LEVEL).map((level) =>
    formatTileId(level, getColumn(lng, level), getRow(lat, level)),
  );
}

function listTileIdsInBox([west, south, east, north]: BoundingBox, level: number): string[] {
  const rows = listIntegers(getRow(south, level), getRow(north, level));
  return listIntegers(getColumn(west, level), getColumn(east, level)).flatMap((column) =>
    rows.map((row) => formatTileId(level, column, row)),
  );
}

/** The smallest tiles that cover `bbox` within `VIEWPORT_MAX_TILE_COUNT`. */
function coverWithTiles(bbox: BoundingBox): string[] {
  let tileIds = listTileIdsInBox(bbox, 0);
  for (let level = 1; level <= MAX_TILE_LEVEL; level++) {
    const smallerTileIds = listTileIdsInBox(bbox, level);
    if (smallerTileIds.length > VIEWPORT_MAX_TILE_COUNT) break;
    tileIds = smallerTileIds;
  }
  return tileIds;
}

/** Returns two sections for a viewport across the antimeridian, otherwise one. */
export function splitViewport([west, south, east, north]: BoundingBox): ViewportSection[] {
  const boxes: BoundingBox[] =
    west <= east
      ? [[west, south, east, north]]
      : [
          [west, south, 180, north],
          [-180, south, east, north],
        ];
  return boxes.map((bbox) => ({ bbox, tileIds: coverWithTiles(bbox) }));
}
