import type { Coordinate } from '../common';
import type { BoundingBox } from '../geo';

// At level n the world is a grid of 2^n by 2^n tiles. A tile's id is `column/row`.

/** Each level needs two composite indexes. A tile of the last is 1.2 km wide at the equator. */
const MAP_TILE_LEVELS = [0, 3, 6, 9, 12, 15];
export const VIEWPORT_MAX_TILE_COUNT = 6;

/** A part of a viewport that does not cross the antimeridian, and the tiles that cover it. */
export interface ViewportSection {
  bbox: BoundingBox;
  /** The key of `mapTileIds` to which `tileIds` belong. */
  levelKey: string;
  tileIds: string[];
}

function getTileIndex(fraction: number, level: number): number {
  return Math.min(2 ** level - 1, Math.floor(fraction * 2 ** level));
}

const getColumn = (lng: number, level: number): number => getTileIndex((lng + 180) / 360, level);
const getRow = (lat: number, level: number): number => getTileIndex((lat + 90) / 180, level);
const getLevelKey = (level: number): string => `level${level}`;
const formatTileId = (column: number, row: number): string => `${column}/${row}`;

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

/** The tile that contains the coordinate at each level; an insight stores them as `mapTileIds`. */
export function computeMapTileIds({ lat, lng }: Coordinate): Record<string, string> {
  return Object.fromEntries(
    MAP_TILE_LEVELS.map((level) => [
      getLevelKey(level),
      formatTileId(getColumn(lng, level), getRow(lat, level)),
    ]),
  );
}

function listTileIdsInBox([west, south, east, north]: BoundingBox, level: number): string[] {
  const rows = listIntegers(getRow(south, level), getRow(north, level));
  return listIntegers(getColumn(west, level), getColumn(east, level)).flatMap((column) =>
    rows.map((row) => formatTileId(column, row)),
  );
}

/** The smallest tiles that cover `bbox` within `VIEWPORT_MAX_TILE_COUNT`. */
function coverWithTiles(bbox: BoundingBox): ViewportSection {
  let [coveringLevel] = MAP_TILE_LEVELS;
  for (const level of MAP_TILE_LEVELS) {
    if (listTileIdsInBox(bbox, level).length > VIEWPORT_MAX_TILE_COUNT) break;
    coveringLevel = level;
  }
  return {
    bbox,
    levelKey: getLevelKey(coveringLevel),
    tileIds: listTileIdsInBox(bbox, coveringLevel),
  };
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
  return boxes.map(coverWithTiles);
}
